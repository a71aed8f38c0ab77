import { fileURLToPath } from 'node:url';
import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { UnavailableError } from '../http/responses.js';

export const CONNECTION_TIMEOUT_MS = 5000;
export const QUERY_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 30_000;
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));

/** SQLSTATEs for: connection, read-only standby, login, missing database, resources, shutdown. */
const OUTAGE_SQLSTATE_PATTERN = /^(08|25006|28|3D|53|57)/;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The pool or an open transaction. */
export type QueryRunner = PgDatabase<NodePgQueryResultHKT>;

/** Creates a connection pool. No connection is opened before the first query. */
export function createDatabase(
  databaseUrl: string,
  logger: Logger,
  poolConfig: pg.PoolConfig = {},
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    statement_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
    // Otherwise a burst after a quiet period waits for new connections and their prepared statements.
    idleTimeoutMillis: 0,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    ...poolConfig,
  });
  // An 'error' event without a listener terminates the process. A client emits one when its
  // connection fails, and the pool repeats it if that client was idle.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection failed')),
  );
  pool.on('error', () => logger.debug('Removed an idle database connection'));
  return drizzle(pool);
}

/**
 * Runs `operation` in a transaction. Use this in place of `database.transaction`, which never
 * returns its connection to the pool when BEGIN fails.
 */
export async function runTransaction<Result>(
  database: Database,
  operation: (transaction: QueryRunner) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch((cause: unknown) => {
    throw new UnavailableError('The database is unreachable', { cause });
  });
  let shouldDestroyClient = false;
  try {
    return await drizzle(client).transaction(operation);
  } catch (error) {
    shouldDestroyClient = isDatabaseOutage(error);
    throw error;
  } finally {
    client.release(shouldDestroyClient);
  }
}

/** Tells a query that failed for lack of a working database from one that is wrong. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) {
    return false;
  }
  const { cause } = error;
  return !(cause instanceof pg.DatabaseError) || OUTAGE_SQLSTATE_PATTERN.test(cause.code ?? '');
}

/** Returns the row of a statement that always yields exactly one. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}

/** Applies pending migrations. An advisory lock serializes concurrent callers. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    const database = drizzle(client);
    await database.execute(sql`select pg_advisory_lock(hashtext('takedeck-migrations'))`);
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}
