import { FRAME_ASPECT_RATIO } from '../document/video-settings';
import type { DrawItem } from '../engine/scene-protocol';
import { getBoxAspectRatio } from '../layout/layer-geometry';
import { buildLayerTransform } from '../layout/layer-transform';
import type { Layer } from '../layout/layout-schema';

const IDENTITY_TRANSFORM = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1];

/** Fits the whole source into the frame. */
export function createFullFrameItem(sourceId: string): DrawItem {
  return {
    sourceId,
    transform: IDENTITY_TRANSFORM,
    boxAspectRatio: FRAME_ASPECT_RATIO,
    crop: { left: 0, right: 0, top: 0, bottom: 0 },
    fit: 'contain',
    opacity: 1,
  };
}

/** Fills the frame with the source. */
export function createBackgroundItem(sourceId: string): DrawItem {
  return { ...createFullFrameItem(sourceId), fit: 'cover' };
}

/** Fills the layer with what its crop leaves of the source. */
export function createLayerItem(layer: Layer): DrawItem {
  return {
    sourceId: layer.sourceId,
    transform: buildLayerTransform(layer),
    boxAspectRatio: getBoxAspectRatio(layer),
    crop: { left: layer.cropL, right: layer.cropR, top: layer.cropT, bottom: layer.cropB },
    fit: 'cover',
    opacity: layer.opacity,
  };
}
