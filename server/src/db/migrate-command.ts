import { parseConfig } from '../config.js';
import { migrateDatabase } from './database.js';

await migrateDatabase(parseConfig(process.env).databaseUrl);
