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
