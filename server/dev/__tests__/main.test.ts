import { expect, it, onTestFinished } from 'vitest';
import { sendRequest } from '../../test/api-client.js';
import { spawnDevServer } from '../../test/dev-server-process.js';
import { createTestBackend } from '../../test/test-server.js';

async function startDevServer(environment = {}) {
  const { databaseUrl } = await createTestBackend();
  const server = await spawnDevServer({ DATABASE_URL: databaseUrl, ...environment });
  onTestFinished(async () => void (await server.stop()));
  return server;
}

it('signs in with the printed code and sells Pro for a fake receipt', async () => {
  const { url, outputLines } = await startDevServer();
  const email = 'name@example.com';
  await sendRequest(url, 'POST', '/auth/request', { body: { email } });
  const findCode = () => outputLines.join().match(/code for name@example.com: (\d{6})/)?.[1];
  await expect.poll(findCode).toBeDefined();
  const signIn = await sendRequest(url, 'POST', '/auth/verify', {
    body: { email, code: findCode() },
  });

  const response = await sendRequest(url, 'POST', '/entitlement/verify', {
    token: signIn.body.token,
    body: { store: 'appStore', receipt: 'pro:1' },
  });

  expect(response.body.entitlement).toBe('pro');
});

it('answers a preflight from PREVIEW_ORIGIN', async () => {
  const { url } = await startDevServer({ PREVIEW_ORIGIN: 'http://localhost:5173/' });
  const { headers } = await sendRequest(url, 'OPTIONS', '/documents', {
    headers: { Origin: 'http://localhost:5173', 'Access-Control-Request-Method': 'GET' },
  });
  expect(headers['access-control-allow-origin']).toBe('http://localhost:5173');
});

it('exits with code 0 on SIGTERM', async () => {
  const server = await startDevServer();
  await sendRequest(server.url, 'GET', '/ready');
  expect(await server.stop()).toBe(0);
});
