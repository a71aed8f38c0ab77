import { FRAME_ASPECT_RATIO } from '../document/video-settings';
import type { DrawItem } from '../engine/scene-protocol';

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
