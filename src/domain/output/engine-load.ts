import type { EngineStats } from '../engine/protocol';

/** The number of one-second reports that must agree, so that one slow second warns of nothing. */
export const LOAD_REPORT_COUNT = 3;
const MAX_LATE_FRAME_RATIO = 0.05;
const MAX_RENDER_LOAD = 0.95;

/** Returns the new value of the load warning, from the last `LOAD_REPORT_COUNT` reports. */
export function isEngineOverloaded(
  reports: readonly EngineStats[],
  wasOverloaded: boolean,
): boolean {
  const slowReportCount = reports.filter(
    ({ lateFrameRatio, renderLoad }) =>
      lateFrameRatio > MAX_LATE_FRAME_RATIO || renderLoad > MAX_RENDER_LOAD,
  ).length;
  return wasOverloaded ? slowReportCount > 0 : slowReportCount === LOAD_REPORT_COUNT;
}
