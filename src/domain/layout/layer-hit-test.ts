import type { Handle } from './layer-drag';
import { containsPoint, projectPoint, type Point } from './layer-transform';
import type { Layer } from './layout-schema';

const SIDES = [-1, 0, 1] as const;
const BODY: Handle = { x: 0, y: 0 };

/** Four corners, four edges and the body. */
export const HANDLES: Handle[] = SIDES.flatMap((y) => SIDES.map((x) => ({ x, y })));

export interface LayerHit {
  layer: Layer;
  handle: Handle;
}

export function getHandlePoint(layer: Layer, { x, y }: Handle): Point {
  return projectPoint(layer, { x: (x + 1) / 2, y: (y + 1) / 2 });
}

/** The body's centre competes with the other handles, so that a small layer can still be moved. */
function findNearestHandle(layer: Layer, point: Point, touchRadius: Point): Handle | undefined {
  const getDistance = (handle: Handle): number => {
    const { x, y } = getHandlePoint(layer, handle);
    return Math.hypot((x - point.x) / touchRadius.x, (y - point.y) / touchRadius.y);
  };
  return HANDLES.filter((handle) => getDistance(handle) <= 1).sort(
    (left, right) => getDistance(left) - getDistance(right),
  )[0];
}

/**
 * Returns what a touch at `point` hits: a handle of the selected layer, or else the front layer.
 * The selected layer also wins over one in front that is at least as large, which could hide it.
 */
export function findLayerHit(
  layers: readonly Layer[],
  selectedLayer: Layer | undefined,
  point: Point,
  touchRadius: Point,
): LayerHit | undefined {
  const handle = selectedLayer && findNearestHandle(selectedLayer, point, touchRadius);
  if (handle) {
    return { layer: selectedLayer, handle };
  }
  const frontLayer = layers.filter((layer) => containsPoint(layer, point)).at(-1);
  if (!frontLayer) {
    return undefined;
  }
  const keepsSelection =
    selectedLayer &&
    containsPoint(selectedLayer, point) &&
    selectedLayer.w * selectedLayer.h <= frontLayer.w * frontLayer.h;
  return { layer: keepsSelection ? selectedLayer : frontLayer, handle: BODY };
}
