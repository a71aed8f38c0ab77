import { getLayerCorners, type Point } from '../../domain/layout/layer-transform';
import type { Layer } from '../../domain/layout/layout-schema';

/** Where a view shows the frame, in points. */
export interface FrameArea {
  /** The space around the frame. */
  margin: number;
  width: number;
  height: number;
}

export function convertToViewPoint({ margin, width, height }: FrameArea, point: Point): Point {
  return { x: margin + point.x * width, y: margin + point.y * height };
}

export function convertToFramePoint({ margin, width, height }: FrameArea, point: Point): Point {
  return { x: (point.x - margin) / width, y: (point.y - margin) / height };
}

/** Returns an SVG path through `points`, which are in fractions of the frame. */
export function buildLinePath(area: FrameArea, points: Point[]): string {
  const viewPoints = points.map((point) => convertToViewPoint(area, point));
  return `M${viewPoints.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function buildOutlinePath(area: FrameArea, layers: readonly Layer[]): string {
  return layers.map((layer) => `${buildLinePath(area, getLayerCorners(layer))}Z`).join('');
}
