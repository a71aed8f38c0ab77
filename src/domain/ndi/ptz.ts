import { clamp } from '../../utils/clamp';
import type { PtzControl } from '../engine/ndi-protocol';
import { MEDIA_DIRECTORY } from '../source/source-schema';
import type { WheelTurn } from '../switcher/wheel-motion';

/** How far a screen reader's action deflects the pad or a rocker. */
export const NUDGE_DEFLECTION = 0.6;

/** A control that keeps the camera moving until it is stopped. */
export type PtzMotion = Extract<PtzControl, { action: 'move' | 'zoom' | 'focus' }>;

const DEAD_ZONE = 0.12;
const MIN_WHEEL_ZOOM_SPEED = 0.15;
const FULL_ZOOM_DEGREES_PER_SECOND = 540;

/** Speeds are multiples of 0.01, so that a resting finger sends no stream of commands. */
function roundSpeed(speed: number): number {
  return Math.round(speed * 100) / 100 || 0;
}

/**
 * Returns the speed for a control's `deflection` from its centre, both from -1 to 1. The curve is
 * quadratic, which leaves most of the travel for the slow moves that can be shown on air.
 */
export function getPtzSpeed(deflection: number): number {
  const magnitude = clamp((Math.abs(deflection) - DEAD_ZONE) / (1 - DEAD_ZONE), 0, 1);
  return roundSpeed(Math.sign(deflection) * magnitude ** 2);
}

/** Clockwise zooms in. */
export function getWheelZoomSpeed({ stepCount, degreesPerSecond }: WheelTurn): number {
  const speed = clamp(degreesPerSecond / FULL_ZOOM_DEGREES_PER_SECOND, MIN_WHEEL_ZOOM_SPEED, 1);
  return roundSpeed(Math.sign(stepCount) * speed);
}

export function getPresetThumbnailPath(preset: { sourceId: string; slot: number }): string {
  return `${MEDIA_DIRECTORY}/preset-${preset.sourceId}-${preset.slot}.jpg`;
}
