import type { ComponentType } from 'react';
import type { Drawing } from '../domain/title/drawing';

export interface Rasterizer {
  /** Writes a 1920 by 1080 PNG with alpha. Call it again only after the previous call settles. */
  writePng(drawing: Drawing, absolutePath: string): Promise<void>;
  /** The view that `writePng` draws in. Mount it once, on screen but behind the app. */
  Surface: ComponentType;
}
