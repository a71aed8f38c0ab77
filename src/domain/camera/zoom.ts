import { clamp } from '../../utils/clamp';

/** Cameras allow far more, but the picture is unusable beyond this. */
const MAX_ZOOM = 10;

interface ZoomRange {
  minZoom: number;
  maxZoom: number;
}

export function clampZoom(zoom: number, { minZoom, maxZoom }: ZoomRange): number {
  return clamp(zoom, minZoom, Math.min(maxZoom, MAX_ZOOM));
}

/** Returns the factors that get a button, in ascending order. */
export function getZoomPresets({ minZoom, maxZoom }: ZoomRange): number[] {
  const ultraWidePresets = minZoom < 0.95 ? [minZoom] : [];
  return [...ultraWidePresets, ...[1, 2].filter((zoom) => zoom <= maxZoom)];
}

/** Returns the largest preset that is at most `zoom`, or the smallest one. */
export function findActivePreset(presets: number[], zoom: number): number | undefined {
  return presets.filter((preset) => preset <= zoom).at(-1) ?? presets[0];
}

export function formatZoom(zoom: number): string {
  return String(Math.round(zoom * 10) / 10);
}
