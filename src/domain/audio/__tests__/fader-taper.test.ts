import { formatDecibels } from '../decibels';
import { getFaderLevel, getFaderPosition, stepFaderLevel } from '../fader-taper';

it.each([
  [0, null],
  [0.25, -30],
  [0.6, -6],
  [0.75, 0],
  [1, 10],
])('maps position %d to %s dB and back', (position, levelDb) => {
  expect(getFaderLevel(position)).toBe(levelDb);
  expect(getFaderPosition(levelDb)).toBeCloseTo(position);
});

it('stops at both ends of the travel', () => {
  expect([getFaderLevel(-0.5), getFaderLevel(1.5)]).toEqual([null, 10]);
});

it('snaps to unity', () => {
  expect(getFaderLevel(0.755)).toBe(0);
});

it.each([
  [null, 1, -60],
  [null, -1, null],
  [-60, -1, null],
  [-80, 1, -79],
  [9.5, 1, 10],
])('steps %s dB by %d to %s', (levelDb, deltaDb, expected) => {
  expect(stepFaderLevel(levelDb, deltaDb)).toBe(expected);
});

it.each([
  [null, '−∞'],
  [-12.04, '−12.0'],
  [-0.04, '0.0'],
  [3, '+3.0'],
])('formats %s dB as %s', (levelDb, expected) => {
  expect(formatDecibels(levelDb)).toBe(expected);
});
