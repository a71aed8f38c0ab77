import { fileURLToPath } from 'node:url';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 5000;
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));

export type Database = NodePgDatabase & { $client: pg.Pool };

/** Creates a connection pool. No connection is opened before the first query. */
export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without a listener, an idle connection that PostgreSQL closes would terminate the process.
  pool.on('error', (error) =>
    logger.warn({ reason: error.message }, 'Idle database connection failed'),
  );
  return drizzle(pool);
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const database = drizzle(databaseUrl);
  try {
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await database.$client.end();
  }
}
