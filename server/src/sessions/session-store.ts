import { and, eq, gt, inArray, isNull, lte } from 'drizzle-orm';
import { getOnlyRow, runTransaction, type Database, type QueryRunner } from '../db/database.js';
import { DAY_SECONDS, getFutureTime, getPastTime, MINUTE_SECONDS, NOW } from '../db/time.js';
import { UnavailableError } from '../http/responses.js';
import {
  createUnauthorizedError,
  generateCode,
  generateToken,
  hashSecret,
} from '../http/secrets.js';
import { deleteParticipants, IS_OPERATOR } from './participant-store.js';
import { pairingCodes, participants, sessions } from './tables.js';

const CODE_LIFETIME_SECONDS = 10 * MINUTE_SECONDS;
const IDLE_TIMEOUT_SECONDS = 30 * DAY_SECONDS;
const EXPIRY_BATCH_SIZE = 5000;

/** The rate limits keep under 3% of all codes in use, so one attempt is the norm. */
const MAX_CODE_ATTEMPTS = 10;

export interface PairingCode {
  code: string;
  expiresAt: string;
}

async function issuePairingCode(runner: QueryRunner, sessionId: string): Promise<PairingCode> {
  for (let attemptIndex = 0; attemptIndex < MAX_CODE_ATTEMPTS; attemptIndex++) {
    const [row] = await runner
      .insert(pairingCodes)
      .values({ code: generateCode(), sessionId, expiresAt: getFutureTime(CODE_LIFETIME_SECONDS) })
      .onConflictDoNothing()
      .returning();
    if (row) {
      return { code: row.code, expiresAt: row.expiresAt.toISOString() };
    }
  }
  throw new UnavailableError(`Found no unused pairing code in ${MAX_CODE_ATTEMPTS} attempts`);
}

/** Authenticates `operatorToken` and locks its session against joins and deletion. */
async function lockSession(transaction: QueryRunner, operatorToken: string): Promise<string> {
  const sessionIds = transaction
    .select({ id: participants.sessionId })
    .from(participants)
    .where(and(eq(participants.tokenHash, hashSecret(operatorToken)), IS_OPERATOR));
  const [session] = await transaction
    .select()
    .from(sessions)
    .where(inArray(sessions.id, sessionIds))
    .for('update');
  if (!session) {
    throw createUnauthorizedError();
  }
  return session.id;
}

async function deleteSessions(transaction: QueryRunner, sessionIds: string[]): Promise<void> {
  await deleteParticipants(
    transaction,
    inArray(participants.sessionId, sessionIds),
    'sessionEnded',
  );
  await transaction.delete(sessions).where(inArray(sessions.id, sessionIds));
}

export function createSession(
  database: Database,
): Promise<PairingCode & { operatorToken: string }> {
  return runTransaction(database, async (transaction) => {
    const sessionId = getOnlyRow(await transaction.insert(sessions).values({}).returning()).id;
    const operatorToken = generateToken();
    await transaction
      .insert(participants)
      .values({ sessionId, role: 'operator', tokenHash: hashSecret(operatorToken) });
    return { ...(await issuePairingCode(transaction, sessionId)), operatorToken };
  });
}

/** Issues another code. Earlier ones last until they expire, as someone may be typing one. */
export async function renewPairingCode(
  transaction: QueryRunner,
  operatorToken: string,
): Promise<PairingCode> {
  return issuePairingCode(transaction, await lockSession(transaction, operatorToken));
}

export function endSession(database: Database, operatorToken: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await deleteSessions(transaction, [await lockSession(transaction, operatorToken)]);
  });
}

export async function findSessionId(
  runner: QueryRunner,
  code: string,
): Promise<string | undefined> {
  const [row] = await runner
    .select()
    .from(pairingCodes)
    .where(and(eq(pairingCodes.code, code), gt(pairingCodes.expiresAt, NOW)));
  return row?.sessionId;
}

export async function deleteExpiredPairingCodes(runner: QueryRunner): Promise<void> {
  await runner.delete(pairingCodes).where(lte(pairingCodes.expiresAt, NOW));
}

/** Ends the sessions whose operator has been disconnected for 30 days. */
export function endIdleSessions(database: Database): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const idleSessions = await transaction
      .select({ id: sessions.id })
      .from(sessions)
      .innerJoin(participants, and(eq(participants.sessionId, sessions.id), IS_OPERATOR))
      .where(
        and(
          isNull(participants.connectionId),
          lte(participants.activeAt, getPastTime(IDLE_TIMEOUT_SECONDS)),
        ),
      )
      .limit(EXPIRY_BATCH_SIZE)
      .for('update', { skipLocked: true });
    await deleteSessions(
      transaction,
      idleSessions.map((session) => session.id),
    );
  });
}
