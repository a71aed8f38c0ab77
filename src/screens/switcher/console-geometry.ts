import { FRAME_ASPECT_RATIO } from '../../domain/document/video-settings';
import type { Size } from '../../hooks/use-measured-size';

export const TABLET_GAP = 8;
export const PHONE_GAP = 6;
export const MIN_TOUCH_SIZE = 44;

const MIN_LANDSCAPE_CONTROLS_HEIGHT = 300;
const MIN_PORTRAIT_CONTROLS_HEIGHT = 450;
const MIN_PHONE_PANEL_HEIGHT = 180;
/** Everything below a phone's panel, with its gaps: T-bar, CUT and AUTO, and the tabs. */
const PHONE_TAKE_HEIGHTS = { stacked: 206, inline: 130 };

export interface TileGrid {
  columnCount: number;
  width: number;
  gap: number;
}

/** Returns the width of one of `columnCount` equal columns. */
export function getColumnWidth(width: number, columnCount: number, gap: number): number {
  return (width - gap * (columnCount - 1)) / columnCount;
}

/** A tile is 16:9, and its touch target is never lower than `MIN_TOUCH_SIZE`. */
export function getTileHeight({ width, columnCount, gap }: TileGrid): number {
  return Math.max(MIN_TOUCH_SIZE, getColumnWidth(width, columnCount, gap) / FRAME_ASPECT_RATIO);
}

function getGridHeight(grid: TileGrid, tileCount: number): number {
  return Math.ceil(tileCount / grid.columnCount) * (getTileHeight(grid) + grid.gap) - grid.gap;
}

/** Returns the height of a Program monitor that takes two of three columns. */
function getLargeProgramHeight(width: number, gap: number): number {
  return (2 * getColumnWidth(width, 3, gap) + gap) / FRAME_ASPECT_RATIO;
}

/** Four tiles line up under the two monitors. Six or nine fill the console's width. */
export function getLandscapeTabletGeometry(
  { width, height }: Size,
  tileCount: number,
): { monitorsWidth: number; grid: TileGrid } {
  const gap = TABLET_GAP;
  const maxMonitorsWidth = width - 2 * (MIN_TOUCH_SIZE + gap);
  const picturesHeight = height - MIN_LANDSCAPE_CONTROLS_HEIGHT - 2 * gap;
  if (tileCount === 4) {
    // A tile is half as high as a monitor, so the two rows are 1.5 monitors high.
    const monitorsWidth = Math.min(
      maxMonitorsWidth,
      (2 * picturesHeight * FRAME_ASPECT_RATIO) / 1.5,
    );
    return { monitorsWidth, grid: { columnCount: tileCount, width: monitorsWidth, gap } };
  }
  const grid = { columnCount: tileCount, width, gap };
  const monitorHeight = picturesHeight - getTileHeight(grid);
  return {
    monitorsWidth: Math.min(maxMonitorsWidth, 2 * monitorHeight * FRAME_ASPECT_RATIO + gap),
    grid,
  };
}

/** Four tiles take one row. Six or nine take two if the controls still fit. */
export function getPortraitTabletGrid({ width, height }: Size, tileCount: number): TileGrid {
  const gap = TABLET_GAP;
  const twoRowGrid = { columnCount: Math.ceil(tileCount / 2), width, gap };
  const controlsHeight =
    height - getLargeProgramHeight(width, gap) - getGridHeight(twoRowGrid, tileCount) - 2 * gap;
  return tileCount > 4 && controlsHeight >= MIN_PORTRAIT_CONTROLS_HEIGHT
    ? twoRowGrid
    : { columnCount: tileCount, width, gap };
}

/** Returns three columns, or five if nine tiles in three would exceed `maxPicturesHeight`. */
export function getPhoneGrid(
  width: number,
  maxPicturesHeight: number,
  tileCount: number,
): TileGrid {
  const grid = { columnCount: 3, width, gap: PHONE_GAP };
  const doesFit = getPhonePicturesHeight(grid, tileCount) <= maxPicturesHeight;
  return doesFit || tileCount < 9 ? grid : { ...grid, columnCount: 5 };
}

function getPhonePicturesHeight(grid: TileGrid, tileCount: number): number {
  return getLargeProgramHeight(grid.width, grid.gap) + grid.gap + getGridHeight(grid, tileCount);
}

/** The T-bar shares a row with CUT and AUTO when the panel would otherwise be too low. */
export function getPortraitPhoneGeometry(
  { width, height }: Size,
  tileCount: number,
): { grid: TileGrid; takeLayout: keyof typeof PHONE_TAKE_HEIGHTS } {
  const sharedHeight = height - MIN_PHONE_PANEL_HEIGHT;
  const grid = getPhoneGrid(width, sharedHeight - PHONE_TAKE_HEIGHTS.inline, tileCount);
  const takeHeight = sharedHeight - getPhonePicturesHeight(grid, tileCount);
  return { grid, takeLayout: takeHeight >= PHONE_TAKE_HEIGHTS.stacked ? 'stacked' : 'inline' };
}
