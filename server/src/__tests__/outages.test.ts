import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { buildDocument, createDocumentClient } from '../../test/documents.js';
import { joinSession, resumeSession, startSession } from '../../test/socket-client.js';
import { startTcpProxy } from '../../test/tcp-proxy.js';
import { createTestBackend, startInstance } from '../../test/test-server.js';
import { createDatabase, isDatabaseOutage, runTransaction } from '../db/database.js';
import { createLogger } from '../logging/logger.js';
import { CLOSE_CODES } from '../sessions/protocol.js';

const EMAIL = 'name@example.com';

async function startServerBehindProxy(variable: 'DATABASE_URL' | 'SMTP_URL') {
  const backend = await createTestBackend();
  const proxy = await startTcpProxy(
    variable === 'SMTP_URL' ? backend.smtpUrl : backend.databaseUrl,
  );
  return {
    proxy,
    server: await startInstance(backend, { environment: { [variable]: proxy.url } }),
  };
}

it('answers 503 during a database outage and recovers', async () => {
  const { proxy, server } = await startServerBehindProxy('DATABASE_URL');
  const user = await createDocumentClient(server);
  const document = buildDocument();

  proxy.interrupt();
  expect(await user.saveDocument(document)).toMatchObject({
    status: 503,
    body: { error: { code: 'unavailable' } },
  });

  proxy.restore();
  await expect.poll(async () => (await user.saveDocument(document)).status).toBe(200);
});

it('answers 503 during an SMTP outage and recovers, however often the user retried', async () => {
  const { proxy, server } = await startServerBehindProxy('SMTP_URL');

  proxy.interrupt();
  for (let attemptIndex = 0; attemptIndex < 6; attemptIndex++) {
    await expect(server.requestCode(EMAIL)).rejects.toThrow('503');
  }

  proxy.restore();
  expect(await server.signIn(EMAIL)).toHaveProperty('token');
});

it('keeps the previous code valid when the next mail fails', async () => {
  const { proxy, server } = await startServerBehindProxy('SMTP_URL');
  const code = await server.requestCode(EMAIL);
  proxy.interrupt();
  await expect(server.requestCode(EMAIL)).rejects.toThrow('503');
  expect((await server.verifyCode(EMAIL, code)).status).toBe(200);
});

it('closes sockets during a database outage and relays tally after it', async () => {
  const { proxy, server } = await startServerBehindProxy('DATABASE_URL');
  const session = await startSession(server.url);
  const { cameraId, token, closeCode } = await session.pairPhone();

  proxy.interrupt();
  expect(await closeCode).toBe(CLOSE_CODES.unavailable);
  expect(await (await resumeSession(server.url, token)).closeCode).toBe(CLOSE_CODES.unavailable);

  proxy.restore();
  const phone = await resumeSession(server.url, token);
  await phone.waitForEvent('tally');
  const operator = await resumeSession(server.url, session.operatorToken);
  operator.sendMessage({ type: 'tally', cameraId, state: 'program' });
  expect(await phone.waitForEvent('tally')).toEqual({ type: 'tally', state: 'program' });
});

it('closes sockets when the database stops answering without disconnecting', async () => {
  const { proxy, server } = await startServerBehindProxy('DATABASE_URL');
  const { operator } = await startSession(server.url);
  proxy.stall();
  expect(await operator.closeCode).toBe(CLOSE_CODES.unavailable);
  // Fails the stalled queries, which the server's shutdown would otherwise wait for.
  proxy.interrupt();
});

it.each(['before', 'during'])('frees a connection that fails %s a transaction', async (moment) => {
  const proxy = await startTcpProxy((await createTestBackend()).databaseUrl);
  const database = createDatabase(proxy.url, createLogger('silent'));
  onTestFinished(() => database.$client.end());
  await database.execute(sql`select 1`);

  if (moment === 'before') {
    proxy.interrupt();
  }
  const transaction = runTransaction(database, async (runner) => {
    proxy.interrupt();
    await runner.execute(sql`select 1`);
  });

  await expect(transaction).rejects.toSatisfy(isDatabaseOutage);
  expect(database.$client.totalCount).toBe(0);
});

it('logs no address, code, token, passphrase or document', async () => {
  const { proxy, server } = await startServerBehindProxy('DATABASE_URL');
  const { token } = await server.signIn(EMAIL);
  const session = await startSession(server.url);
  await session.pairPhone();
  const document = buildDocument({ name: 'Private name' });
  const saveDocument = () =>
    server.request('PUT', `/documents/${document.id}`, {
      token,
      body: { document, baseRevision: 0 },
    });

  await server.runQuery('alter table documents add check (false)');
  expect((await saveDocument()).status).toBe(500);
  proxy.interrupt();
  await server.verifyCode(EMAIL, server.mails[0].code);
  await (
    await joinSession(server.url, session.code)
  ).closeCode;

  const log = server.logLines.join();
  for (const secret of [EMAIL, token, session.operatorToken, 'camera-passphrase', document.name]) {
    expect(log).not.toContain(secret);
  }
  expect(log).not.toMatch(new RegExp(`[^\\d:](${server.mails[0].code}|${session.code})\\D`));
});
