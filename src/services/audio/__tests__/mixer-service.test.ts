import { createMixedShow } from '../../../../test/audio-factories';
import { createShow } from '../../../../test/factories';
import { openTestShow } from '../../../../test/test-runtime';
import { createRtmpOutput } from '../../../domain/output/output-schema';
import type { OutputStatus } from '../../../domain/output/output-status';
import { createId } from '../../../utils/create-id';

jest.useFakeTimers();

const LIVE: OutputStatus = { state: 'live', runId: 'run', startedAtMs: 0 };

async function openShowWithStream() {
  const stream = createRtmpOutput('Stream');
  const runtime = await openTestShow(createShow([], { outputs: [stream] }));
  return {
    ...runtime,
    setStatus: (status: OutputStatus) =>
      runtime.stores.outputs.setState({ statuses: { [stream.id]: status } }),
    /** Reports `peak` on the master, and lets `durationMs` pass. */
    playMaster(peak: number, durationMs: number) {
      const master = { left: 0, right: peak };
      runtime.platform.engine.emitEvent({ type: 'audioLevels', channels: [], master });
      jest.advanceTimersByTime(durationMs);
    },
    isWarningShown: () => runtime.stores.audio.getState().isOutputSilent,
  };
}

it('changes nothing in a locked show', async () => {
  const { platform, services } = await openTestShow({ ...createMixedShow({}), locked: true });
  const commandCount = platform.engine.commands.length;
  services.mixer.updateChannel(1, { muted: true });
  services.mixer.setChannelInput(1, null);
  services.mixer.setMasterFader(null);
  services.mixer.toggleSolo(1);
  services.mixer.setSpeakerOn(true);
  services.mixer.resetLoudness();
  expect(platform.engine.commands).toHaveLength(commandCount);
});

it('refuses a fifth group', async () => {
  const { mixer } = (await openTestShow(createShow())).services;
  const addGroup = () => mixer.saveGroup({ id: createId(), name: 'Band', channelIndices: [] });
  [1, 2, 3, 4].forEach(addGroup);
  expect(addGroup).toThrow('A show holds up to 4 groups');
});

it('restarts the loudness when a stream starts, but not when it reconnects', async () => {
  const { platform, setStatus } = await openShowWithStream();
  setStatus(LIVE);
  setStatus({ state: 'reconnecting', startedAtMs: 0, message: 'Dropped', retryAtMs: null });
  setStatus(LIVE);
  expect(platform.engine.getCommands('resetLoudness')).toHaveLength(1);
});

describe('the silence warning', () => {
  it('appears after ten silent seconds on a live output', async () => {
    const { setStatus, playMaster, isWarningShown } = await openShowWithStream();
    setStatus(LIVE);
    playMaster(0, 9999);
    expect(isWarningShown()).toBe(false);
    playMaster(0, 1);
    expect(isWarningShown()).toBe(true);
  });

  it('does not appear while no output is live', async () => {
    const { playMaster, isWarningShown } = await openShowWithStream();
    playMaster(0, 20_000);
    expect(isWarningShown()).toBe(false);
  });

  it('does not appear during a fade to black', async () => {
    const { stores, setStatus, playMaster, isWarningShown } = await openShowWithStream();
    setStatus(LIVE);
    stores.switcher.setState({ isFadedToBlack: true });
    playMaster(0, 20_000);
    expect(isWarningShown()).toBe(false);
  });

  it('clears with the first sound', async () => {
    const { setStatus, playMaster, isWarningShown } = await openShowWithStream();
    setStatus(LIVE);
    playMaster(0, 10_000);
    playMaster(0.01, 0);
    expect(isWarningShown()).toBe(false);
  });

  it('clears when the output stops', async () => {
    const { setStatus, playMaster, isWarningShown } = await openShowWithStream();
    setStatus(LIVE);
    playMaster(0, 10_000);
    setStatus({ state: 'idle' });
    expect(isWarningShown()).toBe(false);
  });
});
