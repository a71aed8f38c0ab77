import { createColorSource, createMediaSource, createShow } from '../../../../test/factories';
import { createTitleSource } from '../../../../test/graphics-factories';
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

describe('the key of a show that gets a title', () => {
  it('takes the first title that is not a full card, and stays off', () => {
    const sources = [createTitleSource({ template: 'card' }), createTitleSource()];
    expect(createShow(sources)).toMatchObject({ dskSourceId: sources[1].id, dskOn: false });
  });

  it('keeps a source that the operator chose', () => {
    const logo = createColorSource();
    const document = createShow([logo], { dskSourceId: logo.id, dskOn: true });
    addSource(document, createTitleSource(), { isOutputRunning: false });
    expect(document).toMatchObject({ dskSourceId: logo.id, dskOn: true });
  });

  it('stays empty if the operator cleared it after the first title', () => {
    const document = createShow([createTitleSource()], { dskSourceId: null });
    addSource(document, createTitleSource(), { isOutputRunning: false });
    expect(document.dskSourceId).toBeNull();
  });
});
