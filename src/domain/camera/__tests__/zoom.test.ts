import { clampZoom, findActivePreset, getZoomPresets } from '../zoom';

it('offers an ultra-wide preset only with such a lens', () => {
  expect(getZoomPresets({ minZoom: 0.6, maxZoom: 8 })).toEqual([0.6, 1, 2]);
  expect(getZoomPresets({ minZoom: 1, maxZoom: 8 })).toEqual([1, 2]);
});

it('marks the preset below a pinched zoom', () => {
  expect(findActivePreset([0.5, 1, 2], 1.7)).toBe(1);
});

it('stops at ten times on a camera that allows more', () => {
  expect(clampZoom(60, { minZoom: 1, maxZoom: 120 })).toBe(10);
});
