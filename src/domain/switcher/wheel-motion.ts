/** The wheel reports one step for each of the 60 ticks on its dial. */
export const WHEEL_TICK_COUNT = 60;

const DEGREES_PER_STEP = 360 / WHEEL_TICK_COUNT;
/** Up to this speed, the jog wheel moves one frame a step. */
const EXACT_JOG_DEGREES_PER_SECOND = 180;
const MAX_FRAMES_PER_STEP = 60;

export interface WheelTurn {
  /** Whole steps since the previous turn. Clockwise is positive. */
  stepCount: number;
  /** Never negative. */
  degreesPerSecond: number;
}

/** Returns the shorter way from one angle to the next, from -180 to 180 degrees. */
export function getAngleDelta(fromDegrees: number, toDegrees: number): number {
  return ((((toDegrees - fromDegrees) % 360) + 540) % 360) - 180;
}

/** Splits an angle into whole steps and the remainder, which the next turn continues from. */
export function splitIntoSteps(degrees: number): { stepCount: number; remainderDegrees: number } {
  const stepCount = Math.trunc(degrees / DEGREES_PER_STEP);
  return { stepCount, remainderDegrees: degrees - stepCount * DEGREES_PER_STEP };
}

/** Returns one frame a step when slow; above that, the frames grow with the square of the speed. */
export function getJogFrameCount({ stepCount, degreesPerSecond }: WheelTurn): number {
  const speedRatio = Math.max(1, degreesPerSecond / EXACT_JOG_DEGREES_PER_SECOND);
  return stepCount * Math.min(Math.floor(speedRatio ** 2), MAX_FRAMES_PER_STEP);
}
