export interface StoreReceipt {
  store: 'appStore' | 'googlePlay';
  /** Opaque to the app. Only the server verifies it. */
  receipt: string;
}

/** `pending` awaits a parent's approval or a cash payment. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused';

/** The app store's billing for the monthly Pro subscription. Calls reject if it is unreachable. */
export interface Billing {
  /** Shows the store's payment sheet, and binds the purchase to `userId`. */
  purchase(userId: string): Promise<PurchaseOutcome>;
  /** Reloads the store account's purchases, which may ask for the store's password. */
  restore(): Promise<void>;
  /** Returns the latest receipt without prompting, or null if there is none. */
  getReceipt(): Promise<StoreReceipt | null>;
  /** Returns the monthly price as the store formats it, such as `9,99 €`. */
  getLocalizedPrice(): Promise<string>;
  /** Opens the store's page for changing or cancelling subscriptions. */
  openSubscriptionSettings(): Promise<void>;
}
