import { getBox, mapAxes, type Axis, type Span } from './layer-geometry';
import type { Layer } from './layout-schema';

/** The frame's edges, its centre and its safe margins. */
const FRAME_LINES = [0, 0.05, 0.5, 0.95, 1];
const ALIGNMENT_TOLERANCE = 0.0002;

/** Positions on each axis, in fractions of the frame. */
export type SnapLines = Record<Axis, number[]>;

export function getSpanLines({ start, size }: Span): number[] {
  return [start, start + size / 2, start + size];
}

export function buildSnapLines(otherLayers: readonly Layer[]): SnapLines {
  return mapAxes((axis) => [
    ...new Set([
      ...FRAME_LINES,
      ...otherLayers.flatMap((layer) => getSpanLines(getBox(layer)[axis])),
    ]),
  ]);
}

/** Returns the shortest move that puts one of `positions` on a line, or 0 beyond `maxDistance`. */
export function getSnapOffset(positions: number[], lines: number[], maxDistance: number): number {
  const [shortestOffset = 0] = positions
    .flatMap((position) => lines.map((line) => line - position))
    .filter((offset) => Math.abs(offset) <= maxDistance)
    .sort((left, right) => Math.abs(left) - Math.abs(right));
  return shortestOffset;
}

/** Returns the lines on which an edge or the centre of `layer` lies. */
export function findAlignedLines(layer: Layer, lines: SnapLines): SnapLines {
  return mapAxes((axis) => {
    const positions = getSpanLines(getBox(layer)[axis]);
    return lines[axis].filter((line) =>
      positions.some((position) => Math.abs(position - line) < ALIGNMENT_TOLERANCE),
    );
  });
}
