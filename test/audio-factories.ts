import type { AudioChannel } from '../src/domain/audio/audio-schema';
import { formatInputRef } from '../src/domain/audio/device-input';
import type { ShowDocument } from '../src/domain/document/document-schema';
import type { SourceOfKind } from '../src/domain/source/source-schema';
import { createId } from '../src/utils/create-id';
import { createShow } from './factories';
import { MICROPHONE, USB_INTERFACE } from './fakes/fake-audio-devices';

export const MICROPHONE_REF = formatInputRef({ deviceId: MICROPHONE.id, channels: [0] });

/** `channels` count from 0. */
export function getUsbRef(...channels: [number] | [number, number]) {
  return formatInputRef({ deviceId: USB_INTERFACE.id, channels });
}

export function createPhoneSource(): SourceOfKind<'camera'> {
  return { id: createId(), kind: 'camera', name: 'Phone', cameraDeviceId: createId() };
}

/** A show whose first channels have the microphone at unity, unless `channels` says otherwise. */
export function createMixedShow(...channels: Partial<AudioChannel>[]): ShowDocument {
  const document = createShow();
  channels.forEach((fields, offset) =>
    Object.assign(
      document.audio.channels[offset],
      { inputRef: MICROPHONE_REF, faderDb: 0 },
      fields,
    ),
  );
  return document;
}
