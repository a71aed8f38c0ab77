import { createShow } from '../../../../test/factories';
import {
  CAMERA_SETTINGS,
  flushPromises,
  startAcceptedPhone,
  startWaitingPhone,
} from '../../../../test/phone-factories';
import { startTestRuntime } from '../../../../test/test-runtime';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

type Phone = Awaited<ReturnType<typeof startAcceptedPhone>>;

function reportRun({ platform: { engine } }: Phone, status: 'live' | 'failed') {
  const { runId } = engine.getLastCommand('startOutput')!;
  engine.emitEvent({ type: 'outputStatus', runId, status, errorCode: 'timeout' });
}

async function restartPhone(phone: Phone) {
  await flushPromises();
  const runtime = await startTestRuntime(phone.platform);
  await flushPromises();
  return runtime.stores.cameraMode.getState();
}

describe('the session', () => {
  it('reports a declined phone', async () => {
    const phone = await startWaitingPhone();
    phone.getSocket().drop(4403);
    expect(phone.getState()).toMatchObject({ pairingStep: null, failure: 'declined' });
  });

  it('resumes with its token after a drop', async () => {
    const phone = await startAcceptedPhone();
    phone.getSocket().drop();
    jest.advanceTimersByTime(5000);
    phone.getSocket().open();
    expect(phone.getSocket().messages).toEqual([{ type: 'resume', token: 'phone-token' }]);
  });

  it('resumes after a restart', async () => {
    const phone = await startAcceptedPhone();
    expect((await restartPhone(phone)).settings).toEqual(CAMERA_SETTINGS);
  });

  it('is forgotten after leaving', async () => {
    const phone = await startAcceptedPhone();
    phone.services.cameraMode.leaveSession();
    expect(phone.getSocket().messages.at(-1)).toEqual({ type: 'leave' });
    expect((await restartPhone(phone)).settings).toBeNull();
  });

  it('has no tally while the switcher is disconnected', async () => {
    const phone = await startAcceptedPhone();
    phone.getSocket().receive({ type: 'lost' });
    expect(phone.getState().isTallyOnline).toBe(false);
  });

  it('reports battery and link quality', async () => {
    const phone = await startAcceptedPhone();
    reportRun(phone, 'live');
    expect(phone.getSocket().messages.at(-1)).toEqual({
      type: 'status',
      status: { batteryPercent: 64, linkQuality: 'good' },
    });
  });

  it('ends when a show opens on the same device', async () => {
    const phone = await startWaitingPhone();
    phone.services.show.openShow(createShow());
    expect(phone.getSocket().isClosed).toBe(true);
  });
});

describe('the video', () => {
  it('goes to the switcher with the passphrase', async () => {
    const { platform } = await startAcceptedPhone();
    expect(platform.engine.getCommands('startOutput')).toMatchObject([
      { destination: { url: 'srt://127.0.0.1:20000', passphrase: 'camera-passphrase' } },
    ]);
  });

  it('never goes to a public address', async () => {
    const phone = await startWaitingPhone();
    phone.receiveSettings({
      ...CAMERA_SETTINGS,
      srt: { ...CAMERA_SETTINGS.srt, host: '203.0.113.5' },
    });
    phone.setCameraStatus('live');
    expect(phone.platform.engine.getCommands('startOutput')).toEqual([]);
    expect(phone.getState().failure).toBe('publicAddress');
  });

  it('has no watermark on a Free phone', async () => {
    const phone = await startAcceptedPhone();
    phone.stores.account.setState({ entitlement: 'free' });
    expect(phone.platform.engine.getLastCommand('setScene')?.scene.hasWatermark).toBe(false);
  });

  it('continues when only the server drops', async () => {
    const phone = await startAcceptedPhone();
    phone.getSocket().drop();
    expect(phone.platform.engine.getCommands('stopOutput')).toEqual([]);
  });

  it('continues when the camera is renamed', async () => {
    const phone = await startAcceptedPhone();
    phone.receiveSettings({ ...CAMERA_SETTINGS, cameraName: 'Wide' });
    expect(phone.platform.engine.getCommands('stopOutput')).toEqual([]);
  });

  it('continues when the camera repeats its status with another picture size', async () => {
    const phone = await startAcceptedPhone();
    phone.setCameraStatus('live');
    expect(phone.platform.engine.getCommands('stopOutput')).toEqual([]);
  });

  it('stops when the camera delivers no pictures', async () => {
    const phone = await startAcceptedPhone();
    phone.setCameraStatus('lost');
    expect(phone.platform.engine.getCommands('stopOutput')).toHaveLength(1);
  });

  it('stops when the operator removes the phone', async () => {
    const phone = await startAcceptedPhone();
    phone.getSocket().drop(4403);
    expect(phone.platform.engine.getCommands('stopOutput')).toHaveLength(1);
    expect(phone.getState().failure).toBe('removed');
  });

  it('reports the switcher as unreachable after 5 s', async () => {
    const phone = await startAcceptedPhone();
    jest.advanceTimersByTime(4999);
    expect(phone.getState().linkQuality).toBe('connecting');
    jest.advanceTimersByTime(1);
    expect(phone.getState().linkQuality).toBe('unreachable');
  });

  it('is tried again every 5 s', async () => {
    const phone = await startAcceptedPhone();
    for (const expectedRunCount of [2, 3]) {
      reportRun(phone, 'failed');
      jest.advanceTimersByTime(5000);
      expect(phone.platform.engine.getCommands('startOutput')).toHaveLength(expectedRunCount);
    }
  });

  it('is silent while muted', async () => {
    const phone = await startAcceptedPhone();
    phone.stores.cameraMode.setState({ isMuted: true });
    expect(phone.platform.engine.getLastCommand('setAudioMix')?.mix.channels).toMatchObject([
      { fromGain: 0, toGain: 0 },
    ]);
  });

  it('gives the engine back to a show that was open before', async () => {
    const { platform, services } = await startTestRuntime();
    const document = createShow();
    services.show.openShow(document);
    const expectedCommand = platform.engine.getLastCommand('setScene');
    await services.show.closeShow();
    await services.cameraMode.joinSession({ code: '482137', serverUrl: platform.apiUrl });
    platform.sockets[0].receive({ type: 'accept', token: 'token', settings: CAMERA_SETTINGS });
    services.cameraMode.leaveSession();

    services.show.openShow(document);

    expect(platform.engine.getLastCommand('setScene')).toEqual(expectedCommand);
  });
});
