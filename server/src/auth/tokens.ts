import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import type { MiddlewareHandler } from 'hono';
import type { Database, QueryRunner } from '../db/database.js';
import { DAY_SECONDS, getPastTime, HOUR_SECONDS, NOW } from '../db/time.js';
import { COMMON_ERRORS, describeError } from '../http/responses.js';
import {
  createUnauthorizedError,
  generateToken,
  getBearerToken,
  hashSecret,
} from '../http/secrets.js';
import { accountTokens, users } from './tables.js';

const IDLE_TIMEOUT_SECONDS = 90 * DAY_SECONDS;

/** `lastUsedAt` is rewritten only when older than this, so most requests write nothing. */
const LAST_USE_RESOLUTION_SECONDS = HOUR_SECONDS;

export interface AccountEnvironment {
  Variables: { userId: string };
}

export const ACCOUNT_SECURITY = [{ accountToken: [] }];

export const ACCOUNT_ERRORS = {
  401: describeError('unauthorized: the token is missing, expired or revoked'),
  ...COMMON_ERRORS,
};

export async function issueToken(runner: QueryRunner, userId: string): Promise<string> {
  const token = generateToken();
  await runner.insert(accountTokens).values({ tokenHash: hashSecret(token), userId });
  return token;
}

export async function revokeToken(runner: QueryRunner, token: string): Promise<void> {
  await runner.delete(accountTokens).where(eq(accountTokens.tokenHash, hashSecret(token)));
}

/** Authenticates the bearer token and sets the `userId` variable. */
export function requireAccount(database: Database): MiddlewareHandler<AccountEnvironment> {
  // Prepared once, because building a query costs more CPU than sending it.
  const findToken = database
    .select({
      userId: accountTokens.userId,
      isStale: lt(accountTokens.lastUsedAt, getPastTime(LAST_USE_RESOLUTION_SECONDS)),
    })
    .from(accountTokens)
    .where(
      and(
        eq(accountTokens.tokenHash, sql.placeholder('tokenHash')),
        gt(accountTokens.lastUsedAt, getPastTime(IDLE_TIMEOUT_SECONDS)),
      ),
    )
    .prepare('find_account_token');

  return async (context, next) => {
    const tokenHash = hashSecret(getBearerToken(context));
    const [token] = await findToken.execute({ tokenHash });
    if (!token) {
      throw createUnauthorizedError();
    }
    if (token.isStale) {
      await database
        .update(accountTokens)
        .set({ lastUsedAt: NOW })
        .where(eq(accountTokens.tokenHash, tokenHash));
    }
    context.set('userId', token.userId);
    await next();
  };
}

/** Serializes `transaction` with the account's other writers, and with its deletion. */
export async function lockAccount(transaction: QueryRunner, userId: string): Promise<void> {
  const [user] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) {
    throw createUnauthorizedError();
  }
}

export async function deleteIdleTokens(runner: QueryRunner): Promise<void> {
  await runner
    .delete(accountTokens)
    .where(lte(accountTokens.lastUsedAt, getPastTime(IDLE_TIMEOUT_SECONDS)));
}
