import type { PtzControl } from '../../../src/domain/engine/ndi-protocol';
import type { EngineSourceDescriptor } from '../../../src/domain/engine/protocol';
import type { MediaControl } from '../../../src/domain/engine/source-protocol';

export interface Picture {
  image: CanvasImageSource;
  width: number;
  height: number;
  /** Changes whenever the image does. */
  revision: string;
}

export interface StandInSource {
  getPicture(): Picture | null;
  /** Returns a clip's frame at a share of its length, without moving its playhead. */
  getWipePicture?(position: number): Picture | null;
  audioNode?: AudioNode;
  /** Applies a changed descriptor, or returns false if the source must be opened again. */
  updateDescriptor?(descriptor: EngineSourceDescriptor): boolean;
  controlMedia?(control: MediaControl): void;
  controlPtz?(control: PtzControl): void;
  close?(): void;
}
