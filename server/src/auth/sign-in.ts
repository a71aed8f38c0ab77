import { and, eq, gt, lt, lte } from 'drizzle-orm';
import { getOnlyRow, runTransaction, type QueryRunner } from '../db/database.js';
import { getFutureTime, MINUTE_SECONDS, NOW } from '../db/time.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError, UnavailableError } from '../http/responses.js';
import { generateCode, hashSecret } from '../http/secrets.js';
import { signInCodes, users } from './tables.js';
import { issueToken } from './tokens.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

interface Credentials {
  token: string;
  userId: string;
}

function hashCode(email: string, code: string): string {
  return hashSecret(`${email}:${code}`);
}

/** Mails a new code. It never reads `users`, so it cannot reveal whether an account exists. */
export async function sendSignInCode(
  { database, mailer, rateLimiter }: Dependencies,
  email: string,
  clientKey: string,
): Promise<void> {
  await rateLimiter.consumeQuota(database, 'signInCodesPerClient', clientKey);
  await rateLimiter.assertQuota(database, 'signInFailuresPerAddress', email);
  await rateLimiter.consumeQuota(database, 'signInCodesPerAddress', email);

  // The mail goes first, so that a failed delivery leaves the previous code valid.
  const code = generateCode();
  try {
    await mailer.sendMail({
      to: email,
      subject: `${code} is your Takedeck code`,
      text: [
        `Enter ${code} in Takedeck to sign in.`,
        `The code works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
        'If you did not ask for it, you can ignore this e-mail.',
      ].join('\n\n'),
    });
  } catch (error) {
    if (error instanceof UnavailableError) {
      await rateLimiter.refundQuota(database, 'signInCodesPerAddress', email);
    }
    throw error;
  }

  const activeCode = {
    codeHash: hashCode(email, code),
    failureCount: 0,
    expiresAt: getFutureTime(CODE_LIFETIME_MINUTES * MINUTE_SECONDS),
  };
  await database
    .insert(signInCodes)
    .values({ email, ...activeCode })
    .onConflictDoUpdate({ target: signInCodes.email, set: activeCode });
}

/** Exchanges a code for a token, and creates the account on its first sign-in. */
export async function verifySignInCode(
  { database, rateLimiter }: Dependencies,
  { email, code }: { email: string; code: string },
  clientKey: string,
): Promise<Credentials> {
  await rateLimiter.consumeQuota(database, 'signInAttemptsPerClient', clientKey);

  // A wrong code returns null instead of throwing, so that its failure counts are committed.
  const credentials = await runTransaction(database, async (transaction) => {
    const hasEmail = eq(signInCodes.email, email);
    // The row lock serializes all attempts for this address.
    const [activeCode] = await transaction
      .select()
      .from(signInCodes)
      .where(
        and(
          hasEmail,
          gt(signInCodes.expiresAt, NOW),
          lt(signInCodes.failureCount, MAX_ATTEMPTS_PER_CODE),
        ),
      )
      .for('update');
    await rateLimiter.assertQuota(transaction, 'signInFailuresPerAddress', email);
    if (!activeCode) {
      return null;
    }
    if (activeCode.codeHash !== hashCode(email, code)) {
      await transaction
        .update(signInCodes)
        .set({ failureCount: activeCode.failureCount + 1 })
        .where(hasEmail);
      await rateLimiter.consumeQuota(transaction, 'signInFailuresPerAddress', email);
      return null;
    }
    await transaction.delete(signInCodes).where(hasEmail);
    const userId = await findOrCreateUser(transaction, email);
    return { token: await issueToken(transaction, userId), userId };
  });

  if (!credentials) {
    throw new ApiError(401, 'invalidCode', 'The code is wrong or has expired');
  }
  return credentials;
}

async function findOrCreateUser(runner: QueryRunner, email: string): Promise<string> {
  const rows = await runner
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  return getOnlyRow(rows).id;
}

export async function deleteExpiredSignInCodes(runner: QueryRunner): Promise<void> {
  await runner.delete(signInCodes).where(lte(signInCodes.expiresAt, NOW));
}
