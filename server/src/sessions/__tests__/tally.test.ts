import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { spawnDevServer } from '../../../test/dev-server-process.js';
import { buildCameraSettings, resumeSession, startSession } from '../../../test/socket-client.js';
import { startInstance, startTestServer, type TestServer } from '../../../test/test-server.js';
import { CLOSE_CODES } from '../protocol.js';

let server: TestServer;
let session: Awaited<ReturnType<typeof startSession>>;

beforeEach(async () => {
  server = await startTestServer();
  session = await startSession(server.url);
});

function sendTally({ cameraId }: { cameraId: string }, state: string, operator = session.operator) {
  operator.sendMessage({ type: 'tally', cameraId, state });
}

describe('relay', () => {
  it('sends each phone its own tally', async () => {
    const [firstPhone, secondPhone] = [await session.pairPhone(), await session.pairPhone()];
    sendTally(firstPhone, 'program');
    sendTally(secondPhone, 'preview');
    expect((await firstPhone.waitForEvent('tally')).state).toBe('program');
    expect((await secondPhone.waitForEvent('tally')).state).toBe('preview');
  });

  it('keeps the order of 200 changes across two instances', async () => {
    const phone = await session.pairPhone({ url: (await startInstance(server)).url });
    const states = Array.from({ length: 200 }, (_, i) => ['program', 'preview', 'idle'][i % 3]);
    states.forEach((state) => sendTally(phone, state));
    for (const state of states) {
      expect((await phone.waitForEvent('tally')).state).toBe(state);
    }
  });

  it("relays a phone's status to the operator", async () => {
    const { cameraId, sendMessage } = await session.pairPhone();
    const status = { batteryPercent: 64, linkQuality: 'good' };
    sendMessage({ type: 'status', status });
    expect(await session.operator.waitForEvent('status')).toMatchObject({ cameraId, status });
  });
});

describe('authorization', () => {
  it.each([
    { type: 'tally', state: 'program' },
    { type: 'accept', settings: buildCameraSettings() },
    { type: 'remove' },
  ])('closes a phone that sends $type, with no effect', async (message) => {
    const [sender, target] = [await session.pairPhone(), await session.pairPhone()];
    sender.sendMessage({ ...message, cameraId: target.cameraId });
    expect(await sender.closeCode).toBe(CLOSE_CODES.invalidMessage);
    sendTally(target, 'preview');
    expect((await target.waitForEvent('tally')).state).toBe('preview');
  });

  it("ignores an operator's messages for another session's camera", async () => {
    const phone = await session.pairPhone();
    const otherSession = await startSession(server.url);
    sendTally(phone, 'program', otherSession.operator);
    otherSession.operator.sendMessage({ type: 'remove', cameraId: phone.cameraId });
    // Messages run in order, so this acceptance shows that the two above have run.
    await otherSession.pairPhone();
    sendTally(phone, 'preview');
    expect((await phone.waitForEvent('tally')).state).toBe('preview');
  });
});

describe('reconnection', () => {
  it('reports a dropped phone as lost, then as joined', async () => {
    const { cameraId, socket, token } = await session.pairPhone();
    socket.terminate();
    expect(await session.operator.waitForEvent('lost')).toEqual({ type: 'lost', cameraId });
    await resumeSession(server.url, token);
    expect(await session.operator.waitForEvent('join')).toMatchObject({
      camera: { cameraId, isAccepted: true },
    });
  });

  it('gives a returning phone the tally that it missed, after the code has expired', async () => {
    const phone = await session.pairPhone();
    phone.socket.terminate();
    sendTally(phone, 'program');
    await session.pairPhone();
    await server.ageColumn('pairing_codes', 'expires_at', '10 minutes');
    const resumedPhone = await resumeSession(server.url, phone.token);
    expect((await resumedPhone.waitForEvent('tally')).state).toBe('program');
  });

  it('tells a phone when the operator drops and returns', async () => {
    const phone = await session.pairPhone();
    session.operator.socket.terminate();
    expect(await phone.waitForEvent('lost')).toEqual({ type: 'lost' });
    await resumeSession(server.url, session.operatorToken);
    expect(await phone.waitForEvent('join')).toEqual({ type: 'join' });
  });

  it('lists the cameras for a returning operator', async () => {
    const { cameraId } = await session.pairPhone();
    const operator = await resumeSession(server.url, session.operatorToken);
    expect((await operator.waitForEvent('ready')).cameras).toEqual([
      { cameraId, name: 'Phone', isAccepted: true, isConnected: true, tally: 'idle' },
    ]);
  });

  it('replaces a stale socket without reporting the phone as lost', async () => {
    const phone = await session.pairPhone();
    const resumedPhone = await resumeSession((await startInstance(server)).url, phone.token);
    expect(await phone.closeCode).toBe(CLOSE_CODES.replaced);
    await expect.poll(() => server.runQuery('select * from connection_leases')).toHaveLength(2);
    resumedPhone.sendMessage({ type: 'leave' });
    await session.operator.waitForEvent('leave');
    expect(session.operator.events.filter(({ type }) => type === 'lost')).toEqual([]);
  });

  it('keeps tally and tokens through a restart of the server', async () => {
    const phone = await session.pairPhone();
    sendTally(phone, 'program');
    await phone.waitForEvent('tally');
    await server.close();

    const { url } = await startInstance(server);
    const resumedPhone = await resumeSession(url, phone.token);
    expect((await resumedPhone.waitForEvent('tally')).state).toBe('program');
    sendTally(phone, 'idle', await resumeSession(url, session.operatorToken));
    expect((await resumedPhone.waitForEvent('tally')).state).toBe('idle');
  });

  it('reports the phones of a crashed instance as lost', async () => {
    const otherInstance = await spawnDevServer({ DATABASE_URL: server.databaseUrl });
    onTestFinished(async () => void (await otherInstance.stop()));
    const { cameraId } = await session.pairPhone({ url: otherInstance.url });
    await otherInstance.stop('SIGKILL');
    await server.ageColumn('connection_leases', 'expires_at', '30 seconds');
    expect(await session.operator.waitForEvent('lost')).toEqual({ type: 'lost', cameraId });
  });
});
