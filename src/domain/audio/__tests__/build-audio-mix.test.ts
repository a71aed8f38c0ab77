import { createMixedShow, createPhoneSource } from '../../../../test/audio-factories';
import { createColorSource, createMediaSource, createShow } from '../../../../test/factories';
import type { ShowDocument } from '../../document/document-schema';
import type { SceneTransition } from '../../engine/scene-protocol';
import { buildAudioMix, type MixInputs } from '../build-audio-mix';
import { convertGainToDb } from '../decibels';

function buildMix(document: ShowDocument, inputs: Partial<MixInputs> = {}) {
  return buildAudioMix({
    document,
    transition: null,
    soloIndices: [],
    isMonitorEnabled: false,
    phoneLatencyMs: 120,
    ...inputs,
  });
}

function buildLevels(
  gainDb: number,
  faderDb: number,
  groupDb: number | null,
  masterDb: number | null,
) {
  const document = createMixedShow({ gainDb, faderDb, groupId: 'group' });
  document.audio.groups = [{ id: 'group', name: 'Speech', faderDb: groupDb }];
  document.audio.masterFaderDb = masterDb;
  const { channels, masterGain } = buildMix(document);
  return {
    meterDb: convertGainToDb(channels[0].fromGain),
    effectiveDb: convertGainToDb(channels[0].fromGain * masterGain),
  };
}

describe('the effective level', () => {
  it('is the sum of gain, fader, group and master', () => {
    expect(buildLevels(3, -5, -6, 2).effectiveDb).toBeCloseTo(-6);
  });

  it('is capped at +10 dB', () => {
    expect(buildLevels(20, 10, 10, 10).effectiveDb).toBeCloseTo(10);
  });

  it('counts a lowered master before the cap', () => {
    expect(buildLevels(20, 0, 0, -12).effectiveDb).toBeCloseTo(8);
  });

  it('is silence with the group at minus infinity', () => {
    expect(buildLevels(20, 10, null, 0).effectiveDb).toBe(-Infinity);
  });
});

it('leaves the master out of a channel’s meter', () => {
  expect(buildLevels(3, -5, -6, null).meterDb).toBeCloseTo(-8);
});

it('stays within the engine’s 40 dB with every control at its top and the master down', () => {
  expect(buildLevels(20, 10, 10, null).meterDb).toBeLessThanOrEqual(40);
});

it('silences a muted channel', () => {
  expect(buildMix(createMixedShow({ muted: true })).channels[0].fromGain).toBe(0);
});

it.each([
  [-1, 1, 0],
  [0, Math.SQRT1_2, Math.SQRT1_2],
  [1, 0, 1],
])('pans %d with constant power', (pan, leftGain, rightGain) => {
  expect(buildMix(createMixedShow({ pan })).channels[0]).toMatchObject({
    leftGain: expect.closeTo(leftGain),
    rightGain: expect.closeTo(rightGain),
  });
});

it('solos a muted channel at its input gain', () => {
  const document = createMixedShow({ gainDb: 20, faderDb: null, muted: true }, {});
  const { channels } = buildMix(document, { soloIndices: [1] });
  expect(channels.map(({ soloGain }) => soloGain)).toEqual([10, undefined]);
});

it('fades a clip in with the transition that takes it to Program', () => {
  const [color, clip] = [createColorSource(), createMediaSource()];
  const transition = { id: 'take', fromId: color.id, toId: clip.id } as SceneTransition;
  expect(buildMix(createShow([color, clip]), { transition })).toMatchObject({
    transitionId: 'take',
    channels: [{ fromGain: 0, toGain: 1 }],
  });
});

describe('the delay', () => {
  it('is the channel’s own in a show without phones', () => {
    expect(buildMix(createMixedShow({ delayMs: 40 })).channels[0].delayMs).toBe(40);
  });

  it('adds the phones’ latency to a device input, but not to a phone', () => {
    const phone = createPhoneSource();
    const document = createMixedShow({ delayMs: 40 }, { inputRef: phone.id });
    const { channels } = buildMix({ ...document, sources: [phone] });
    expect(channels.map(({ delayMs }) => delayMs)).toEqual([160, 0]);
  });
});
