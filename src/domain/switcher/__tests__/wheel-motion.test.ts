import { getAngleDelta, getJogFrameCount, splitIntoSteps } from '../wheel-motion';

it('takes the short way across the 180 degree boundary', () => {
  expect(getAngleDelta(175, -175)).toBe(10);
  expect(getAngleDelta(-175, 175)).toBe(-10);
});

it('keeps the angle that is less than a step for the next turn', () => {
  expect(splitIntoSteps(-14)).toEqual({ stepCount: -2, remainderDegrees: -2 });
});

it('jogs one frame a step when slow', () => {
  expect(getJogFrameCount({ stepCount: -3, degreesPerSecond: 120 })).toBe(-3);
});

it('jogs more frames a step as the wheel turns faster', () => {
  const frameCounts = [360, 720].map((degreesPerSecond) =>
    getJogFrameCount({ stepCount: 1, degreesPerSecond }),
  );
  expect(frameCounts).toEqual([4, 16]);
});

it('caps the jog at 60 frames a step', () => {
  expect(getJogFrameCount({ stepCount: 1, degreesPerSecond: 100_000 })).toBe(60);
});
