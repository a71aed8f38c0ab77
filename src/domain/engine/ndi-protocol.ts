import type { SignalLossPolicy } from './live-protocol';
import type { FeedId } from './scene-protocol';

export type NdiMode = 'full' | 'hx3';

export interface NdiCapabilities {
  /** False in a build without the NDI SDK, and then so are the others. */
  isAvailable: boolean;
  canReceiveHx3: boolean;
  canSendHx3: boolean;
}

/**
 * Receives one sender, and reports `liveStatus`. Changing `bandwidth` or `tally` keeps the
 * connection; changing another field reconnects.
 */
export interface NdiSourceDescriptor {
  id: string;
  kind: 'ndi';
  /** A name from `ndiSenders`, such as `STUDIO-PC (Camera 1)`. */
  senderName: string;
  mode: NdiMode;
  /** After a change, the previous stream stays on screen until the new one has a picture. */
  bandwidth: 'full' | 'proxy';
  /** Shown by the sender's tally light. */
  tally: 'program' | 'preview' | 'idle';
  signalLoss: SignalLossPolicy;
}

/** Speeds are between -1 and 1, and last until a speed of 0 is sent or the source closes. */
export type PtzControl =
  /** Positive speeds move right and up. */
  | { action: 'move'; panSpeed: number; tiltSpeed: number }
  /** A positive speed zooms in. */
  | { action: 'zoom'; speed: number }
  /** A positive speed focuses nearer. */
  | { action: 'focus'; speed: number }
  | { action: 'autoFocus' }
  /** Stops pan, tilt, zoom and focus. */
  | { action: 'stop' }
  /** `presetIndex` is the camera's own slot, 0 to 99. */
  | { action: 'storePreset' | 'recallPreset'; presetIndex: number };

export type NdiOutputErrorCode =
  | 'ndiUnavailable'
  /** The SDK refused to create the sender, as it does for a name that this device already uses. */
  | 'senderFailed'
  | 'encoderFailed';

export type NdiCommand =
  /** Answered by `ndiCapabilities`. */
  | { type: 'getNdiCapabilities' }
  /** While active, `ndiSenders` follows each such command and every change. */
  | { type: 'setNdiDiscovery'; isActive: boolean }
  | ({ type: 'controlPtz'; sourceId: string } & PtzControl)
  | {
      type: 'startNdiOutput';
      runId: string;
      feed: FeedId;
      /** Receivers list it as `DEVICE (name)`. */
      name: string;
      /** Without `canSendHx3`, `hx3` sends full-bandwidth NDI, as `ndiOutputStatus` reports. */
      mode: NdiMode;
    }
  | { type: 'setNdiOutputFeed'; runId: string; feed: FeedId }
  | { type: 'stopNdiOutput'; runId: string };

export type NdiEvent =
  | ({ type: 'ndiCapabilities' } & NdiCapabilities)
  /** All senders on the network, sorted. Empty without NDI. */
  | { type: 'ndiSenders'; senderNames: string[] }
  /** Sent on every change. A source starts without support; a camera reports it within seconds. */
  | { type: 'ptzSupport'; sourceId: string; isSupported: boolean }
  | { type: 'ndiOutputStatus'; runId: string; status: 'live'; mode: NdiMode }
  | { type: 'ndiOutputStatus'; runId: string; status: 'stopped' }
  | { type: 'ndiOutputStatus'; runId: string; status: 'failed'; errorCode: NdiOutputErrorCode };
