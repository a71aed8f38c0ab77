import { describe, expect, it } from 'vitest';
import {
  buildCameraSettings,
  joinSession,
  openSocket,
  resumeSession,
  startSession,
} from '../../../test/socket-client.js';
import { startInstance, startTestServer } from '../../../test/test-server.js';
import { CLOSE_CODES, MAX_MESSAGE_BYTES } from '../protocol.js';

const SINGLE_EVENT_LIMIT = { maxCount: 1, windowSeconds: 600 };
const environment = { TRUSTED_PROXIES: '127.0.0.1' };
const firstClient = { headers: { 'X-Forwarded-For': '192.0.2.1' } };
const secondClient = { headers: { 'X-Forwarded-For': '192.0.2.2' } };

describe.each([
  ['per client', 'PerClient', firstClient],
  ['overall', 'Overall', secondClient],
])('%s', (_description, scope, nextClient) => {
  it('limits sessions', async () => {
    const rateLimits = { [`sessions${scope}`]: SINGLE_EVENT_LIMIT };
    const server = await startTestServer({ environment, rateLimits });
    await server.request('POST', '/sessions', firstClient);
    expect((await server.request('POST', '/sessions', nextClient)).status).toBe(429);
  });

  it('limits code renewals', async () => {
    const rateLimits = { [`codeRenewals${scope}`]: SINGLE_EVENT_LIMIT };
    const server = await startTestServer({ environment, rateLimits });
    const { operatorToken: token } = await startSession(server.url);
    const renewCode = (client: object) =>
      server.request('POST', '/sessions/current/code', { ...client, token });
    await renewCode(firstClient);
    expect((await renewCode(nextClient)).status).toBe(429);
  });

  it('refuses even the right code after too many wrong ones', async () => {
    const rateLimits = { [`wrongPairingCodes${scope}`]: SINGLE_EVENT_LIMIT };
    const server = await startTestServer({ environment, rateLimits });
    const { code } = await startSession(server.url);
    await (
      await joinSession(server.url, 'wrong', firstClient)
    ).closeCode;
    const phone = await joinSession(server.url, code, nextClient);
    expect(await phone.closeCode).toBe(CLOSE_CODES.rateLimited);
  });

  it('does not count right codes', async () => {
    const rateLimits = { [`wrongPairingCodes${scope}`]: SINGLE_EVENT_LIMIT };
    const session = await startSession((await startTestServer({ rateLimits })).url);
    await session.pairPhone();
    expect(await session.pairPhone()).toHaveProperty('token');
  });

  it('limits open sockets across instances', async () => {
    const options = { environment, socketLimits: { [`maxSockets${scope}`]: 1 } };
    const server = await startTestServer(options);
    await startSession(server.url, firstClient.headers);
    const client = await openSocket((await startInstance(server, options)).url, '', nextClient);
    expect(await client.closeCode).toBe(CLOSE_CODES.rateLimited);
  });
});

describe('messages', () => {
  it.each(['{', 'null', '{"type":"tally"}', '{"type":"join","name":"a\\u0000"}'])(
    'closes a socket that sends %s',
    async (text) => {
      const client = await openSocket((await startTestServer()).url);
      client.socket.send(text);
      expect(await client.closeCode).toBe(CLOSE_CODES.invalidMessage);
    },
  );

  it('closes a socket that joins without a code', async () => {
    const client = await openSocket((await startTestServer()).url);
    client.sendMessage({ type: 'join', name: 'Phone' });
    expect(await client.closeCode).toBe(CLOSE_CODES.invalidCode);
  });

  it('relays settings that fill a whole message', async () => {
    const session = await startSession((await startTestServer()).url);
    const settings = { ...buildCameraSettings(), showName: '"🎥'.repeat(630) };
    const { events } = await session.pairPhone({ settings });
    expect(events).toContainEqual(expect.objectContaining({ settings }));
  });

  it('closes a socket that sends an oversized message', async () => {
    const client = await openSocket((await startTestServer()).url);
    client.socket.send('a'.repeat(MAX_MESSAGE_BYTES + 1));
    expect(await client.closeCode).toBe(1009);
  });

  it('closes a phone that sends too many messages', async () => {
    const phone = await (await startSession((await startTestServer()).url)).pairPhone();
    for (let messageIndex = 0; messageIndex < 200; messageIndex++) {
      phone.sendMessage({ type: 'status', status: { batteryPercent: 1, linkQuality: 'good' } });
    }
    expect(await phone.closeCode).toBe(CLOSE_CODES.rateLimited);
  });
});

describe('timeouts', () => {
  it('closes a socket that sends no first message', async () => {
    const server = await startTestServer({ socketLimits: { handshakeTimeoutMs: 50 } });
    expect(await (await openSocket(server.url)).closeCode).toBe(CLOSE_CODES.timeout);
  });

  it('sends heartbeats', async () => {
    const server = await startTestServer({ socketLimits: { heartbeatIntervalMs: 50 } });
    const { operator } = await startSession(server.url);
    expect(await operator.waitForEvent('heartbeat')).toEqual({ type: 'heartbeat' });
  });

  it('reports a phone that stops answering pings as lost', async () => {
    const server = await startTestServer();
    const session = await startSession(server.url);
    const { cameraId, token } = await session.pairPhone();
    const socketLimits = { heartbeatIntervalMs: 50, pongTimeoutMs: 200 };
    const { url } = await startInstance(server, { socketLimits });
    await resumeSession(url, token, { autoPong: false });
    expect(await session.operator.waitForEvent('lost')).toEqual({ type: 'lost', cameraId });
  });
});
