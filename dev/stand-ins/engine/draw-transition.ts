import { FRAME_ASPECT_RATIO } from '../../../src/domain/document/video-settings';
import type { SceneTransition } from '../../../src/domain/engine/scene-protocol';

/** From the centre to a corner, in frame widths. */
const CORNER_DISTANCE = Math.hypot(0.5, 0.5 / FRAME_ASPECT_RATIO);

/** Draws the share of `incoming` that shows at `position`. The context's frame is the unit square. */
export function drawTransition(
  context: CanvasRenderingContext2D,
  incoming: CanvasImageSource,
  type: SceneTransition['type'],
  position: number,
): void {
  context.save();
  context.beginPath();
  switch (type) {
    case 'cut':
      context.globalAlpha = Math.floor(position);
      break;
    case 'mix':
      context.globalAlpha = position;
      break;
    case 'wipe':
      context.rect(0, 0, position, 1);
      context.clip();
      break;
    case 'circle': {
      const radius = position * CORNER_DISTANCE;
      context.ellipse(0.5, 0.5, radius, radius * FRAME_ASPECT_RATIO, 0, 0, 2 * Math.PI);
      context.clip();
      break;
    }
    case 'videoWipe':
      context.globalAlpha = Math.round(position);
      break;
  }
  context.drawImage(incoming, 0, 0, 1, 1);
  context.restore();
}
