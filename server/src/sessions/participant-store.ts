import { and, eq, inArray, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow, runTransaction, type Database, type QueryRunner } from '../db/database.js';
import { NOW } from '../db/time.js';
import { hashSecret } from '../http/secrets.js';
import { CloseError, MAX_CAMERAS_PER_SESSION } from './protocol.js';
import { participants, sessions } from './tables.js';

// Each statement that changes a participant also publishes the new row with NOTIFY. PostgreSQL
// delivers notifications in commit order, so every instance sees the same sequence of states.

export const CHANGE_CHANNEL = 'participant_changes';

export type Participant = Omit<
  typeof participants.$inferSelect,
  'tokenHash' | 'createdAt' | 'activeAt'
>;

export type DeletionReason = 'left' | 'removed' | 'sessionEnded';

export interface ParticipantChange {
  participant: Participant;
  deletionReason: DeletionReason | null;
}

type ParticipantUpdate = Partial<
  Pick<Participant, 'settings' | 'status' | 'tally' | 'connectionId'>
>;

const PARTICIPANT_JSON = sql<Participant>`json_build_object(
  'id', id, 'sessionId', session_id, 'role', role, 'name', name, 'settings', settings,
  'status', status, 'tally', tally, 'connectionId', connection_id, 'version', version)`;

const IS_CAMERA = eq(participants.role, 'camera');
export const IS_OPERATOR = eq(participants.role, 'operator');

function publishChange(deletionReason: DeletionReason | null): SQL {
  return sql`pg_notify(${CHANGE_CHANNEL}, json_build_object(
    'participant', ${PARTICIPANT_JSON}, 'deletionReason', ${deletionReason}::text)::text)`;
}

export function matchConnection(connectionId: string): SQL {
  return eq(participants.connectionId, connectionId);
}

/** Matches `cameraId` only while `connectionId` is the current socket of its operator. */
export function matchOperatedCamera(connectionId: string, cameraId: string): SQL {
  return sql`${eq(participants.id, cameraId)} and ${IS_CAMERA} and ${participants.sessionId} = (
    select session_id from participants where connection_id = ${connectionId} and role = 'operator')`;
}

export async function updateParticipants(
  runner: QueryRunner,
  condition: SQL,
  update: ParticipantUpdate,
): Promise<Participant[]> {
  const rows = await runner
    .update(participants)
    .set({ ...update, version: sql`${participants.version} + 1`, activeAt: NOW })
    .where(condition)
    .returning({ participant: PARTICIPANT_JSON, notification: publishChange(null) });
  return rows.map((row) => row.participant);
}

export async function deleteParticipants(
  runner: QueryRunner,
  condition: SQL,
  reason: DeletionReason,
): Promise<void> {
  await runner
    .delete(participants)
    .where(condition)
    .returning({ notification: publishChange(reason) });
}

/** Returns the cameras in the order in which they joined, then the operator. */
export async function listParticipants(
  runner: QueryRunner,
  sessionId: string,
): Promise<Participant[]> {
  const rows = await runner
    .select({ participant: PARTICIPANT_JSON })
    .from(participants)
    .where(eq(participants.sessionId, sessionId))
    .orderBy(participants.role, participants.createdAt);
  return rows.map((row) => row.participant);
}

/** Adds a camera that awaits acceptance. It occupies one of the session's slots meanwhile. */
export function addPendingCamera(
  database: Database,
  camera: { sessionId: string; connectionId: string; name: string; token: string },
): Promise<Participant> {
  const { token, ...columns } = camera;
  return runTransaction(database, async (transaction) => {
    const [session] = await transaction
      .select()
      .from(sessions)
      .where(eq(sessions.id, camera.sessionId))
      .for('no key update');
    if (!session) {
      throw new CloseError('sessionEnded');
    }
    const isSessionCamera = and(eq(participants.sessionId, session.id), IS_CAMERA);
    if ((await transaction.$count(participants, isSessionCamera)) >= MAX_CAMERAS_PER_SESSION) {
      throw new CloseError('sessionFull');
    }
    const rows = await transaction
      .insert(participants)
      .values({ ...columns, role: 'camera', tokenHash: hashSecret(token) })
      .returning({ participant: PARTICIPANT_JSON, notification: publishChange(null) });
    return getOnlyRow(rows).participant;
  });
}

/** Makes `connectionId` the only socket of the operator or accepted camera that owns `token`. */
export async function resumeParticipant(
  runner: QueryRunner,
  token: string,
  connectionId: string,
): Promise<Participant> {
  const hasToken = eq(participants.tokenHash, hashSecret(token));
  const condition = sql`${hasToken} and ${or(IS_OPERATOR, isNotNull(participants.settings))}`;
  const [participant] = await updateParticipants(runner, condition, { connectionId });
  if (!participant) {
    throw new CloseError('invalidToken');
  }
  return participant;
}

/** A pending camera has no token to return with, so it is deleted. The others are marked lost. */
export async function disconnectParticipants(
  runner: QueryRunner,
  connectionIds: string[],
): Promise<void> {
  const hasConnection = inArray(participants.connectionId, connectionIds);
  const isPending = sql`${hasConnection} and ${IS_CAMERA} and ${isNull(participants.settings)}`;
  await deleteParticipants(runner, isPending, 'left');
  await updateParticipants(runner, hasConnection, { connectionId: null });
}
