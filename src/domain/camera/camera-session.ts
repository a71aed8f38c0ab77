import { z } from 'zod';
import { RESOLUTIONS } from '../document/video-settings';
import type { Tally } from '../switcher/tally';

/** How long phones, switchers and video links wait between connection attempts. */
export const RECONNECT_INTERVAL_MS = 5000;

/** What the switcher tells an accepted phone. The phone validates it, since any server can send it. */
export const cameraSettingsSchema = z.object({
  cameraName: z.string(),
  showName: z.string(),
  resolution: z.enum(RESOLUTIONS),
  fps: z.int().min(1).max(60),
  srt: z.object({
    host: z.string(),
    port: z.int().min(1).max(65_535),
    passphrase: z.string(),
    latencyMs: z.int().min(20).max(8000),
  }),
});

export type CameraSettings = z.infer<typeof cameraSettingsSchema>;

export type LinkQuality = 'connecting' | 'good' | 'fair' | 'poor' | 'unreachable';

/** A phone as the server reports it to the switcher. */
export interface SessionCamera {
  cameraId: string;
  name: string;
  isAccepted: boolean;
  isConnected: boolean;
  tally: Tally;
  status?: { batteryPercent: number | null; linkQuality: LinkQuality };
}

/** Why a socket closed for good. `unreachable` and `rateLimited` end only a pairing attempt. */
export type SessionEndReason =
  | 'invalidCode'
  | 'invalidMessage'
  | 'invalidToken'
  | 'rateLimited'
  | 'removed'
  | 'sessionEnded'
  | 'sessionFull'
  | 'unreachable';
