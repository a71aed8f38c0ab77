import { openOutputShow, type OutputShow } from '../../../../test/open-output-show';

let show: OutputShow;

beforeEach(async () => {
  jest.useFakeTimers();
  show = await openOutputShow();
});
afterEach(() => jest.useRealTimers());

function reportStopped() {
  show.engine.emitEvent({ type: 'outputStatus', runId: show.getRunId(), status: 'stopped' });
}

describe('Go live', () => {
  it('says to add a stream if the show has none', async () => {
    await show.outputs.startEnabledOutputs();
    expect(show.getToast()).toMatch(/not streaming.*add a stream/);
  });

  it('says to start a stream if none is enabled', async () => {
    await show.addStream({ isEnabled: false });
    await show.outputs.startEnabledOutputs();
    expect(show.getToast()).toMatch(/not streaming.*start a stream/);
  });

  it('says nothing if it starts a stream', async () => {
    await show.addStream();
    await show.outputs.startEnabledOutputs();
    expect(show.getToast()).toBeUndefined();
  });

  it('says nothing if a stream is already running', async () => {
    await show.startUntilLive(await show.addStream({ isEnabled: false }));
    await show.outputs.startEnabledOutputs();
    expect(show.getToast()).toBeUndefined();
  });
});

describe('a recording', () => {
  it('is announced as saved only once the engine has closed its file', async () => {
    show.outputs.stopOutput(await show.startUntilLive(show.recorderId));
    expect(show.getToast()).toBeUndefined();
    reportStopped();
    expect(show.getToast()).toMatch(/^Recording saved/);
  });

  it('is not announced as saved if it stopped before its first frame', async () => {
    await show.outputs.startOutput(show.recorderId);
    show.outputs.stopOutput(show.recorderId);
    reportStopped();
    expect(show.getToast()).toBeUndefined();
  });

  it('is not announced as saved if closing its file fails', async () => {
    show.outputs.stopOutput(await show.startUntilLive(show.recorderId));
    show.reportFailure('writeFailed');
    expect(show.getToast()).toBeUndefined();
  });

  it('keeps the message about storage if that is what stopped it', async () => {
    await show.startUntilLive(show.recorderId);
    show.platform.fileSystem.disk.freeByteCount = 199e6;
    show.reportStats();
    await jest.advanceTimersByTimeAsync(0);
    reportStopped();
    expect(show.getToast()).toContain('Less than 200 MB');
  });
});
