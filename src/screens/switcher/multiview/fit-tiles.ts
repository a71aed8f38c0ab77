import { FRAME_ASPECT_RATIO } from '../../../domain/document/video-settings';
import type { Size } from '../../../hooks/use-measured-size';

/** Returns the largest width at which `tileCount` 16:9 tiles fit into `area`. */
export function fitTileWidth(tileCount: number, area: Size, gap: number): number {
  const widths = Array.from({ length: tileCount }, (_, index) => {
    const columnCount = index + 1;
    const rowCount = Math.ceil(tileCount / columnCount);
    const maxHeight = (area.height - gap * (rowCount - 1)) / rowCount;
    return Math.min(
      (area.width - gap * (columnCount - 1)) / columnCount,
      maxHeight * FRAME_ASPECT_RATIO,
    );
  });
  // Rounding down keeps a full row from wrapping.
  return Math.max(0, Math.floor(Math.max(...widths) * 2) / 2);
}
