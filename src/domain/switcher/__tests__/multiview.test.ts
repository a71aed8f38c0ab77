import { createColorSource, createShow } from '../../../../test/factories';
import { BLACK_SOURCE_ID as FREE } from '../../document/fields';
import { assignTile, changeTileCount, findAdjacentTile } from '../multiview';

it('swaps two tiles when a source that has one is assigned to another', () => {
  expect(assignTile(['a', 'b', 'c', FREE], 0, 'c')).toEqual(['c', 'b', 'a', FREE]);
});

it('frees only the chosen tile', () => {
  expect(assignTile(['a', 'b', 'c', FREE], 0, FREE)).toEqual([FREE, 'b', 'c', FREE]);
});

it('fills added tiles with the sources that have none', () => {
  const document = createShow(Array.from({ length: 5 }, () => createColorSource()));
  changeTileCount(document, 4);
  changeTileCount(document, 6);
  expect(document.multiview.tiles).toEqual([...document.sources.map(({ id }) => id), FREE]);
});

it('finds the previous tile past the start and past free tiles', () => {
  expect(findAdjacentTile(['a', 'b', 'c', FREE], 'a', -1)).toBe('c');
});
