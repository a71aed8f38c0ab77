import { formatInputRef, listDeviceInputs } from '../../src/domain/audio/device-input';
import type { ChannelChanges } from '../../src/services/audio/mixer-service';
import type { AppRuntime } from '../../src/services/create-app-runtime';
import { createId } from '../../src/utils/create-id';
import { setUsbPlugged, USB_INTERFACE } from '../stand-ins/simulated-audio-devices';

/** For the interface's four inputs, and then its first stereo pair. */
const CHANNEL_SETTINGS: ChannelChanges[] = [
  { gainDb: 3, eqLow: -4, eqMid: 2, eqHigh: 1.5 },
  { faderDb: -3 },
  { faderDb: -5.4, eqHigh: 4 },
  { faderDb: -8, pan: -0.4, eqLow: -8 },
  { faderDb: -12, muted: true },
];

/** Plugs in the simulated interface and mixes it in two groups. Call it on an empty mixer. */
export function addSampleAudio({ services: { mixer } }: AppRuntime): void {
  setUsbPlugged(true);
  const inputRefs = listDeviceInputs(USB_INTERFACE).map(formatInputRef);
  CHANNEL_SETTINGS.forEach((changes, offset) => {
    mixer.setChannelInput(offset + 1, inputRefs[offset] ?? null);
    mixer.updateChannel(offset + 1, changes);
  });

  const roomId = createId();
  mixer.saveGroup({ id: createId(), name: 'Speech', channelIndices: [1, 2, 3] });
  mixer.saveGroup({ id: roomId, name: 'Room', channelIndices: [4, 5] });
  mixer.setGroupFader(roomId, -9);
}
