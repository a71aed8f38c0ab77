import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { z } from 'zod';
import type { GooglePlayConfig } from '../config.js';
import { UnavailableError } from '../http/responses.js';
import { InvalidReceiptError, STORE_TIMEOUT_MS, type ReceiptVerifier } from './receipt-verifier.js';

/** The app retries a 503, so the client library does not. */
const REQUEST_OPTIONS = { timeout: STORE_TIMEOUT_MS, retry: false };
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

/** A cancelled subscription stays paid until its `expiryTime`. */
const PAID_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const apiFailureSchema = z.object({
  status: z.number(),
  config: z.object({ url: z.coerce.string().includes('/purchases/') }),
});

/** Returns the HTTP status of a failed purchases call; a failed OAuth call or socket has none. */
function getApiStatus(error: unknown): number | undefined {
  return apiFailureSchema.safeParse(error).data?.status;
}

/** The library's error holds the purchase token and our credentials, so it is not the cause. */
function createOutageError(error: unknown): UnavailableError {
  const status = getApiStatus(error) ?? 'none (network or OAuth failure)';
  const cause = new Error(`Google Play Developer API status: ${status}`);
  return new UnavailableError('Google Play is unavailable', { cause });
}

/** Verifies Google Play purchase tokens through the Google Play Developer API. */
export function createGooglePlayVerifier(
  config: Omit<GooglePlayConfig, 'serviceAccountFile'>,
  { purchases }: androidpublisher_v3.Androidpublisher,
): ReceiptVerifier {
  const { packageName } = config;

  async function fetchSubscription(
    token: string,
  ): Promise<androidpublisher_v3.Schema$SubscriptionPurchaseV2> {
    // The token becomes a path segment, where "." and ".." would select another resource.
    if (!/^[\w-][\w.-]*$/.test(token)) {
      throw new InvalidReceiptError('it is not a purchase token');
    }
    try {
      return (await purchases.subscriptionsv2.get({ packageName, token }, REQUEST_OPTIONS)).data;
    } catch (error) {
      throw UNKNOWN_TOKEN_STATUSES.includes(getApiStatus(error) ?? 0)
        ? new InvalidReceiptError('Google Play does not know the purchase token')
        : createOutageError(error);
    }
  }

  async function acknowledgeSubscription(subscriptionId: string, token: string): Promise<void> {
    await purchases.subscriptions
      .acknowledge({ packageName, subscriptionId, token, requestBody: {} }, REQUEST_OPTIONS)
      .catch((error: unknown) => {
        throw createOutageError(error);
      });
  }

  return {
    async verifyReceipt(token) {
      const reportedAt = new Date();
      const subscription = await fetchSubscription(token);
      if (subscription.testPurchase && !config.allowTestPurchases) {
        throw new InvalidReceiptError('test purchases are not allowed');
      }
      // A deferred change of plan has one line item for each plan.
      const [lineItem] = (subscription.lineItems ?? [])
        .map(({ productId, expiryTime }) => ({
          productId: productId ?? '',
          expiryTimeMs: expiryTime ? Date.parse(expiryTime) : 0,
        }))
        .filter(({ productId }) => config.productIds.includes(productId))
        .sort((left, right) => right.expiryTimeMs - left.expiryTimeMs);
      if (!lineItem) {
        throw new InvalidReceiptError('productId is not a Pro product');
      }

      const purchase = {
        purchaseId: token,
        purchaserId:
          subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? undefined,
        reportedAt,
      };
      if (!PAID_STATES.includes(subscription.subscriptionState ?? '')) {
        return { ...purchase, expiresAt: null };
      }
      return {
        ...purchase,
        expiresAt: new Date(lineItem.expiryTimeMs),
        replacedPurchaseId: subscription.linkedPurchaseToken ?? undefined,
        acknowledgePurchase:
          subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
            ? () => acknowledgeSubscription(lineItem.productId, token)
            : undefined,
      };
    },
  };
}
