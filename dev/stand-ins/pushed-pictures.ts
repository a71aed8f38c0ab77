import { createEmitter } from '../../src/utils/emitter';

export interface PushedImage {
  sourceId: string;
  image: ImageBitmap;
}

/** Carries pictures to an engine's `pushed` sources, as native code does on a device. */
export const pushedPictures = createEmitter<PushedImage>();
