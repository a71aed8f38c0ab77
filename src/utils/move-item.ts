import { clamp } from './clamp';

/** Returns a copy of `items` in which the item with `itemId` has moved by `offset` positions. */
export function moveItem<Item extends { id: string }>(
  items: readonly Item[],
  itemId: string,
  offset: number,
): Item[] {
  const result = [...items];
  const index = items.findIndex(({ id }) => id === itemId);
  if (index >= 0) {
    result.splice(clamp(index + offset, 0, items.length - 1), 0, ...result.splice(index, 1));
  }
  return result;
}
