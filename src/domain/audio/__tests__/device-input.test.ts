import { createMixedShow, getUsbRef } from '../../../../test/audio-factories';
import { MICROPHONE, USB_INTERFACE } from '../../../../test/fakes/fake-audio-devices';
import type { CaptureInput } from '../../engine/live-protocol';
import type { AudioChannel } from '../audio-schema';
import {
  chooseCaptureDeviceId,
  formatInputRef,
  listDeviceInputs,
  parseInputRef,
} from '../device-input';

it('parses the reference of a device whose name has colons, digits and a plus', () => {
  const input: CaptureInput = { deviceId: 'usb:Mix 8:2+4', channels: [2, 3] };
  expect(parseInputRef(formatInputRef(input))).toEqual(input);
});

it('lists each channel, and only complete pairs', () => {
  const inputs = listDeviceInputs({ ...USB_INTERFACE, channelCount: 3 });
  expect(inputs.map(({ channels }) => channels)).toEqual([[0], [1], [2], [0, 1]]);
});

describe('the captured device', () => {
  function chooseDeviceId(...channels: Partial<AudioChannel>[]) {
    const { audio } = createMixedShow(...channels);
    return chooseCaptureDeviceId(audio.channels, [MICROPHONE, USB_INTERFACE]);
  }

  it('is none while no channel needs one', () => {
    expect(chooseDeviceId()).toBeNull();
  });

  it('is USB rather than the microphone', () => {
    expect(chooseDeviceId({}, { inputRef: getUsbRef(0) })).toBe(USB_INTERFACE.id);
  });

  it('stays the microphone while the USB channels are muted', () => {
    expect(chooseDeviceId({}, { inputRef: getUsbRef(0), muted: true })).toBe(MICROPHONE.id);
  });

  it('is never one that lacks the channel', () => {
    expect(chooseDeviceId({ inputRef: getUsbRef(4) })).toBeNull();
  });
});
