import { createColorSource, createMediaSource, createShow } from '../../../../test/factories';
import { BLACK_SOURCE_ID } from '../../document/fields';
import { addSource, removeSource } from '../source-edits';

it('puts the first source on Program and the second on Preview', () => {
  const sources = [createColorSource(), createColorSource(), createColorSource()];
  expect(createShow(sources)).toMatchObject({
    programSourceId: sources[0].id,
    previewSourceId: sources[1].id,
  });
});

it('leaves Program black while an output runs', () => {
  const document = createShow();
  addSource(document, createColorSource(), { isOutputRunning: true });
  expect(document.programSourceId).toBe(BLACK_SOURCE_ID);
});

it.each([
  [4, 4],
  [5, 6],
  [7, 9],
  [10, 9],
])('gives %i sources a grid of %i tiles', (sourceCount, expectedTileCount) => {
  const document = createShow(Array.from({ length: sourceCount }, () => createColorSource()));
  expect(document.multiview.tiles).toHaveLength(expectedTileCount);
});

it('gives a clip with sound a channel that follows video', () => {
  const clip = createMediaSource();
  expect(createShow([clip]).audio.channels[0]).toMatchObject({
    inputRef: clip.id,
    followsVideo: true,
  });
});

it('leaves no reference to a removed source', () => {
  const clip = createMediaSource();
  const document = createShow([clip], {
    dskSourceId: clip.id,
    dskOn: true,
    transition: { type: 'videoWipe', durationMs: 1000, wipeSourceId: clip.id },
  });
  document.outputs[0].matrixSource = clip.id;
  removeSource(document, clip.id);
  expect(JSON.stringify(document)).not.toContain(clip.id);
});
