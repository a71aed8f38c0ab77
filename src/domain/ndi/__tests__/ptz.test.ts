import { getPtzSpeed, getWheelZoomSpeed } from '../ptz';

describe('getPtzSpeed', () => {
  it.each([
    [0.1, 0],
    [-0.1, 0],
    [0.56, 0.25],
    [-0.56, -0.25],
    [1, 1],
    [-1.5, -1],
  ])('turns a deflection of %f into a speed of %f', (deflection, expectedSpeed) => {
    expect(getPtzSpeed(deflection)).toBe(expectedSpeed);
  });
});

describe('getWheelZoomSpeed', () => {
  it('zooms in slowly for a slow clockwise turn', () => {
    expect(getWheelZoomSpeed({ stepCount: 1, degreesPerSecond: 0 })).toBe(0.15);
  });

  it('caps a fast anticlockwise turn at full speed', () => {
    expect(getWheelZoomSpeed({ stepCount: -3, degreesPerSecond: 2000 })).toBe(-1);
  });
});
