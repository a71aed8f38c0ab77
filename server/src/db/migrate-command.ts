import { parseDatabaseUrl } from '../config.js';
import { migrateDatabase } from './database.js';

await migrateDatabase(parseDatabaseUrl(process.env));
