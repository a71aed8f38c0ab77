import { FRAME_ASPECT_RATIO } from '../../domain/document/video-settings';
import type { Size } from '../../hooks/use-measured-size';

export const TABLET_GAP = 8;
export const PHONE_GAP = 6;

const MIN_TOUCH_SIZE = 44;
/** A narrower tile has its name under the picture, which a label would hide. */
const MIN_LABELLED_TILE_WIDTH = 80;
const TILE_CAPTION_HEIGHT = 16;
/** The pictures' share of a phone's width in landscape. */
const LANDSCAPE_PHONE_PICTURES_FRACTION = 0.42;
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

export function hasTileCaptions({ width, columnCount, gap }: TileGrid): boolean {
  return getColumnWidth(width, columnCount, gap) < MIN_LABELLED_TILE_WIDTH;
}

export function getTileHeight(grid: TileGrid): number {
  const pictureHeight = getColumnWidth(grid.width, grid.columnCount, grid.gap) / FRAME_ASPECT_RATIO;
  return pictureHeight + (hasTileCaptions(grid) ? TILE_CAPTION_HEIGHT : 0);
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

/** Three columns, as wide as leaves a row for CUT and AUTO. The monitors take two rows of tiles. */
export function getLandscapePhoneGrid({ width, height }: Size, tileCount: number): TileGrid {
  const gap = PHONE_GAP;
  const rowCount = 2 + Math.ceil(tileCount / 3);
  const maxTileHeight = (height - MIN_TOUCH_SIZE - gap) / rowCount - gap;
  const maxWidth = 3 * maxTileHeight * FRAME_ASPECT_RATIO + 2 * gap;
  return {
    columnCount: 3,
    width: Math.min(width * LANDSCAPE_PHONE_PICTURES_FRACTION, maxWidth),
    gap,
  };
}

function getPhonePicturesHeight(grid: TileGrid, tileCount: number): number {
  return getLargeProgramHeight(grid.width, grid.gap) + grid.gap + getGridHeight(grid, tileCount);
}

/**
 * Where the panel would be too low, the T-bar shares a row with CUT and AUTO. If that is not
 * enough, nine tiles take five columns in place of three.
 */
export function getPortraitPhoneGeometry(
  { width, height }: Size,
  tileCount: number,
): { grid: TileGrid; takeLayout: keyof typeof PHONE_TAKE_HEIGHTS } {
  const sharedHeight = height - MIN_PHONE_PANEL_HEIGHT;
  const wideGrid = { columnCount: 3, width, gap: PHONE_GAP };
  const fitsThreeColumns =
    getPhonePicturesHeight(wideGrid, tileCount) + PHONE_TAKE_HEIGHTS.inline <= sharedHeight;
  const grid = fitsThreeColumns || tileCount < 9 ? wideGrid : { ...wideGrid, columnCount: 5 };
  const takeHeight = sharedHeight - getPhonePicturesHeight(grid, tileCount);
  return { grid, takeLayout: takeHeight >= PHONE_TAKE_HEIGHTS.stacked ? 'stacked' : 'inline' };
}
