import { parseConfig } from '../src/config.js';
import { migrateDatabase } from '../src/db/database.js';
import { runServer } from '../src/server.js';

const config = parseConfig(process.env);
await migrateDatabase(config.databaseUrl);
runServer(config);
