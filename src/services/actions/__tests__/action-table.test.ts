import { createColorSource, createMediaSource, createShow } from '../../../../test/factories';
import { openTestShow } from '../../../../test/test-runtime';
import type { ShowDocument } from '../../../domain/document/document-schema';
import type { ActionId } from '../../../domain/switcher/action-ids';
import { ACTIONS, runAction } from '../action-table';

const programClip = createMediaSource({ name: 'On air' });
const previewClip = createMediaSource({ name: 'Next' });
const color = createColorSource();

async function openConsole(fields: Partial<ShowDocument> = {}) {
  const runtime = await openTestShow(createShow([programClip, previewClip, color], fields));
  return {
    ...runtime,
    engine: runtime.platform.engine,
    run: (...actionIds: ActionId[]) => actionIds.forEach((id) => runAction(runtime, id)),
  };
}

beforeEach(() => jest.useFakeTimers());

it('gives no two actions the same shortcut', () => {
  const shortcuts = Object.values(ACTIONS).flatMap(({ shortcut }) =>
    shortcut ? [`${shortcut.modifier} ${shortcut.key}`] : [],
  );
  expect(new Set(shortcuts).size).toBe(shortcuts.length);
});

it('takes a tile straight to Program', async () => {
  const { run, getDocument } = await openConsole();
  run('programTile3');
  expect(getDocument().programSourceId).toBe(color.id);
});

it('leaves Program alone when the tile is free', async () => {
  const { run, getDocument } = await openConsole();
  run('programTile4');
  expect(getDocument().programSourceId).toBe(programClip.id);
});

it('steps the clip on Preview by default', async () => {
  const { run, engine } = await openConsole();
  run('stepBackward');
  expect(engine.getLastCommand('controlMedia')).toMatchObject({
    sourceId: previewClip.id,
    action: 'step',
    frameCount: -1,
  });
});

it('controls the clip on Program once that is chosen', async () => {
  const { run, engine } = await openConsole();
  run('toggleControlledBus', 'goToStart');
  expect(engine.getLastCommand('controlMedia')).toMatchObject({ sourceId: programClip.id });
});

it('returns control to Preview after a take', async () => {
  const { run, stores } = await openConsole();
  run('toggleControlledBus', 'cut');
  expect(stores.selection.getState().bus).toBe('preview');
});

it('pauses a playing clip', async () => {
  const { run, engine } = await openConsole();
  engine.emitEvent({
    type: 'mediaPosition',
    sourceId: previewClip.id,
    positionUs: 0,
    isPlaying: true,
  });
  run('togglePlayback');
  expect(engine.getLastCommand('controlMedia')).toMatchObject({ action: 'pause' });
});

it('says why a disabled action did not run', async () => {
  const { run, stores } = await openConsole();
  run('previewTile3', 'togglePlayback');
  expect(stores.toasts.getState().toast?.message).toBe('Put a clip on Preview to control it.');
});

it('sends the key to the engine', async () => {
  const { run, engine } = await openConsole({ dskSourceId: color.id });
  run('toggleKey');
  expect(engine.getLastCommand('setScene')?.scene.downstreamKey?.sourceId).toBe(color.id);
});

it('runs nothing but unlocking while locked', async () => {
  const { run, engine, getDocument } = await openConsole({ locked: true, dskSourceId: color.id });
  const [documentBefore, commandCount] = [getDocument(), engine.commands.length];
  run(...(Object.keys(ACTIONS) as ActionId[]).filter((id) => id !== 'toggleLock'));
  expect(getDocument()).toBe(documentBefore);
  expect(engine.commands).toHaveLength(commandCount);
});
