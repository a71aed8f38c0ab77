import { z } from 'zod';
import type { VideoFormat } from '../engine/scene-protocol';

export const RESOLUTIONS = ['720p', '1080p'] as const;
export const FRAME_RATES = [25, 30, 50, 60] as const;
export const FRAME_ASPECT_RATIO = 16 / 9;

export const videoSettingsSchema = z.object({
  resolution: z.enum(RESOLUTIONS),
  fps: z.literal(FRAME_RATES),
});

export type VideoSettings = z.infer<typeof videoSettingsSchema>;

export const DEFAULT_VIDEO_SETTINGS: VideoSettings = { resolution: '720p', fps: 30 };

export function buildVideoFormat({ resolution, fps }: VideoSettings): VideoFormat {
  const height = resolution === '720p' ? 720 : 1080;
  return { width: height * FRAME_ASPECT_RATIO, height, frameRate: fps };
}

/** Returns a label such as `1080p30`. */
export function formatVideoSettings({ resolution, fps }: VideoSettings): string {
  return `${resolution}${fps}`;
}
