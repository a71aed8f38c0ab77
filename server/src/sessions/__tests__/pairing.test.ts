import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildCameraSettings,
  joinSession,
  resumeSession,
  startSession,
} from '../../../test/socket-client.js';
import { startInstance, startTestServer, type TestServer } from '../../../test/test-server.js';
import { CLOSE_CODES } from '../protocol.js';

let server: TestServer;
let session: Awaited<ReturnType<typeof startSession>>;

beforeEach(async () => {
  server = await startTestServer();
  session = await startSession(server.url);
});

async function getResumeCloseCode(token: string) {
  return (await resumeSession(server.url, token)).closeCode;
}

function renewCode(token: string) {
  return server.request('POST', '/sessions/current/code', { token });
}

describe('codes', () => {
  it('issues a 6-digit code for 10 minutes', async () => {
    const { body } = await server.request('POST', '/sessions');
    expect(body.code).toMatch(/^\d{6}$/);
    expect((Date.parse(body.expiresAt) - Date.now()) / 60_000).toBeCloseTo(10, 0);
  });

  it('T1: accepts a code typed as two groups', async () => {
    const phone = await joinSession(server.url, session.code.replace(/^.../, '$& '));
    expect(await phone.waitForEvent('pending')).toHaveProperty('cameraId');
  });

  it('refuses an expired code', async () => {
    await server.ageColumn('pairing_codes', 'expires_at', '10 minutes');
    const phone = await joinSession(server.url, session.code);
    expect(await phone.closeCode).toBe(CLOSE_CODES.invalidCode);
  });

  it('leads a renewed code to the same session', async () => {
    await joinSession(server.url, (await renewCode(session.operatorToken)).body.code);
    expect(await session.operator.waitForEvent('join')).toHaveProperty('camera');
  });

  it("does not renew the code for a phone's token", async () => {
    expect((await renewCode((await session.pairPhone()).token)).status).toBe(401);
  });
});

describe('acceptance', () => {
  it('shows the operator a new phone as not accepted', async () => {
    await joinSession(server.url, session.code);
    expect(await session.operator.waitForEvent('join')).toMatchObject({
      camera: { name: 'Phone', isAccepted: false, isConnected: true },
    });
  });

  it('gives a phone no token, settings or tally before acceptance', async () => {
    const phone = await joinSession(server.url, session.code);
    const { cameraId } = await phone.waitForEvent('pending');
    session.operator.sendMessage({ type: 'tally', cameraId, state: 'program' });
    session.operator.sendMessage({ type: 'remove', cameraId });
    await phone.closeCode;
    const types = phone.events.map(({ type }) => type).filter((type) => type !== 'heartbeat');
    expect(types).toEqual(['pending', 'join']);
  });

  it('confirms an acceptance to the operator', async () => {
    const { cameraId } = await session.pairPhone();
    expect(await session.operator.waitForEvent('accept')).toMatchObject({
      camera: { cameraId, isAccepted: true },
    });
  });

  it('sends changed settings to an accepted phone', async () => {
    const { cameraId, waitForEvent } = await session.pairPhone();
    const settings = buildCameraSettings('another-passphrase');
    session.operator.sendMessage({ type: 'accept', cameraId, settings });
    expect(await waitForEvent('accept')).toMatchObject({ settings });
  });

  it("never shows a phone another camera's passphrase", async () => {
    const firstPhone = await session.pairPhone();
    const otherPhone = await session.pairPhone({ settings: buildCameraSettings('other-secret') });
    const resumedPhone = await resumeSession(server.url, firstPhone.token);
    await resumedPhone.waitForEvent('join');
    await firstPhone.closeCode;

    const received = JSON.stringify([firstPhone.events, resumedPhone.events]);
    expect(received).not.toContain('other-secret');
    expect(received).not.toContain(otherPhone.cameraId);
  });

  it('refuses a fifth phone', async () => {
    for (let phoneIndex = 0; phoneIndex < 4; phoneIndex++) {
      await session.pairPhone();
    }
    const phone = await joinSession(server.url, session.code);
    expect(await phone.closeCode).toBe(CLOSE_CODES.sessionFull);
  });

  it('admits 4 of 8 phones that join two instances at once', async () => {
    const urls = [server.url, (await startInstance(server)).url];
    const outcomes = await Promise.allSettled(
      Array.from({ length: 8 }, async (_, index) =>
        (await joinSession(urls[index % 2], session.code)).waitForEvent('pending'),
      ),
    );
    expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(4);
  });
});

describe('passphrases', () => {
  it('stores none in plain text', async () => {
    await session.pairPhone({ settings: buildCameraSettings('secret-passphrase') });
    const rows = await server.runQuery('select * from participants');
    expect(JSON.stringify(rows)).not.toContain('secret-passphrase');
  });

  it('gives a resuming phone its passphrase on another instance', async () => {
    const { token } = await session.pairPhone();
    const phone = await resumeSession((await startInstance(server)).url, token);
    expect(await phone.waitForEvent('accept')).toMatchObject({ settings: buildCameraSettings() });
  });

  it('sends a phone nothing for repeated settings', async () => {
    const { cameraId, events, waitForEvent } = await session.pairPhone();
    session.operator.sendMessage({ type: 'accept', cameraId, settings: buildCameraSettings() });
    session.operator.sendMessage({ type: 'tally', cameraId, state: 'program' });
    await waitForEvent('tally');
    expect(events.filter(({ type }) => type === 'accept')).toHaveLength(1);
  });

  it("recovers from a change of ENCRYPTION_KEY with the operator's next accept", async () => {
    const { cameraId, token } = await session.pairPhone();
    const environment = { ENCRYPTION_KEY: 'ab'.repeat(32) };
    const { url } = await startInstance(server, { environment });
    const phone = await resumeSession(url, token);
    await phone.waitForEvent('pending');

    const settings = buildCameraSettings();
    const operator = await resumeSession(url, session.operatorToken);
    operator.sendMessage({ type: 'accept', cameraId, settings });

    expect(await phone.waitForEvent('accept')).toMatchObject({ settings });
  });
});

describe('leaving', () => {
  it('forgets a pending phone that disconnects', async () => {
    const phone = await joinSession(server.url, session.code);
    const { cameraId } = await phone.waitForEvent('pending');
    phone.socket.terminate();
    expect(await session.operator.waitForEvent('leave')).toEqual({ type: 'leave', cameraId });
  });

  it('revokes the token of a phone that leaves and closes at once', async () => {
    const phone = await session.pairPhone();
    phone.sendMessage({ type: 'leave' });
    phone.socket.close();
    await session.operator.waitForEvent('leave');
    expect(await getResumeCloseCode(phone.token)).toBe(CLOSE_CODES.invalidToken);
  });

  it('closes a removed phone and revokes its token', async () => {
    const { cameraId, closeCode, token } = await session.pairPhone();
    session.operator.sendMessage({ type: 'remove', cameraId });
    expect(await closeCode).toBe(CLOSE_CODES.removed);
    expect(await getResumeCloseCode(token)).toBe(CLOSE_CODES.invalidToken);
  });

  it('closes every socket when the session ends', async () => {
    const phone = await session.pairPhone();
    await server.request('DELETE', '/sessions/current', { token: session.operatorToken });
    expect(await phone.closeCode).toBe(CLOSE_CODES.sessionEnded);
    expect(await session.operator.closeCode).toBe(CLOSE_CODES.sessionEnded);
  });

  it("does not end the session for a phone's token", async () => {
    const { token } = await session.pairPhone();
    expect((await server.request('DELETE', '/sessions/current', { token })).status).toBe(401);
  });
});
