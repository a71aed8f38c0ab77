import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * StoreKit 2 on iOS and Play Billing on Android, for one auto-renewing subscription. Every method
 * rejects if the store is unreachable or does not know `productId`. Nothing is verified here.
 */
export interface Spec extends TurboModule {
  /**
   * Shows the payment sheet. `userId` is a UUID: pass it as `appAccountToken` on iOS and as
   * `obfuscatedAccountId` on Android. Resolves to `purchased` (also if already owned), `pending`,
   * `cancelled` or `refused`. On iOS, finish this transaction and those of `Transaction.updates`.
   * On Android, do not acknowledge the purchase; the server does.
   */
  purchase(productId: string, userId: string): Promise<string>;
  /** Calls `AppStore.sync()` on iOS and `queryPurchasesAsync` on Android. */
  restore(): Promise<void>;
  /**
   * Resolves to the `jwsRepresentation` of `Transaction.latest(for:)` on iOS, even if it is expired
   * or revoked, and to the purchase token on Android. Null if there is none. It never prompts.
   */
  getReceipt(productId: string): Promise<string | null>;
  /** Resolves to `displayPrice` on iOS and the base plan's `formattedPrice` on Android. */
  getLocalizedPrice(productId: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
