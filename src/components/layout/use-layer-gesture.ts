import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { FRAME_ASPECT_RATIO } from '../../domain/document/video-settings';
import { applyCropDrag, applyMoveDrag } from '../../domain/layout/layer-drag';
import { findLayerHit, type LayerHit } from '../../domain/layout/layer-hit-test';
import type { Point } from '../../domain/layout/layer-transform';
import type { Layer } from '../../domain/layout/layout-schema';
import { buildSnapLines, findAlignedLines, type SnapLines } from '../../domain/layout/snapping';
import { useRuntime } from '../../hooks/use-runtime';
import { getPictureInfo } from '../../stores/source-store';
import { createId } from '../../utils/create-id';
import { convertToFramePoint, type FrameArea } from './canvas-geometry';

const TOUCH_RADIUS = 22;
const SNAP_DISTANCE = 6;
const MIN_DRAG_DISTANCE = 3;
const NO_GUIDES: SnapLines = { x: [], y: [] };

export interface LayerGestureOptions {
  layers: readonly Layer[];
  selectedLayer: Layer | undefined;
  /** Makes the first touch on a layer only select it, so that an accidental touch changes nothing. */
  requiresSelection?: boolean;
  onSelect(layerId: string | null): void;
  /** `gestureId` is the same for all steps of one drag. */
  onChange(layer: Layer, gestureId: string): void;
}

interface ActiveDrag extends LayerHit {
  gestureId: string;
  startPoint: Point;
}

/** Selects, moves, resizes and crops layers. Also returns the guides that the drag has snapped to. */
export function useLayerGesture(
  area: FrameArea,
  { layers, selectedLayer, requiresSelection = false, onSelect, onChange }: LayerGestureOptions,
): [PanGesture, SnapLines] {
  const { stores } = useRuntime();
  const [guides, setGuides] = useState(NO_GUIDES);
  const activeDrag = useRef<ActiveDrag | null>(null);

  function convertDistance(distance: number): Point {
    return { x: distance / area.width, y: distance / area.height };
  }

  /** A source that reports no size, such as a colour, has the frame's shape. */
  function getSourceAspectRatio(sourceId: string): number {
    const info = getPictureInfo(stores.sources.getState(), sourceId);
    return info ? info.width / info.height : FRAME_ASPECT_RATIO;
  }

  function beginDrag(touch: Point): void {
    const startPoint = convertToFramePoint(area, touch);
    const hit = findLayerHit(layers, selectedLayer, startPoint, convertDistance(TOUCH_RADIUS));
    const canDrag = hit && (!requiresSelection || hit.layer.id === selectedLayer?.id);
    activeDrag.current = canDrag ? { ...hit, startPoint, gestureId: createId() } : null;
    Keyboard.dismiss();
    onSelect(hit?.layer.id ?? null);
  }

  function updateDrag(touch: Point): void {
    if (!activeDrag.current) {
      return;
    }
    const { layer, handle, startPoint, gestureId } = activeDrag.current;
    const point = convertToFramePoint(area, touch);
    const drag = {
      layer,
      handle,
      translation: { x: point.x - startPoint.x, y: point.y - startPoint.y },
      snapLines: buildSnapLines(layers.filter(({ id }) => id !== layer.id)),
      snapDistance: convertDistance(SNAP_DISTANCE),
    };
    const draggedLayer =
      stores.dragMode.getState().dragMode === 'crop'
        ? applyCropDrag(drag, getSourceAspectRatio(layer.sourceId))
        : applyMoveDrag(drag);
    // Another finger may have cut the layer to another source meanwhile.
    const { sourceId } = layers.find(({ id }) => id === layer.id) ?? layer;
    onChange({ ...draggedLayer, sourceId }, gestureId);
    setGuides(findAlignedLines(draggedLayer, drag.snapLines));
  }

  const gesture = Gesture.Pan()
    .withTestId('layer-drag')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(beginDrag)
    .onUpdate(updateDrag)
    .onFinalize(() => setGuides(NO_GUIDES));
  return [gesture, guides];
}
