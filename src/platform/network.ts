export interface Network {
  /** False only without a network interface. A LAN without internet is online. */
  isOnline(): boolean;
  /** Calls `listener` after each change. Returns a function that ends the subscription. */
  subscribeToOnline(listener: (isOnline: boolean) => void): () => void;
  /** Returns the private IPv4 address for phones: on Wi-Fi, a hotspot or Ethernet. Else null. */
  getLocalAddress(): string | null;
  subscribeToLocalAddress(listener: (address: string | null) => void): () => void;
}
