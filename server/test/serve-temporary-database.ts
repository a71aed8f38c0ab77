import { createTestDatabase } from './test-database.js';

// Runs the dev server on a database of its own until SIGTERM, for the app's tests in test/api.
const adminUrl = process.env.DATABASE_URL;
const database = await createTestDatabase();
process.env.DATABASE_URL = database.url;
try {
  await import('../dev/main.js');
} finally {
  process.env.DATABASE_URL = adminUrl;
  await database.drop();
}
