import { expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../../test/test-server.js';

async function getAccountStatus(server: TestServer, token: string) {
  return (await server.request('GET', '/account', { token })).status;
}

it.each([
  ['GET', '/account'],
  ['DELETE', '/account'],
  ['POST', '/entitlement/verify'],
  ['GET', '/documents'],
  ['GET', '/documents/0b1f0c0e-8a4b-4c56-9a53-0d6f2f6d2a11'],
  ['PUT', '/documents/0b1f0c0e-8a4b-4c56-9a53-0d6f2f6d2a11'],
  ['DELETE', '/documents/0b1f0c0e-8a4b-4c56-9a53-0d6f2f6d2a11'],
])('answers %s %s without a token with 401', async (method, path) => {
  const server = await startTestServer();
  expect((await server.request(method, path)).status).toBe(401);
});

it('stores only a hash of the token', async () => {
  const server = await startTestServer();
  const { token } = await server.signIn();
  const rows = await server.runQuery('select * from account_tokens');
  expect(JSON.stringify(rows)).not.toContain(token);
  expect(await getAccountStatus(server, rows[0].token_hash)).toBe(401);
});

it('expires a token after 90 idle days', async () => {
  const server = await startTestServer();
  const { token } = await server.signIn();
  await server.ageColumn('account_tokens', 'last_used_at', '90 days 2 hours');
  expect(await getAccountStatus(server, token)).toBe(401);
});

it('restarts the 90 days on use', async () => {
  const server = await startTestServer();
  const { token } = await server.signIn();
  await server.ageColumn('account_tokens', 'last_used_at', '89 days');
  await getAccountStatus(server, token);
  await server.ageColumn('account_tokens', 'last_used_at', '89 days');
  expect(await getAccountStatus(server, token)).toBe(200);
});

it('revokes only the token that signs out', async () => {
  const server = await startTestServer();
  const tablet = await server.signIn('name@example.com');
  const phone = await server.signIn('name@example.com');
  await server.request('POST', '/auth/sign-out', { token: tablet.token });
  expect(await getAccountStatus(server, tablet.token)).toBe(401);
  expect(await getAccountStatus(server, phone.token)).toBe(200);
});
