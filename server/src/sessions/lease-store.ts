import { eq, inArray, lte } from 'drizzle-orm';
import type { QueryRunner } from '../db/database.js';
import { getFutureTime, NOW } from '../db/time.js';
import { hashSecret } from '../http/secrets.js';
import type { SocketLimits } from '../limits.js';
import { disconnectParticipants } from './participant-store.js';
import { CloseError } from './protocol.js';
import { connectionLeases } from './tables.js';

const LEASE_DURATION_SECONDS = 30;
const EXPIRY_BATCH_SIZE = 5000;

/**
 * Records an open socket. It inserts before it counts, so concurrent sockets cannot exceed a
 * limit. The caller releases the lease even if this throws.
 */
export async function acquireLease(
  runner: QueryRunner,
  connectionId: string,
  clientKey: string,
  limits: SocketLimits,
): Promise<void> {
  const clientHash = hashSecret(clientKey);
  await runner
    .insert(connectionLeases)
    .values({ id: connectionId, clientHash, expiresAt: getFutureTime(LEASE_DURATION_SECONDS) });
  const isSameClient = eq(connectionLeases.clientHash, clientHash);
  if (
    (await runner.$count(connectionLeases, isSameClient)) > limits.maxSocketsPerClient ||
    (await runner.$count(connectionLeases)) > limits.maxSocketsOverall
  ) {
    throw new CloseError('rateLimited');
  }
}

export async function renewLeases(runner: QueryRunner, connectionIds: string[]): Promise<void> {
  await runner
    .update(connectionLeases)
    .set({ expiresAt: getFutureTime(LEASE_DURATION_SECONDS) })
    .where(inArray(connectionLeases.id, connectionIds));
}

export async function releaseLeases(runner: QueryRunner, connectionIds: string[]): Promise<void> {
  await disconnectParticipants(runner, connectionIds);
  await runner.delete(connectionLeases).where(inArray(connectionLeases.id, connectionIds));
}

/** Disconnects the participants of an instance that crashed or lost the database. */
export async function releaseExpiredLeases(runner: QueryRunner): Promise<void> {
  const expiredLeases = await runner
    .select({ id: connectionLeases.id })
    .from(connectionLeases)
    .where(lte(connectionLeases.expiresAt, NOW))
    .limit(EXPIRY_BATCH_SIZE);
  if (expiredLeases.length > 0) {
    await releaseLeases(
      runner,
      expiredLeases.map((lease) => lease.id),
    );
  }
}
