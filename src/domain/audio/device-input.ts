import type { CaptureInput } from '../engine/live-protocol';
import type { AudioChannel } from './audio-schema';

export const MICROPHONE_ID = 'microphone';

const INPUT_REF_PATTERN = /^capture:(.+):(\d+)(?:\+(\d+))?$/;

/** The built-in microphone or a USB interface. */
export interface AudioDevice {
  /** The same after every plug. */
  id: string;
  name: string;
  channelCount: number;
}

/** Returns a channel's `inputRef` for `input`, such as `capture:usb:Desk:0+1`. */
export function formatInputRef({ deviceId, channels }: CaptureInput): string {
  return `capture:${deviceId}:${channels.join('+')}`;
}

/** Returns null if `inputRef` is a source's id, or null itself. */
export function parseInputRef(inputRef: string | null): CaptureInput | null {
  const [, deviceId, first, second] = INPUT_REF_PATTERN.exec(inputRef ?? '') ?? [];
  if (deviceId === undefined) {
    return null;
  }
  return {
    deviceId,
    channels: second === undefined ? [Number(first)] : [Number(first), Number(second)],
  };
}

/** Returns each channel of `device`, and then each stereo pair. */
export function listDeviceInputs({ id: deviceId, channelCount }: AudioDevice): CaptureInput[] {
  const indices = Array.from({ length: channelCount }, (_, index) => index);
  const leftIndices = indices.filter((index) => index % 2 === 0 && index + 1 < channelCount);
  return [
    ...indices.map((index): CaptureInput => ({ deviceId, channels: [index] })),
    ...leftIndices.map((index): CaptureInput => ({ deviceId, channels: [index, index + 1] })),
  ];
}

export function isInputConnected(input: CaptureInput, devices: readonly AudioDevice[]): boolean {
  return devices.some(
    ({ id, channelCount }) => id === input.deviceId && Math.max(...input.channels) < channelCount,
  );
}

/**
 * Returns the one device to capture, or null. A device with an unmuted channel comes first, so that
 * an interface that arrives muted silences nothing; after that, USB comes before the microphone.
 */
export function chooseCaptureDeviceId(
  channels: readonly AudioChannel[],
  devices: readonly AudioDevice[],
): string | null {
  const candidates = channels.flatMap(({ inputRef, muted }) => {
    const input = parseInputRef(inputRef);
    return input && isInputConnected(input, devices) ? { deviceId: input.deviceId, muted } : [];
  });
  const unmutedCandidates = candidates.filter(({ muted }) => !muted);
  const deviceIds = (unmutedCandidates.length > 0 ? unmutedCandidates : candidates).map(
    ({ deviceId }) => deviceId,
  );
  return deviceIds.find((deviceId) => deviceId !== MICROPHONE_ID) ?? deviceIds[0] ?? null;
}
