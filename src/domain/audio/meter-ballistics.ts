import { convertGainToDb } from './decibels';
import { getMeterFraction } from './meter-scale';

/** The engine reports levels 30 times a second. */
const HOLD_REPORT_COUNT = 45;
const CLIP_REPORT_COUNT = 90;
const FALL_FRACTION_PER_REPORT = 0.04;

export interface MeterState {
  /** The bar's length, from 0 to 1. */
  fraction: number;
  /** The position of the peak marker, from 0 to 1. */
  heldFraction: number;
  /** Reports until the marker returns to the bar. */
  holdCountdown: number;
  /** Reports until the clip light goes out; 0 while it is off. */
  clipCountdown: number;
}

export const SILENT_METER: MeterState = {
  fraction: 0,
  heldFraction: 0,
  holdCountdown: 0,
  clipCountdown: 0,
};

/** Applies one report of a linear `peak`. The bar rises at once and falls gradually. */
export function advanceMeter(state: MeterState, peak: number, isClipping: boolean): MeterState {
  const fraction = Math.max(
    getMeterFraction(convertGainToDb(peak)),
    state.fraction - FALL_FRACTION_PER_REPORT,
  );
  const restartsHold = fraction >= state.heldFraction || state.holdCountdown === 0;
  return {
    fraction,
    heldFraction: restartsHold ? fraction : state.heldFraction,
    holdCountdown: restartsHold ? HOLD_REPORT_COUNT : state.holdCountdown - 1,
    clipCountdown: isClipping ? CLIP_REPORT_COUNT : Math.max(0, state.clipCountdown - 1),
  };
}
