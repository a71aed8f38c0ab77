import type { VideoSettings } from '../document/video-settings';
import type { Source } from '../source/source-schema';

export type Entitlement = 'free' | 'pro';
export type DeviceClass = 'phone' | 'tablet';
export type InputKind = 'ndi' | 'camera';

/** What the operator wanted when the subscription is offered. */
export type ProFeature = 'inputs' | 'resolution' | 'watermark';

export const MAX_FREE_INPUT_COUNT = 2;
export const MAX_INPUT_COUNT_PER_KIND = 4;

export const DEVICE_LIMITS = {
  phone: { maxFps: 30, maxEncoderCount: 2 },
  tablet: { maxFps: 60, maxEncoderCount: 5 },
} as const satisfies Record<DeviceClass, { maxFps: number; maxEncoderCount: number }>;

/** Either Pro lifts the restriction, or it is a limit that no tier lifts. */
export type Refusal =
  | { type: 'needsPro'; feature: ProFeature }
  | { type: 'inputLimit' | 'frameRateLimit' | 'encoderLimit'; limit: number };

export interface Allowance {
  entitlement: Entitlement;
  /**
   * The entitlement at the time that the running outputs started; null while none runs.
   * `upgraded` means that they started on Free and Pro has been active since.
   */
  runEntitlement: Entitlement | 'upgraded' | null;
  deviceClass: DeviceClass;
}

function filterInputs(sources: readonly Source[]): Source[] {
  return sources.filter(({ kind }) => kind === 'ndi' || kind === 'camera');
}

/** Returns why `sources` cannot take another input of `kind`, or null if they can. */
export function findInputRefusal(
  sources: readonly Source[],
  kind: InputKind,
  { entitlement }: Allowance,
): Refusal | null {
  if (sources.filter((source) => source.kind === kind).length >= MAX_INPUT_COUNT_PER_KIND) {
    return { type: 'inputLimit', limit: MAX_INPUT_COUNT_PER_KIND };
  }
  return entitlement === 'free' && filterInputs(sources).length >= MAX_FREE_INPUT_COUNT
    ? { type: 'needsPro', feature: 'inputs' }
    : null;
}

export function findVideoSettingsRefusal(
  { resolution, fps }: Partial<VideoSettings>,
  { entitlement, deviceClass }: Allowance,
): Refusal | null {
  const { maxFps } = DEVICE_LIMITS[deviceClass];
  if (fps !== undefined && fps > maxFps) {
    return { type: 'frameRateLimit', limit: maxFps };
  }
  return resolution === '1080p' && entitlement === 'free'
    ? { type: 'needsPro', feature: 'resolution' }
    : null;
}

/** `encoderCount` includes the encoder that is about to start. */
export function findEncoderRefusal(
  encoderCount: number,
  { deviceClass }: Allowance,
): Refusal | null {
  const { maxEncoderCount } = DEVICE_LIMITS[deviceClass];
  return encoderCount > maxEncoderCount ? { type: 'encoderLimit', limit: maxEncoderCount } : null;
}

/** A purchase applies at once, while a lapse waits until every output has stopped. */
export function getShowEntitlement({ entitlement, runEntitlement }: Allowance): Entitlement {
  return runEntitlement === 'pro' || runEntitlement === 'upgraded' ? 'pro' : entitlement;
}

/**
 * Returns the format that the show runs at; the document keeps its own. No change of tier
 * resizes a running output. A frame rate above the device's limit is halved, so 50 runs at 25.
 */
export function getShowVideoSettings(
  { resolution, fps }: VideoSettings,
  { entitlement, runEntitlement, deviceClass }: Allowance,
): VideoSettings {
  const halvedFps = fps === 50 ? 25 : 30;
  return {
    resolution: (runEntitlement ?? entitlement) === 'pro' ? resolution : '720p',
    fps: fps > DEVICE_LIMITS[deviceClass].maxFps ? halvedFps : fps,
  };
}

/** Returns whether the source is an input beyond Free's two. It stays in the show, unopened. */
export function isProOnlyInput(
  sources: readonly Source[],
  sourceId: string,
  allowance: Allowance,
): boolean {
  return (
    getShowEntitlement(allowance) === 'free' &&
    filterInputs(sources).findIndex(({ id }) => id === sourceId) >= MAX_FREE_INPUT_COUNT
  );
}

export function hasWatermark(entitlement: Entitlement): boolean {
  return entitlement === 'free';
}
