import { expect, it, onTestFinished } from 'vitest';
import { buildDocument, createDocumentClient } from '../../test/documents.js';
import { startSession } from '../../test/socket-client.js';
import { startTestServer, type TestServer } from '../../test/test-server.js';
import { deleteExpiredRows } from '../cleanup.js';
import { createDatabase } from '../db/database.js';
import { createLogger } from '../logging/logger.js';

async function countRowsAfterCleanup(server: TestServer, table: string) {
  const database = createDatabase(server.databaseUrl, createLogger('silent'));
  onTestFinished(() => database.$client.end());
  await deleteExpiredRows(database);
  return (await server.runQuery(`select * from ${table}`)).length;
}

it.each([
  ['sign_in_codes', 'expires_at', '5 minutes', '5 minutes'],
  ['account_tokens', 'last_used_at', '89 days', '2 days'],
  ['rate_limit_windows', 'expires_at', '0', '2 days'],
  ['documents', 'deleted_at', '29 days', '2 days'],
  ['pairing_codes', 'expires_at', '5 minutes', '5 minutes'],
  ['participants', 'active_at', '29 days', '2 days'],
])('deletes rows of %s once %s has expired', async (table, column, validAge, furtherAge) => {
  const server = await startTestServer();
  const user = await createDocumentClient(server);
  await user.deleteDocument((await user.saveDocument(buildDocument())).body.id);
  await server.requestCode('name@example.com');
  await server.request('POST', '/sessions');

  await server.ageColumn(table, column, validAge);
  expect(await countRowsAfterCleanup(server, table)).toBeGreaterThan(0);

  await server.ageColumn(table, column, furtherAge);
  expect(await countRowsAfterCleanup(server, table)).toBe(0);
});

it('keeps a document that has not been saved for years', async () => {
  const server = await startTestServer();
  await (await createDocumentClient(server)).saveDocument(buildDocument());
  await server.ageColumn('documents', 'saved_at', '5 years');
  expect(await countRowsAfterCleanup(server, 'documents')).toBe(1);
});

it('keeps a session whose operator is connected', async () => {
  const server = await startTestServer();
  await startSession(server.url);
  await server.ageColumn('participants', 'active_at', '31 days');
  expect(await countRowsAfterCleanup(server, 'sessions')).toBe(1);
});
