import type { Logger } from 'pino';
import type { Database } from './db/database.js';

/** Everything that the routes take from their entry point. */
export interface Dependencies {
  database: Database;
  logger: Logger;
}
