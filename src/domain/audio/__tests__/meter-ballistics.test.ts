import { convertDbToGain } from '../decibels';
import { advanceMeter, SILENT_METER, type MeterState } from '../meter-ballistics';

const REPORTS_PER_SECOND = 30;
const CLIPPED_METER = advanceMeter(SILENT_METER, 1.2, true);

function advanceInSilence(state: MeterState, seconds: number) {
  return Array.from({ length: seconds * REPORTS_PER_SECOND }).reduce<MeterState>(
    (meter) => advanceMeter(meter, 0, false),
    state,
  );
}

it('rises to a peak at once', () => {
  expect(advanceMeter(SILENT_METER, convertDbToGain(-12), false).fraction).toBeCloseTo(0.5);
});

it('holds the peak marker after the bar has fallen', () => {
  expect(advanceInSilence(CLIPPED_METER, 1)).toMatchObject({ fraction: 0, heldFraction: 1 });
});

it('releases the peak marker within two seconds', () => {
  expect(advanceInSilence(CLIPPED_METER, 2).heldFraction).toBe(0);
});

it('keeps the clip light on for three seconds', () => {
  expect(advanceInSilence(CLIPPED_METER, 2.9).clipCountdown).toBeGreaterThan(0);
  expect(advanceInSilence(CLIPPED_METER, 3).clipCountdown).toBe(0);
});
