import { FRAME_ASPECT_RATIO } from '../document/video-settings';
import type { Layer } from './layout-schema';

/** From the centre of a layer, in frame heights. No corner of a layer is this far from it. */
const CAMERA_DISTANCE = 2.2;

/** In fractions of the frame, with y down. */
export interface Point {
  x: number;
  y: number;
}

interface HomogeneousPoint extends Point {
  w: number;
}

/** A positive `rotY` turns the right edge away from the viewer, and a positive `rotX` the top. */
function transformPoint(layer: Layer, { x, y }: Point): HomogeneousPoint {
  const angleX = (layer.rotX * Math.PI) / 180;
  const angleY = (layer.rotY * Math.PI) / 180;
  const offsetX = (x - 0.5) * layer.w;
  const offsetY = (y - 0.5) * layer.h;
  const turnedDepth = offsetX * FRAME_ASPECT_RATIO * Math.sin(angleY);
  const depth = turnedDepth * Math.cos(angleX) - offsetY * Math.sin(angleX);
  const w = 1 + depth / CAMERA_DISTANCE;
  return {
    x: (layer.x + layer.w / 2) * w + offsetX * Math.cos(angleY),
    y: (layer.y + layer.h / 2) * w + offsetY * Math.cos(angleX) + turnedDepth * Math.sin(angleX),
    w,
  };
}

/** Returns the column-major 4x4 matrix from the unit square to the frame. */
export function buildLayerTransform(layer: Layer): number[] {
  const origin = transformPoint(layer, { x: 0, y: 0 });
  const buildAxisColumn = (unitPoint: Point): number[] => {
    const { x, y, w } = transformPoint(layer, unitPoint);
    return [x - origin.x, y - origin.y, 0, w - origin.w];
  };
  return [
    buildAxisColumn({ x: 1, y: 0 }),
    buildAxisColumn({ x: 0, y: 1 }),
    [0, 0, 1, 0],
    [origin.x, origin.y, 0, origin.w],
  ].flat();
}

/** Returns where the frame shows `point`, which is in fractions of the layer. */
export function projectPoint(layer: Layer, point: Point): Point {
  const { x, y, w } = transformPoint(layer, point);
  return { x: x / w, y: y / w };
}

/** Returns the corners as the frame shows them, starting at the top left. */
export function getLayerCorners(layer: Layer): [Point, Point, Point, Point] {
  return [
    projectPoint(layer, { x: 0, y: 0 }),
    projectPoint(layer, { x: 1, y: 0 }),
    projectPoint(layer, { x: 1, y: 1 }),
    projectPoint(layer, { x: 0, y: 1 }),
  ];
}

/** The corners run clockwise, so a point inside is on the same side of all four edges. */
export function containsPoint(layer: Layer, { x, y }: Point): boolean {
  const corners = getLayerCorners(layer);
  return corners.every((start, index) => {
    const end = corners[index + 1] ?? corners[0];
    return (end.x - start.x) * (y - start.y) >= (end.y - start.y) * (x - start.x);
  });
}
