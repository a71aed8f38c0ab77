import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CameraLink } from '../domain/camera/camera-link';
import type { SessionCamera } from '../domain/camera/camera-session';
import type { LinkStats } from '../domain/engine/live-protocol';

/** The switcher's side of the open show's phones. */
export interface CameraSessionState {
  /** Whether `operatorToken` and `links` have been read from secure storage. */
  isLoaded: boolean;
  operatorToken: string | null;
  /** By camera id, for each phone that the operator accepted. */
  links: Record<string, CameraLink>;
  /** Whether the server is connected. Otherwise `cameras` is its last report. */
  isOnline: boolean;
  /** By camera id. */
  cameras: Record<string, SessionCamera>;
  /** By source id. Changes once a second. */
  linkStats: Record<string, LinkStats>;
  isPairingSheetOpen: boolean;
}

/** Returns the phones that have entered the code and await the operator's answer. */
export function getWaitingCameras({
  isOnline,
  cameras,
  links,
}: CameraSessionState): SessionCamera[] {
  return Object.values(cameras).filter(
    ({ cameraId, isAccepted }) => isOnline && !isAccepted && !(cameraId in links),
  );
}

/** Returns whether a phone could still connect to the source that has `cameraId`. */
export function isPaired(state: CameraSessionState, cameraId: string): boolean {
  const hasLeft = state.operatorToken === null || (state.isOnline && !(cameraId in state.cameras));
  return !state.isLoaded || (cameraId in state.links && !hasLeft);
}

export function receivesTally(state: CameraSessionState, cameraId: string): boolean {
  return state.isOnline && state.cameras[cameraId]?.isConnected === true;
}

export function createCameraSessionStore(): StoreApi<CameraSessionState> {
  return createStore<CameraSessionState>()(() => ({
    isLoaded: false,
    operatorToken: null,
    links: {},
    isOnline: false,
    cameras: {},
    linkStats: {},
    isPairingSheetOpen: false,
  }));
}
