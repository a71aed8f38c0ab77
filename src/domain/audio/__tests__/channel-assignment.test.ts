import {
  createMixedShow,
  createPhoneSource,
  getUsbRef,
  MICROPHONE_REF,
} from '../../../../test/audio-factories';
import { createColorSource, createMediaSource, createShow } from '../../../../test/factories';
import { USB_INTERFACE } from '../../../../test/fakes/fake-audio-devices';
import { addSource, removeSource } from '../../source/source-edits';
import { assignDeviceChannels, setChannelInput } from '../channel-assignment';

const OFF_AIR = { isOutputRunning: false };
const ON_AIR = { isOutputRunning: true };

describe('a new source', () => {
  it('takes no channel without sound', () => {
    const { audio } = createShow([createColorSource(), createMediaSource({ hasAudio: false })]);
    expect(audio.channels[0].inputRef).toBeNull();
  });

  it('follows video if it is a clip, also while an output runs', () => {
    const document = createShow();
    addSource(document, createMediaSource(), ON_AIR);
    expect(document.audio.channels[0]).toMatchObject({ followsVideo: true, muted: false });
  });

  it('is always on if it is the first camera, and muted if it is a later one', () => {
    const { audio } = createShow([createMediaSource(), createPhoneSource(), createPhoneSource()]);
    expect(audio.channels.slice(1, 3)).toMatchObject([
      { followsVideo: false, muted: false, faderDb: 0 },
      { followsVideo: false, muted: true, faderDb: 0 },
    ]);
  });

  it('is muted if it is a camera in a show with USB sound', () => {
    const document = createMixedShow({ inputRef: getUsbRef(0) });
    addSource(document, createPhoneSource(), OFF_AIR);
    expect(document.audio.channels[1].muted).toBe(true);
  });

  it('is muted if it is a camera and an output runs', () => {
    const document = createShow();
    addSource(document, createPhoneSource(), ON_AIR);
    expect(document.audio.channels[0].muted).toBe(true);
  });

  it('takes the channel that a removed source freed', () => {
    const [removed, kept, added] = [createMediaSource(), createMediaSource(), createMediaSource()];
    const document = createShow([removed, kept]);
    removeSource(document, removed.id);
    addSource(document, added, OFF_AIR);
    expect(document.audio.channels[0].inputRef).toBe(added.id);
  });

  it('displaces nothing from a full mixer', () => {
    const clips = Array.from({ length: 17 }, () => createMediaSource());
    expect(createShow(clips).audio.channels.map(({ inputRef }) => inputRef)).toEqual(
      clips.slice(0, 16).map(({ id }) => id),
    );
  });
});

it('gives the first two inputs of a new interface a channel each', () => {
  const { audio } = createShow();
  assignDeviceChannels(audio, USB_INTERFACE, OFF_AIR);
  expect(audio.channels.slice(0, 3).map(({ inputRef }) => inputRef)).toEqual([
    getUsbRef(0),
    getUsbRef(1),
    null,
  ]);
});

describe('choosing an input', () => {
  it('keeps the settings of a channel in use', () => {
    const document = createMixedShow({ faderDb: -7, eqLow: 3 });
    setChannelInput(document, 1, getUsbRef(0, 1), OFF_AIR);
    expect(document.audio.channels[0]).toMatchObject({ faderDb: -7, eqLow: 3 });
  });

  it('stops following video for an input without a picture', () => {
    const document = createShow([createMediaSource()]);
    setChannelInput(document, 1, MICROPHONE_REF, OFF_AIR);
    expect(document.audio.channels[0].followsVideo).toBe(false);
  });

  it('mutes a live input while an output runs', () => {
    const document = createShow();
    setChannelInput(document, 1, MICROPHONE_REF, ON_AIR);
    expect(document.audio.channels[0].muted).toBe(true);
  });

  it('does not mute a live channel when its own input is chosen again', () => {
    const document = createMixedShow({});
    setChannelInput(document, 1, MICROPHONE_REF, ON_AIR);
    expect(document.audio.channels[0].muted).toBe(false);
  });

  it('resets the channel for no input', () => {
    const document = createMixedShow({ gainDb: 12, muted: true });
    setChannelInput(document, 1, null, OFF_AIR);
    expect(document.audio).toEqual(createShow().audio);
  });
});
