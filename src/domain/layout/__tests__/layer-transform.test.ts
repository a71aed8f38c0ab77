import { createTestLayer } from '../../../../test/layout-factories';
import {
  buildLayerTransform,
  containsPoint,
  getLayerCorners,
  projectPoint,
} from '../layer-transform';

it('scales and moves a flat layer', () => {
  const transform = buildLayerTransform(createTestLayer({ x: 0.5, y: 0.25, w: 0.25, h: 0.75 }));
  expect(transform).toEqual([0.25, 0, 0, 0, 0, 0.75, 0, 0, 0, 0, 1, 0, 0.5, 0.25, 0, 1]);
});

it('keeps the centre of a rotated layer still', () => {
  const layer = createTestLayer({ x: 0.1, rotX: 30, rotY: -50 });
  expect(projectPoint(layer, { x: 0.5, y: 0.5 })).toEqual({ x: 0.35, y: 0.5 });
});

it('shortens the right edge and lengthens the left with a positive rotY', () => {
  const [topLeft, topRight, bottomRight, bottomLeft] = getLayerCorners(
    createTestLayer({ rotY: 40 }),
  );
  expect(bottomRight.y - topRight.y).toBeLessThan(0.5);
  expect(bottomLeft.y - topLeft.y).toBeGreaterThan(0.5);
});

it('makes the top edge shorter than the bottom with a positive rotX', () => {
  const [topLeft, topRight, bottomRight, bottomLeft] = getLayerCorners(
    createTestLayer({ rotX: 40 }),
  );
  expect(topRight.x - topLeft.x).toBeLessThan(bottomRight.x - bottomLeft.x);
});

it('keeps every corner of a full-frame layer in front of the camera', () => {
  const layer = createTestLayer({ x: 0, y: 0, w: 1, h: 1, rotX: 30, rotY: 89 });
  const transform = buildLayerTransform(layer);
  expect(transform[15] + Math.min(0, transform[3]) + Math.min(0, transform[7])).toBeGreaterThan(0);
});

it('tests a point against the rotated outline', () => {
  const layer = createTestLayer({ rotY: 60 });
  expect(containsPoint(layer, { x: 0.55, y: 0.5 })).toBe(true);
  expect(containsPoint(layer, { x: 0.7, y: 0.5 })).toBe(false);
});
