import { CHANNEL_TARGET } from '../audio/channel-target';
import { LAYER_TARGET } from '../layouts/layer-target';
import { ZOOM_TARGET } from '../ptz/zoom-target';
import { CLIP_TARGET } from './clip-target';
import type { WheelTarget } from './wheel-target';

/**
 * The first target that the selection has gets the wheel: a channel, then a layer, then the source
 * on the selected bus. With none, the wheel sets the transition's duration.
 */
export const WHEEL_TARGETS: readonly WheelTarget[] = [
  CHANNEL_TARGET,
  LAYER_TARGET,
  CLIP_TARGET,
  ZOOM_TARGET,
];
