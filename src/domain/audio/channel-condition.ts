import type { ShowDocument } from '../document/document-schema';
import { getProgramSourceIds } from '../switcher/tally';
import type { AudioChannel } from './audio-schema';
import {
  chooseCaptureDeviceId,
  isInputConnected,
  parseInputRef,
  type AudioDevice,
} from './device-input';

export type CaptureProblem = 'denied' | 'failed';

/** `standby` is a device that is plugged in while another one is captured. */
export type ChannelCondition = CaptureProblem | 'unplugged' | 'standby' | 'offProgram';

/** Returns why a channel is silent although its own controls do not show it, or null. */
export function getChannelCondition(
  document: ShowDocument,
  { inputRef, followsVideo }: AudioChannel,
  { devices, captureProblem }: { devices: AudioDevice[]; captureProblem: CaptureProblem | null },
): ChannelCondition | null {
  const input = parseInputRef(inputRef);
  if (!input) {
    const programSourceIds = getProgramSourceIds(document, document.programSourceId);
    return inputRef && followsVideo && !programSourceIds.includes(inputRef) ? 'offProgram' : null;
  }
  if (!isInputConnected(input, devices)) {
    return 'unplugged';
  }
  return input.deviceId === chooseCaptureDeviceId(document.audio.channels, devices)
    ? captureProblem
    : 'standby';
}
