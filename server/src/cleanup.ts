import { deleteExpiredSignInCodes } from './auth/sign-in.js';
import { deleteIdleTokens } from './auth/tokens.js';
import type { Database } from './db/database.js';
import { purgeDeletedDocuments } from './documents/document-store.js';
import { deleteExpiredWindows } from './rate-limit/rate-limiter.js';
import { deleteExpiredPairingCodes, endIdleSessions } from './sessions/session-store.js';

/** Safe to run on several instances at once. */
export async function deleteExpiredRows(database: Database): Promise<void> {
  await deleteExpiredSignInCodes(database);
  await deleteIdleTokens(database);
  await deleteExpiredWindows(database);
  await purgeDeletedDocuments(database);
  await deleteExpiredPairingCodes(database);
  await endIdleSessions(database);
}
