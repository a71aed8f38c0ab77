import { setTimeout as sleep } from 'node:timers/promises';
import {
  APIException,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import type { AppStoreConfig } from '../config.js';
import { UnavailableError } from '../http/responses.js';
import { InvalidReceiptError, STORE_TIMEOUT_MS, type ReceiptVerifier } from './receipt-verifier.js';

/** Certificates are checked at the transaction's `signedDate`, with no OCSP request. */
const ENABLE_ONLINE_CHECKS = false;

/** Apple's library needs one verifier and one client for each environment. */
interface EnvironmentTools {
  verifier: SignedDataVerifier;
  client: AppStoreServerAPIClient;
}

/** The library's network error quotes the URL, which holds the transaction id. */
function createOutageError(reason: string): UnavailableError {
  const cause = new Error(`App Store Server API: ${reason}`);
  return new UnavailableError('The App Store is unavailable', { cause });
}

/** Apple's client has no timeout option. */
async function rejectAfterTimeout(): Promise<never> {
  await sleep(STORE_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`No response within ${STORE_TIMEOUT_MS} ms`);
}

async function fetchSubscription(
  client: AppStoreServerAPIClient,
  originalTransactionId: string,
): Promise<LastTransactionsItem | undefined> {
  try {
    const { data = [] } = await Promise.race([
      client.getAllSubscriptionStatuses(originalTransactionId),
      rejectAfterTimeout(),
    ]);
    return data
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === originalTransactionId);
  } catch (error) {
    throw createOutageError(
      error instanceof APIException ? `status ${error.httpStatusCode}` : 'no response',
    );
  }
}

async function getExpiryTimeMs(
  verifier: SignedDataVerifier,
  { status, signedRenewalInfo = '' }: LastTransactionsItem,
  latestTransaction: JWSTransactionDecodedPayload,
): Promise<number | undefined> {
  switch (status) {
    case Status.ACTIVE:
      return latestTransaction.expiresDate;
    case Status.BILLING_GRACE_PERIOD:
      return (await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)).gracePeriodExpiresDate;
    default:
      return undefined;
  }
}

/**
 * Verifies StoreKit 2 signed transactions (`jwsRepresentation`) against `rootCertificate`, and reads
 * their subscription's current state from the App Store Server API.
 */
export function createAppStoreVerifier(
  config: Pick<AppStoreConfig, 'bundleId' | 'appId' | 'productIds' | 'allowTestPurchases'>,
  rootCertificate: Buffer,
  createClient: (environment: Environment) => AppStoreServerAPIClient,
): ReceiptVerifier {
  // Never add Xcode or LocalTesting: the library skips the signature check for those.
  const environments = config.allowTestPurchases
    ? [Environment.PRODUCTION, Environment.SANDBOX]
    : [Environment.PRODUCTION];
  const toolsByEnvironment = environments.map((environment) => ({
    client: createClient(environment),
    verifier: new SignedDataVerifier(
      [rootCertificate],
      ENABLE_ONLINE_CHECKS,
      environment,
      config.bundleId,
      config.appId,
    ),
  }));

  async function decodeReceipt(
    receipt: string,
  ): Promise<EnvironmentTools & { transaction: JWSTransactionDecodedPayload }> {
    for (const tools of toolsByEnvironment) {
      try {
        return { ...tools, transaction: await tools.verifier.verifyAndDecodeTransaction(receipt) };
      } catch (error) {
        if (!(error instanceof VerificationException)) {
          throw error;
        }
        if (error.status !== VerificationStatus.INVALID_ENVIRONMENT) {
          throw new InvalidReceiptError(VerificationStatus[error.status]);
        }
      }
    }
    throw new InvalidReceiptError(`environment must be ${environments.join(' or ')}`);
  }

  function assertProProduct({ productId = '' }: JWSTransactionDecodedPayload): void {
    if (!config.productIds.includes(productId)) {
      throw new InvalidReceiptError('productId is not a Pro product');
    }
  }

  return {
    async verifyReceipt(receipt) {
      const { client, verifier, transaction } = await decodeReceipt(receipt);
      const { environment, originalTransactionId, purchaseDate, expiresDate } = transaction;
      assertProProduct(transaction);
      if (!originalTransactionId || !purchaseDate || !expiresDate) {
        throw new InvalidReceiptError('the transaction is not a subscription');
      }

      const reportedAt = new Date();
      const subscription = await fetchSubscription(client, originalTransactionId);
      if (!subscription?.signedTransactionInfo) {
        throw createOutageError('the response lacks the subscription');
      }
      const latest = await verifier.verifyAndDecodeTransaction(subscription.signedTransactionInfo);
      if ((latest.purchaseDate ?? 0) < purchaseDate) {
        throw createOutageError('the response is older than the receipt');
      }
      assertProProduct(latest);

      const expiryTimeMs = await getExpiryTimeMs(verifier, subscription, latest);
      return {
        purchaseId: `${environment}:${originalTransactionId}`,
        purchaserId: latest.appAccountToken,
        reportedAt,
        expiresAt: expiryTimeMs === undefined ? null : new Date(expiryTimeMs),
      };
    },
  };
}
