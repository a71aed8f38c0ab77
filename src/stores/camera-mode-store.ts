import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  CameraSettings,
  LinkQuality,
  SessionEndReason,
} from '../domain/camera/camera-session';
import type { Tally } from '../domain/switcher/tally';

/** `publicAddress`: the switcher asked for video at an address outside the private ranges. */
export type CameraModeFailure = SessionEndReason | 'declined' | 'publicAddress';

/** This device as a camera of another device's show. */
export interface CameraModeState {
  /** Until the operator accepts this phone, which sets `settings`. */
  pairingStep: 'connecting' | 'awaitingAcceptance' | null;
  /** What the switcher shows beside this phone's request. Null until the server has it. */
  joinNumber: number | null;
  /** Null outside camera mode. */
  settings: CameraSettings | null;
  /** Why the last pairing or session ended, unless the user ended it. */
  failure: CameraModeFailure | null;
  /** The last state that the server sent. It is stale unless `isTallyOnline`. */
  tally: Tally;
  isTallyOnline: boolean;
  linkQuality: LinkQuality;
  batteryPercent: number | null;
  isMuted: boolean;
}

export function createCameraModeStore(): StoreApi<CameraModeState> {
  return createStore<CameraModeState>()(() => ({
    pairingStep: null,
    joinNumber: null,
    settings: null,
    failure: null,
    tally: 'idle',
    isTallyOnline: false,
    linkQuality: 'connecting',
    batteryPercent: null,
    isMuted: false,
  }));
}
