import { hasSound } from '../../src/domain/audio/channel-assignment';
import { formatInputRef, listDeviceInputs } from '../../src/domain/audio/device-input';
import type { ChannelChanges } from '../../src/services/audio/mixer-service';
import type { AppRuntime } from '../../src/services/create-app-runtime';
import { createId } from '../../src/utils/create-id';
import { setUsbPlugged, USB_INTERFACE } from '../stand-ins/simulated-audio-devices';

/** By input: a source's name, or a 0-based channel of the simulated interface. */
const CHANNELS: [string | number, ChannelChanges][] = [
  ['Lectern', { gainDb: 8, eqLow: -4, eqMid: 2, eqHigh: 1.5 }],
  [0, { faderDb: -3 }],
  [1, { faderDb: -5.4, eqHigh: 4 }],
  ['Wide', { gainDb: 6, faderDb: -4, pan: -0.4 }],
  [2, { faderDb: -12, eqLow: -8 }],
  [3, { faderDb: -12, muted: true }],
  ['Intro', {}],
];

/** Plugs in the simulated interface, and mixes it with the show's sources in two groups. */
export function addSampleAudio({ services: { mixer }, stores }: AppRuntime): void {
  setUsbPlugged(true);
  const sources = stores.document.getState().document?.sources.filter(hasSound) ?? [];
  const usbRefs = listDeviceInputs(USB_INTERFACE).map(formatInputRef);
  CHANNELS.forEach(([input, changes], offset) => {
    const inputRef =
      typeof input === 'number' ? usbRefs[input] : sources.find(({ name }) => name === input)?.id;
    mixer.setChannelInput(offset + 1, null);
    if (inputRef) {
      mixer.setChannelInput(offset + 1, inputRef);
      mixer.updateChannel(offset + 1, changes);
    }
  });

  const roomId = createId();
  mixer.saveGroup({ id: createId(), name: 'Speech', channelIndices: [1, 2, 3] });
  mixer.saveGroup({ id: roomId, name: 'Room', channelIndices: [4, 5, 6] });
  mixer.setGroupFader(roomId, -3);
}
