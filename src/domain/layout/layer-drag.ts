import { clamp } from '../../utils/clamp';
import {
  getBox,
  getViewport,
  mapAxes,
  setBox,
  setViewport,
  type Axis,
  type Span,
} from './layer-geometry';
import type { Point } from './layer-transform';
import { MIN_SIDE, type Layer } from './layout-schema';
import { getSnapOffset, getSpanLines, type SnapLines } from './snapping';

/** -1 is the left or top edge, 1 the opposite edge, and 0 neither. */
type Side = -1 | 0 | 1;

/** The dragged part of a layer: a corner, an edge or, with both sides 0, its body. */
export type Handle = Record<Axis, Side>;

export type DragMode = 'move' | 'crop';

export interface LayerDrag {
  /** As it was when the drag began. */
  layer: Layer;
  handle: Handle;
  translation: Point;
  snapLines: SnapLines;
  snapDistance: Point;
}

const FRAME_SPAN = { start: 0, size: 1 };

export function isBody({ x, y }: Handle): boolean {
  return x === 0 && y === 0;
}

function getEdge({ start, size }: Span, side: Side): number {
  return side < 0 ? start : start + size;
}

/** Returns the size that `span` has with its edge on `side` at `position`. */
function getSizeAt(span: Span, side: Side, position: number): number {
  return span.size + (position - getEdge(span, side)) * side;
}

/** Moves the edge on `side`; the opposite edge stays. */
function resizeSpan(span: Span, side: Side, size: number): Span {
  return { start: side < 0 ? span.start + span.size - size : span.start, size };
}

/** Returns the size that the drag asks for on `axis`, with the edge snapped and inside `bounds`. */
function getDraggedSize(drag: LayerDrag, axis: Axis, bounds: Span): number {
  const span = getBox(drag.layer)[axis];
  const edge = getEdge(span, drag.handle[axis]) + drag.translation[axis];
  const snappedEdge = edge + getSnapOffset([edge], drag.snapLines[axis], drag.snapDistance[axis]);
  const position = clamp(snappedEdge, Math.max(0, bounds.start), Math.min(1, getEdge(bounds, 1)));
  return Math.max(MIN_SIDE, getSizeAt(span, drag.handle[axis], position));
}

function moveLayer({ layer, translation, snapLines, snapDistance }: LayerDrag): Layer {
  const box = getBox(layer);
  const movedBox = mapAxes((axis) => {
    const span = { ...box[axis], start: box[axis].start + translation[axis] };
    const offset = getSnapOffset(getSpanLines(span), snapLines[axis], snapDistance[axis]);
    return { ...span, start: span.start + offset };
  });
  return setBox(layer, movedBox);
}

/** Returns the one scale for both axes with which a dragged corner keeps the layer's shape. */
function getCornerScale(drag: LayerDrag): number {
  const { layer, handle } = drag;
  const box = getBox(layer);
  const scale = mapAxes((axis) => getDraggedSize(drag, axis, FRAME_SPAN) / box[axis].size);
  const maxScale = mapAxes(
    (axis) =>
      getSizeAt(box[axis], handle[axis], getEdge(FRAME_SPAN, handle[axis])) / box[axis].size,
  );
  return clamp(
    Math.abs(scale.x - 1) > Math.abs(scale.y - 1) ? scale.x : scale.y,
    MIN_SIDE / Math.min(layer.w, layer.h),
    Math.min(maxScale.x, maxScale.y),
  );
}

/** The body moves the layer, an edge changes its shape, and a corner scales it. */
export function applyMoveDrag(drag: LayerDrag): Layer {
  const { layer, handle } = drag;
  if (isBody(handle)) {
    return moveLayer(drag);
  }
  const box = getBox(layer);
  const isCorner = handle.x !== 0 && handle.y !== 0;
  const resizedBox = mapAxes((axis) => {
    const size = isCorner
      ? box[axis].size * getCornerScale(drag)
      : getDraggedSize(drag, axis, FRAME_SPAN);
    return resizeSpan(box[axis], handle[axis], size);
  });
  return setBox(layer, resizedBox);
}

/** An edge or corner trims the layer while its picture stays still. The body pans the picture. */
export function applyCropDrag(drag: LayerDrag, sourceAspectRatio: number): Layer {
  const { layer, handle, translation } = drag;
  const box = getBox(layer);
  const viewport = getViewport(layer, sourceAspectRatio);
  // Where the whole source would lie in the frame.
  const picture = mapAxes((axis) => {
    const size = box[axis].size / viewport[axis].size;
    const panOffset = isBody(handle) ? translation[axis] : 0;
    return { start: box[axis].start - viewport[axis].start * size + panOffset, size };
  });
  const trimmedBox = mapAxes((axis) =>
    resizeSpan(box[axis], handle[axis], getDraggedSize(drag, axis, picture[axis])),
  );
  const trimmedViewport = mapAxes((axis) => ({
    start: (trimmedBox[axis].start - picture[axis].start) / picture[axis].size,
    size: trimmedBox[axis].size / picture[axis].size,
  }));
  return setViewport(setBox(layer, trimmedBox), trimmedViewport);
}
