import { expect, it } from 'vitest';
import { startTestServer } from '../../../test/test-server.js';

const MISSING_DATABASE_URL = new URL('/takedeck_missing', process.env.DATABASE_URL).href;

it('reports health without its database', async () => {
  const server = await startTestServer({ environment: { DATABASE_URL: MISSING_DATABASE_URL } });
  expect((await server.request('GET', '/health')).body).toEqual({ status: 'ok' });
});

it('is ready while the database answers', async () => {
  const server = await startTestServer();
  expect((await server.request('GET', '/ready')).status).toBe(200);
});

it('is not ready without its database', async () => {
  const server = await startTestServer({ environment: { DATABASE_URL: MISSING_DATABASE_URL } });
  expect((await server.request('GET', '/ready')).status).toBe(503);
});
