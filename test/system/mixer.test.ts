import { convertDbToGain, convertGainToDb } from '../../src/domain/audio/decibels';
import type { AudioLevels } from '../../src/domain/engine/audio-protocol';
import { getChannelPeak } from '../../src/stores/level-store';
import { createId } from '../../src/utils/create-id';
import { getUsbRef } from '../audio-factories';
import { USB_INTERFACE } from '../fakes/fake-audio-devices';
import { waitUntil } from '../wait-until';
import { addCleanup } from './support/cleanup';
import { openSystemShow } from './support/system-show';

const TONE_DB = -30;
const SAMPLE_RATE = 48_000;
const BLOCK_DURATION_MS = 10;
const TOLERANCE_DB = 0.1;
/** A level that only passes by during a ramp does not count. */
const STEADY_REPORT_COUNT = 5;

/** Whole periods of 1 kHz on every channel, so that blocks join without a step. */
const TONE_BLOCK = Float32Array.from(
  { length: ((SAMPLE_RATE * BLOCK_DURATION_MS) / 1000) * USB_INTERFACE.channelCount },
  (_, index) => {
    const seconds = Math.floor(index / USB_INTERFACE.channelCount) / SAMPLE_RATE;
    return convertDbToGain(TONE_DB) * Math.sin(2 * Math.PI * 1000 * seconds);
  },
);

/** Opens a show with the USB interface's first `inputCount` inputs on as many channels. */
async function openShowWithTones(inputCount: number) {
  const show = await openSystemShow();
  const { audioDevices } = show.platform;
  const { mixer } = show.services;
  audioDevices.plugUsb();
  for (let offset = 0; offset < USB_INTERFACE.channelCount; offset += 1) {
    mixer.setChannelInput(offset + 1, offset < inputCount ? getUsbRef(offset) : null);
  }

  const startTimeMs = performance.now();
  let pushedMs = 0;
  const timer = setInterval(() => {
    for (; pushedMs < performance.now() - startTimeMs; pushedMs += BLOCK_DURATION_MS) {
      if (audioDevices.state.capturedDeviceId === USB_INTERFACE.id) {
        show.host.pushAudio(USB_INTERFACE.id, {
          samples: TONE_BLOCK,
          channelCount: USB_INTERFACE.channelCount,
          sampleRate: SAMPLE_RATE,
          timestampUs: pushedMs * 1000,
        });
      }
    }
  }, BLOCK_DURATION_MS / 2);
  addCleanup(() => clearInterval(timer));

  /** Waits until the selected peaks stay at `expectedDb` relative to the tone. */
  async function expectLevels(
    selectPeaks: (levels: AudioLevels) => number[],
    expectedDb: number[],
  ) {
    const reports: number[][] = [];
    const unsubscribe = show.stores.levels.subscribe((levels) =>
      reports.push(selectPeaks(levels).map((peak) => convertGainToDb(peak) - TONE_DB)),
    );
    const isExpected = (levelsDb: number[]) =>
      levelsDb.every(
        (levelDb, index) =>
          levelDb === expectedDb[index] || Math.abs(levelDb - expectedDb[index]) <= TOLERANCE_DB,
      );
    await waitUntil(
      () => reports.slice(-STEADY_REPORT_COUNT).filter(isExpected).length === STEADY_REPORT_COUNT,
    )
      .catch(() => {
        throw new Error(
          `Expected ${expectedDb.join(', ')} dB, received ${reports.at(-1)?.join(', ')}`,
        );
      })
      .finally(unsubscribe);
  }

  return {
    ...show,
    mixer,
    expectChannels: (expectedDb: number[]) =>
      expectLevels(
        (levels) => expectedDb.map((_, offset) => getChannelPeak(levels, offset + 1)),
        expectedDb,
      ),
    expectMaster: (leftDb: number, rightDb: number) =>
      expectLevels(({ master }) => [master.left, master.right], [leftDb, rightDb]),
  };
}

it('check 11: lowering a group by 6 dB lowers its three meters by 6 dB', async () => {
  const { mixer, expectChannels } = await openShowWithTones(4);
  const id = createId();
  mixer.saveGroup({ id, name: 'Speech', channelIndices: [1, 2, 3] });
  await expectChannels([0, 0, 0, 0]);

  mixer.setGroupFader(id, -6);

  await expectChannels([-6, -6, -6, 0]);
});

it('pans with -3 dB in the centre and 0 dB at a side', async () => {
  const { mixer, expectMaster } = await openShowWithTones(1);
  await expectMaster(-3.01, -3.01);

  mixer.updateChannel(1, { pan: -1 });

  await expectMaster(0, -Infinity);
});

it('caps gain, fader, group and master at +10 dB together', async () => {
  const { mixer, expectMaster } = await openShowWithTones(1);
  const id = createId();
  mixer.saveGroup({ id, name: 'Speech', channelIndices: [1] });
  mixer.updateChannel(1, { gainDb: 6, faderDb: 4, pan: -1 });
  mixer.setGroupFader(id, 5);
  mixer.setMasterFader(3);

  await expectMaster(10, -Infinity);
});

it('meters a channel after its equalizer and before the master', async () => {
  const { mixer, expectChannels, expectMaster } = await openShowWithTones(1);

  mixer.updateChannel(1, { eqMid: 9 });
  mixer.setMasterFader(null);

  await expectMaster(-Infinity, -Infinity);
  await expectChannels([9]);
});

it('keeps a solo out of the output', async () => {
  const { mixer, platform, expectMaster } = await openShowWithTones(2);
  platform.audioDevices.setHeadphones(true);

  mixer.updateChannel(1, { muted: true, gainDb: 20 });
  mixer.toggleSolo(1);

  await expectMaster(-3.01, -3.01);
});

it('resumes a USB channel at its level when the interface returns', async () => {
  const { mixer, platform, expectChannels } = await openShowWithTones(1);
  mixer.updateChannel(1, { faderDb: -7 });
  await expectChannels([-7]);

  platform.audioDevices.unplugUsb();
  await expectChannels([-Infinity]);
  platform.audioDevices.plugUsb();

  await expectChannels([-7]);
});
