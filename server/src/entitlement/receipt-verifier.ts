import { ApiError } from '../http/responses.js';

/** Shorter than the app's request timeout of 15 s. */
export const STORE_TIMEOUT_MS = 10_000;

export const STORES = ['appStore', 'googlePlay'] as const;

export type Store = (typeof STORES)[number];

export interface VerifiedPurchase {
  /** Identifies the subscription across its renewals. */
  purchaseId: string;
  /** The user id that the app attached to the purchase, if any. */
  purchaserId?: string;
  /** When the store was asked for this state. */
  reportedAt: Date;
  /** The end of Pro, or null if the purchase grants nothing (refunded, paused, unpaid). */
  expiresAt: Date | null;
  /** An earlier subscription that this one replaces. */
  replacedPurchaseId?: string;
  /** Confirms delivery to the store. Set only if the store still expects that. */
  acknowledgePurchase?(): Promise<void>;
}

export interface ReceiptVerifier {
  /**
   * Asks the store for the current state of the subscription that `receipt` belongs to. Throws
   * InvalidReceiptError, or UnavailableError if the store cannot be asked.
   */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase>;
}

/** A store without a verifier grants nothing. */
export type ReceiptVerifiers = Partial<Record<Store, ReceiptVerifier>>;

export class InvalidReceiptError extends ApiError {
  constructor(reason: string) {
    super(422, 'invalidReceipt', `The receipt is invalid: ${reason}`);
  }
}
