import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CaptureProblem } from '../domain/audio/channel-condition';
import type { AudioDevice } from '../domain/audio/device-input';

/** The mixer's state that is never saved. */
export interface AudioState {
  /** The microphone and the USB interfaces that are plugged in. */
  devices: AudioDevice[];
  /** Why the device that is needed gives no sound. */
  captureProblem: CaptureProblem | null;
  hasHeadphones: boolean;
  isSpeakerOn: boolean;
  soloIndices: number[];
  /** An output is live, and has been silent for ten seconds. */
  isOutputSilent: boolean;
}

export function isMonitorAudible({ hasHeadphones, isSpeakerOn }: AudioState): boolean {
  return hasHeadphones || isSpeakerOn;
}

export function createAudioStore(): StoreApi<AudioState> {
  return createStore<AudioState>()(() => ({
    devices: [],
    captureProblem: null,
    hasHeadphones: false,
    isSpeakerOn: false,
    soloIndices: [],
    isOutputSilent: false,
  }));
}
