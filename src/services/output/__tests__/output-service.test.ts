import { createShow } from '../../../../test/factories';
import { openOutputShow, type OutputShow } from '../../../../test/open-output-show';
import { startTestRuntime } from '../../../../test/test-runtime';
import { BLACK_SOURCE_ID } from '../../../domain/document/fields';
import { createHdmiOutput, createRecordOutput } from '../../../domain/output/output-schema';
import { removeSource } from '../../../domain/source/source-edits';
import { hasActiveOutput } from '../../../stores/output-store';

let show: OutputShow;

beforeEach(async () => {
  jest.useFakeTimers();
  show = await openOutputShow();
});
afterEach(() => jest.useRealTimers());

function lockShow() {
  show.stores.document.getState().forceEdit((draft) => (draft.locked = true));
}

describe('Start and Stop', () => {
  it('makes one run for two presses of Start', async () => {
    const streamId = await show.addStream();
    await Promise.all([show.outputs.startOutput(streamId), show.outputs.startOutput(streamId)]);
    expect(show.getRunCount()).toBe(1);
  });

  it('makes no run if Stop comes while the key is being read', async () => {
    const streamId = await show.addStream();
    const start = show.outputs.startOutput(streamId);
    show.outputs.stopOutput(streamId);
    await start;
    expect(show.getRunCount()).toBe(0);
  });

  it('ignores a late event of a stopped run', async () => {
    const streamId = await show.addStream();
    await show.outputs.startOutput(streamId);
    show.outputs.stopOutput(streamId);
    show.reportLive();
    expect(show.getStatus(streamId)).toEqual({ state: 'idle' });
  });

  it('refuses to stop while the show is locked', async () => {
    await show.startUntilLive(show.recorderId);
    lockShow();
    show.outputs.stopOutput(show.recorderId);
    show.outputs.stopAllOutputs();
    expect(show.getStatus(show.recorderId).state).toBe('live');
  });

  it('saves no stream into a show that opens while its key is being stored', async () => {
    const otherShow = createShow();
    const save = show.addStream();
    show.stores.document.setState({ document: otherShow });
    await save;
    expect(show.getDocument().outputs).toEqual(otherShow.outputs);
  });

  it('refuses a 17th output', () => {
    for (let outputCount = 1; outputCount < 16; outputCount += 1) {
      show.outputs.saveOutput(createRecordOutput('Recording'));
    }
    expect(() => show.outputs.saveOutput(createRecordOutput('Recording'))).toThrow('up to 16');
  });
});

describe('Go live', () => {
  it('starts only the enabled outputs', async () => {
    const streamId = await show.addStream();
    show.outputs.setOutputEnabled(show.recorderId, false);
    await show.outputs.startEnabledOutputs();
    expect([streamId, show.recorderId].map((id) => show.getStatus(id).state)).toEqual([
      'starting',
      'idle',
    ]);
  });

  it('names each output that could not start, with its cause', async () => {
    await show.addStream({ name: 'First' }, '');
    await show.addStream({ name: 'Second', url: '' });
    await show.outputs.startEnabledOutputs();
    expect(show.getToast()).toBe(
      '“First” didn’t start. Add the stream key first.\n' +
        '“Second” didn’t start. The server address must begin with rtmp:// or rtmps://.',
    );
  });

  it('starts the recorder but no stream while offline', async () => {
    await show.addStream();
    show.platform.network.setOnline(false);
    await show.outputs.startEnabledOutputs();
    expect(show.engine.getCommands('startOutput')).toMatchObject([
      { destination: { kind: 'file' } },
    ]);
  });

  it('stops giving offline as the cause once the network returns', async () => {
    const streamId = await show.addStream();
    show.platform.network.setOnline(false);
    await show.outputs.startEnabledOutputs();
    show.platform.network.setOnline(true);
    expect(show.getStatus(streamId)).toEqual({
      state: 'idle',
      validationMessage: 'It didn’t start earlier. You can start it now.',
    });
  });

  it('skips an output that is removed while an earlier one starts', async () => {
    const secondRecorder = createRecordOutput('Second');
    show.outputs.saveOutput(secondRecorder);
    const start = show.outputs.startEnabledOutputs();
    await Promise.all([show.outputs.removeOutput(secondRecorder.id), start]);
    expect(show.getRunCount()).toBe(1);
  });

  it('uses a matrix source that is chosen while an earlier output starts', async () => {
    const streamId = await show.addStream({ matrixSource: 'preview' });
    const start = show.outputs.startEnabledOutputs();
    show.outputs.setMatrixSource(streamId, 'program');
    await start;
    expect(show.engine.getLastCommand('startOutput')?.feed).toBe('program');
  });

  it('starts nothing more after "Stop all"', async () => {
    await show.addStream();
    const start = show.outputs.startEnabledOutputs();
    show.outputs.stopAllOutputs();
    await start;
    expect(show.getRunCount()).toBe(0);
  });
});

describe('the matrix', () => {
  it('changes the feed of a running output', async () => {
    show.outputs.setMatrixSource(await show.startUntilLive(show.recorderId), 'cleanProgram');
    expect(show.engine.getCommands('setOutputFeed')).toEqual([
      { type: 'setOutputFeed', runId: show.getRunId(), feed: 'cleanProgram' },
    ]);
  });

  it('sends black when the source of a running output is removed', async () => {
    const sourceId = show.getDocument().sources[0].id;
    await show.startUntilLive(await show.addStream({ matrixSource: sourceId }));
    show.stores.document.getState().editDocument((draft) => removeSource(draft, sourceId));
    expect(show.engine.getLastCommand('setOutputFeed')?.feed).toBe(BLACK_SOURCE_ID);
  });
});

describe('a phone with both encoders in use', () => {
  beforeEach(async () => {
    show.stores.account.setState({ deviceClass: 'phone' });
    await show.startUntilLive(show.recorderId);
    await show.startUntilLive(await show.addStream());
  });

  it('starts a stream that shares an encoder', async () => {
    expect(show.getStatus(await show.startUntilLive(await show.addStream())).state).toBe('live');
  });

  it('refuses a third encoder and names the limit', async () => {
    const streamId = await show.addStream({ matrixSource: 'preview' });
    await show.outputs.startOutput(streamId);
    expect(show.getStatus(streamId)).toEqual({
      state: 'idle',
      validationMessage: expect.stringContaining('2'),
    });
  });

  it('refuses a matrix change that needs a third encoder', async () => {
    const streamId = await show.startUntilLive(await show.addStream());
    expect(() => show.outputs.setMatrixSource(streamId, 'preview')).toThrow('2');
  });
});

describe('HDMI', () => {
  const output = createHdmiOutput('HDMI');

  beforeEach(async () => {
    show.platform.externalDisplay.setAttached(true);
    show.outputs.saveOutput(output);
    await show.outputs.startOutput(output.id);
  });

  it('shows its matrix source as an output feed', () => {
    show.outputs.setMatrixSource(output.id, 'preview');
    expect(show.platform.externalDisplay.getFeed()).toBe('output:preview');
  });

  it('waits for an unplugged display without a timeout', async () => {
    show.platform.externalDisplay.setAttached(false);
    await jest.advanceTimersByTimeAsync(3_600_000);
    show.platform.externalDisplay.setAttached(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(show.getStatus(output.id).state).toBe('live');
  });

  it('clears the display when the show closes', async () => {
    await show.services.show.closeShow();
    expect(show.platform.externalDisplay.getFeed()).toBeNull();
  });
});

describe('after a restart', () => {
  async function restartApp() {
    await jest.advanceTimersByTimeAsync(1000);
    const runtime = await startTestRuntime(show.platform);
    await jest.advanceTimersByTimeAsync(0);
    return runtime;
  }

  it('offers what was running, and starts nothing by itself', async () => {
    await show.startUntilLive(show.recorderId);
    const state = (await restartApp()).stores.outputs.getState();
    expect(state.interruptedShow).toEqual({
      documentId: show.getDocument().id,
      outputIds: [show.recorderId],
    });
    expect(hasActiveOutput(state)).toBe(false);
  });

  it('offers nothing if the show was closed', async () => {
    await show.startUntilLive(show.recorderId);
    await show.services.show.closeShow();
    expect((await restartApp()).stores.outputs.getState().interruptedShow).toBeNull();
  });

  it('does not repeat a dismissed offer', async () => {
    await show.startUntilLive(show.recorderId);
    (await restartApp()).stores.outputs.setState({ interruptedShow: null });
    expect((await restartApp()).stores.outputs.getState().interruptedShow).toBeNull();
  });

  it('resumes a show that was locked', async () => {
    lockShow();
    await show.outputs.resumeOutputs([show.recorderId]);
    expect(show.getRunCount()).toBe(1);
  });
});
