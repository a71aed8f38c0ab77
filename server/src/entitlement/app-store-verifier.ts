import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import type { AppStoreConfig } from '../config.js';
import { InvalidReceiptError, type ReceiptVerifier } from './receipt-verifier.js';

/** Certificates are checked at the transaction's `signedDate`, with no OCSP request. */
const ENABLE_ONLINE_CHECKS = false;

/** Verifies StoreKit 2 signed transactions (`jwsRepresentation`) against `rootCertificate`. */
export function createAppStoreVerifier(
  config: Omit<AppStoreConfig, 'rootCertificateFile'>,
  rootCertificate: Buffer,
): ReceiptVerifier {
  // Never add Xcode or LocalTesting: the library skips the signature check for those.
  const environments = config.allowTestPurchases
    ? [Environment.PRODUCTION, Environment.SANDBOX]
    : [Environment.PRODUCTION];
  const verifiers = environments.map(
    (environment) =>
      new SignedDataVerifier(
        [rootCertificate],
        ENABLE_ONLINE_CHECKS,
        environment,
        config.bundleId,
        config.appId,
      ),
  );

  async function decodeTransaction(receipt: string): Promise<JWSTransactionDecodedPayload> {
    for (const verifier of verifiers) {
      try {
        return await verifier.verifyAndDecodeTransaction(receipt);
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

  return {
    async verifyReceipt(receipt) {
      const transaction = await decodeTransaction(receipt);
      const { originalTransactionId, purchaseDate, signedDate, expiresDate } = transaction;
      if (!config.productIds.includes(transaction.productId ?? '')) {
        throw new InvalidReceiptError('productId is not a Pro product');
      }
      if (!originalTransactionId || !purchaseDate || !signedDate || !expiresDate) {
        throw new InvalidReceiptError('the transaction is not a subscription');
      }
      return {
        purchaseId: `${transaction.environment}:${originalTransactionId}`,
        purchaserId: transaction.appAccountToken,
        purchasedAt: new Date(purchaseDate),
        reportedAt: new Date(signedDate),
        expiresAt: transaction.revocationDate === undefined ? new Date(expiresDate) : null,
      };
    },
  };
}
