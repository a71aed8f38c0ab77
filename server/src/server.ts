import { serve } from '@hono/node-server';
import { pino } from 'pino';
import { createApp } from './app.js';
import type { Config } from './config.js';
import { createDatabase } from './db/database.js';

/** Serves the API until the process receives SIGINT or SIGTERM. */
export function runServer(config: Config): void {
  const logger = pino();
  const database = createDatabase(config.databaseUrl, logger);
  const app = createApp({ database, logger });
  const server = serve({ fetch: app.fetch, hostname: config.host, port: config.port }, ({ port }) =>
    logger.info({ host: config.host, port }, 'Listening'),
  );
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close(() => void database.$client.end()));
  }
}
