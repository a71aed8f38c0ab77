import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';
import { createTestDatabase } from '../../../test/test-database.js';
import { createApp } from '../../app.js';
import { createDatabase } from '../../db/database.js';

async function createTestApp() {
  const logger = pino({ enabled: false });
  const testDatabase = await createTestDatabase();
  const database = createDatabase(testDatabase.url, logger);
  onTestFinished(() => database.$client.end().then(testDatabase.drop));
  return { app: createApp({ database, logger }), testDatabase };
}

it('reports health', async () => {
  const { app } = await createTestApp();
  expect(await (await app.request('/health')).json()).toEqual({ status: 'ok' });
});

it('is ready while the database answers', async () => {
  const { app } = await createTestApp();
  expect((await app.request('/ready')).status).toBe(200);
});

it('is not ready without its database', async () => {
  const { app, testDatabase } = await createTestApp();
  await testDatabase.drop();
  expect((await app.request('/ready')).status).toBe(503);
});
