export interface AppLifecycle {
  /** Returns a function that ends the subscription. */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
}
