import type { VideoSettings } from '../document/video-settings';

export type Entitlement = 'free' | 'pro';

/** Returns the format that the show runs at. The document keeps its own. */
export function getEffectiveVideoSettings(
  { resolution, fps }: VideoSettings,
  entitlement: Entitlement,
): VideoSettings {
  return { resolution: entitlement === 'pro' ? resolution : '720p', fps };
}

export function hasWatermark(entitlement: Entitlement): boolean {
  return entitlement === 'free';
}
