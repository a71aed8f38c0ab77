import { z } from '@hono/zod-openapi';
import { and, eq, gt, lte, max, ne, not, or } from 'drizzle-orm';
import { users } from '../auth/tables.js';
import { lockAccount } from '../auth/tokens.js';
import { getOnlyRow, runTransaction, type Database, type QueryRunner } from '../db/database.js';
import { getPastTime, HOUR_SECONDS, NOW } from '../db/time.js';
import { ApiError } from '../http/responses.js';
import { hashSecret } from '../http/secrets.js';
import type { Store, VerifiedPurchase } from './receipt-verifier.js';
import { purchases } from './tables.js';

export const entitlementSchema = z
  .object({ entitlement: z.enum(['free', 'pro']), expiresAt: z.iso.datetime().nullable() })
  .openapi('Entitlement');

export type Entitlement = z.infer<typeof entitlementSchema>;

const PURCHASE_KEY = [purchases.store, purchases.purchaseIdHash];

const RECHECK_INTERVAL_SECONDS = HOUR_SECONDS;

export interface StoredReceipt {
  store: Store;
  encryptedReceipt: string;
}

export async function getEntitlement(runner: QueryRunner, userId: string): Promise<Entitlement> {
  const rows = await runner
    .select({ expiresAt: max(purchases.expiresAt) })
    .from(purchases)
    .where(
      and(eq(purchases.userId, userId), not(purchases.isReplaced), gt(purchases.expiresAt, NOW)),
    );
  const { expiresAt } = getOnlyRow(rows);
  return expiresAt
    ? { entitlement: 'pro', expiresAt: expiresAt.toISOString() }
    : { entitlement: 'free', expiresAt: null };
}

/** Returns the receipts whose state is an hour old, or has expired since the store reported it. */
export async function findStaleReceipts(
  runner: QueryRunner,
  userId: string,
): Promise<StoredReceipt[]> {
  const rows = await runner
    .select({ store: purchases.store, encryptedReceipt: purchases.encryptedReceipt })
    .from(purchases)
    .where(
      and(
        eq(purchases.userId, userId),
        not(purchases.isReplaced),
        or(
          lte(purchases.reportedAt, getPastTime(RECHECK_INTERVAL_SECONDS)),
          and(lte(purchases.expiresAt, NOW), gt(purchases.expiresAt, purchases.reportedAt)),
        ),
      ),
    );
  return rows.filter((row): row is StoredReceipt => row.encryptedReceipt !== null);
}

/** The purchase keeps its owner and its expiry, and is not checked again. */
export async function discardReceipt(
  runner: QueryRunner,
  userId: string,
  { encryptedReceipt }: StoredReceipt,
): Promise<void> {
  await runner
    .update(purchases)
    .set({ encryptedReceipt: null })
    .where(and(eq(purchases.userId, userId), eq(purchases.encryptedReceipt, encryptedReceipt)));
}

/** Binds `purchase` to `userId` and stores its state. Throws 409 if another account owns it. */
export async function recordPurchase(
  database: Database,
  userId: string,
  { store, encryptedReceipt }: StoredReceipt,
  purchase: VerifiedPurchase,
): Promise<void> {
  const { reportedAt, expiresAt, replacedPurchaseId } = purchase;
  const purchaseIdHash = hashSecret(purchase.purchaseId);
  const state = { encryptedReceipt, reportedAt, expiresAt };
  const row = { store, purchaseIdHash, userId, ...state };

  await runTransaction(database, async (transaction) => {
    await lockAccount(transaction, userId);
    // Only a newer state is stored, so a slow answer undoes no renewal and no refund.
    await transaction
      .insert(purchases)
      .values(row)
      .onConflictDoUpdate({
        target: PURCHASE_KEY,
        set: state,
        setWhere: lte(purchases.reportedAt, reportedAt),
      });
    const owners = await transaction
      .select({ userId: purchases.userId })
      .from(purchases)
      .where(and(eq(purchases.store, store), eq(purchases.purchaseIdHash, purchaseIdHash)));
    if (
      getOnlyRow(owners).userId !== userId ||
      (await isOtherAccount(transaction, purchase.purchaserId, userId))
    ) {
      throw new ApiError(409, 'receiptInUse', 'The receipt belongs to another account');
    }

    if (replacedPurchaseId !== undefined) {
      await transaction
        .insert(purchases)
        .values({ ...row, purchaseIdHash: hashSecret(replacedPurchaseId), isReplaced: true })
        .onConflictDoUpdate({ target: PURCHASE_KEY, set: { isReplaced: true } });
    }
  });
}

/** A deleted purchaser is not another account, which is how deletion releases a receipt. */
async function isOtherAccount(
  runner: QueryRunner,
  purchaserId: string | undefined,
  userId: string,
): Promise<boolean> {
  const { data: id } = z.guid().safeParse(purchaserId);
  return (
    id !== undefined &&
    (await runner.$count(users, and(eq(users.id, id), ne(users.id, userId)))) > 0
  );
}
