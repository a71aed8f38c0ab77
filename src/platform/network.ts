export interface Network {
  /** False only without a network interface. A LAN without internet is online. */
  isOnline(): boolean;
  /** Calls `listener` after each change. Returns a function that ends the subscription. */
  subscribeToOnline(listener: (isOnline: boolean) => void): () => void;
}
