import { index, integer, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { CameraSettings, CameraStatus, TallyState } from './protocol.js';

export const sessions = pgTable('sessions', {
  id: uuid('id').primaryKey().defaultRandom(),
});

export const pairingCodes = pgTable(
  'pairing_codes',
  {
    code: text('code').primaryKey(),
    sessionId: uuid('session_id')
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.sessionId)],
);

/** One row per open socket. Its instance renews it, so the rows of a crashed instance expire. */
export const connectionLeases = pgTable(
  'connection_leases',
  {
    id: uuid('id').primaryKey(),
    clientHash: text('client_hash').notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.clientHash)],
);

/** The operator and the cameras of each session. */
export const participants = pgTable(
  'participants',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    sessionId: uuid('session_id')
      .notNull()
      .references(() => sessions.id),
    role: text('role', { enum: ['camera', 'operator'] }).notNull(),
    tokenHash: text('token_hash').notNull().unique(),
    name: text('name').notNull().default(''),
    /** Null until the operator accepts the camera. `srt.passphrase` is encrypted. */
    settings: jsonb('settings').$type<CameraSettings>(),
    status: jsonb('status').$type<CameraStatus>(),
    tally: text('tally').$type<TallyState>().notNull().default('idle'),
    connectionId: uuid('connection_id')
      .unique()
      .references(() => connectionLeases.id),
    /** Incremented by every published change. */
    version: integer('version').notNull().default(1),
    createdAt: timestamp('created_at', { withTimezone: true }).notNull().defaultNow(),
    activeAt: timestamp('active_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index().on(table.sessionId)],
);
