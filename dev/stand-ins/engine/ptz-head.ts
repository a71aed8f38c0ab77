import type { PtzControl } from '../../../src/domain/engine/ndi-protocol';
import { clamp } from '../../../src/utils/clamp';

/** `pan`, `tilt` and `focus` are from -1 to 1, and `zoom` is from 0 to 1. */
type Pose = Record<'pan' | 'tilt' | 'zoom' | 'focus', number>;

const AXES = ['pan', 'tilt', 'zoom', 'focus'] as const;
const ZERO_POSE: Pose = { pan: 0, tilt: 0, zoom: 0, focus: 0 };
const TRAVEL_PER_SECOND = 0.8;
const RECALL_RATE_PER_SECOND = 4;
/** Even the widest shot is a crop, which leaves room to pan. */
const MIN_SCALE = 1.2;
const MAX_SCALE = 3.2;
const MAX_BLUR_PIXELS = 6;

export interface PtzHead {
  applyControl(control: PtzControl): void;
  advanceTime(elapsedSeconds: number): void;
  /** Sets the transform and the blur with which the scene is drawn. */
  applyPose(context: CanvasRenderingContext2D): void;
}

/** The motors and preset memory of a simulated camera. */
export function createPtzHead(): PtzHead {
  const pose = { ...ZERO_POSE };
  const presets = new Map<number, Pose>();
  let speeds = { ...ZERO_POSE };
  let recalledPose: Pose | undefined;

  return {
    applyControl(control) {
      recalledPose = undefined;
      switch (control.action) {
        case 'move':
          speeds = { ...speeds, pan: control.panSpeed, tilt: control.tiltSpeed };
          break;
        case 'zoom':
        case 'focus':
          speeds[control.action] = control.speed;
          break;
        case 'autoFocus':
          pose.focus = 0;
          break;
        case 'stop':
          speeds = { ...ZERO_POSE };
          break;
        case 'storePreset':
          presets.set(control.presetIndex, { ...pose });
          break;
        case 'recallPreset':
          recalledPose = presets.get(control.presetIndex);
          break;
      }
    },
    advanceTime(elapsedSeconds) {
      for (const axis of AXES) {
        const change = recalledPose
          ? (recalledPose[axis] - pose[axis]) * Math.min(1, RECALL_RATE_PER_SECOND * elapsedSeconds)
          : speeds[axis] * TRAVEL_PER_SECOND * elapsedSeconds;
        pose[axis] = clamp(pose[axis] + change, axis === 'zoom' ? 0 : -1, 1);
      }
    },
    applyPose(context) {
      const { width, height } = context.canvas;
      const scale = MIN_SCALE + (MAX_SCALE - MIN_SCALE) * pose.zoom;
      const x = ((1 - scale) * width * (1 + pose.pan)) / 2;
      const y = ((1 - scale) * height * (1 - pose.tilt)) / 2;
      const blurPixels = Math.round(Math.abs(pose.focus) * MAX_BLUR_PIXELS);
      context.setTransform(scale, 0, 0, scale, x, y);
      context.filter = blurPixels > 0 ? `blur(${blurPixels}px)` : 'none';
    },
  };
}
