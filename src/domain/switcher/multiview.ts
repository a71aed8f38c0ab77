import type { ShowDocument } from '../document/document-schema';
import { BLACK_SOURCE_ID } from '../document/fields';
import { TILE_COUNTS } from './switcher-schema';

export function resizeTiles(tiles: readonly string[], tileCount: number): string[] {
  return Array.from({ length: tileCount }, (_, index) => tiles[index] ?? BLACK_SOURCE_ID);
}

/** Puts `sourceId` on the first free tile. A full grid grows from 4 to 6 to 9. */
export function fillFreeTile(tiles: readonly string[], sourceId: string): string[] {
  const largerCount = TILE_COUNTS.find((count) => count > tiles.length) ?? tiles.length;
  const availableTiles = tiles.includes(BLACK_SOURCE_ID) ? tiles : resizeTiles(tiles, largerCount);
  const freeIndex = availableTiles.indexOf(BLACK_SOURCE_ID);
  return availableTiles.map((tile, index) => (index === freeIndex ? sourceId : tile));
}

/** Returns the source `offset` tiles from `sourceId`, skipping free tiles and wrapping around. */
export function findAdjacentTile(
  tiles: readonly string[],
  sourceId: string,
  offset: 1 | -1,
): string | undefined {
  const sourceIds = tiles.filter((tile) => tile !== BLACK_SOURCE_ID);
  const index = sourceIds.indexOf(sourceId);
  return index < 0 ? sourceIds[0] : sourceIds.at((index + offset) % sourceIds.length);
}

/** Puts `sourceId` on tile `tileIndex`. If another tile shows it already, the two swap. */
export function assignTile(
  tiles: readonly string[],
  tileIndex: number,
  sourceId: string,
): string[] {
  return tiles.map((tile, index) => {
    if (index === tileIndex) {
      return sourceId;
    }
    return tile === sourceId && sourceId !== BLACK_SOURCE_ID ? (tiles[tileIndex] ?? tile) : tile;
  });
}

/** Added tiles take the sources that have none. Mutates `document`. */
export function changeTileCount(document: ShowDocument, tileCount: number): void {
  const { tiles } = document.multiview;
  const unassignedSourceIds = document.sources
    .map(({ id }) => id)
    .filter((id) => !tiles.includes(id));
  document.multiview.tiles = resizeTiles([...tiles, ...unassignedSourceIds], tileCount);
}
