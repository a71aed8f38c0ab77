import { createColorSource, createMediaSource, createShow } from '../../../../test/factories';
import { openTestShow } from '../../../../test/test-runtime';
import { KEY_BINDINGS } from '../keyboard-shortcuts';

async function openShow(fields = {}) {
  const sources = [createColorSource(), createMediaSource(), createColorSource()];
  const runtime = await openTestShow(createShow(sources, fields));
  return { ...runtime, sources, pressKey: runtime.platform.keyboard.pressKey };
}

it('sends a tile to Preview by its number', async () => {
  const { pressKey, getDocument, sources } = await openShow();
  pressKey('3');
  expect(getDocument().previewSourceId).toBe(sources[2].id);
});

it('cuts a tile to Program with Shift', async () => {
  const { pressKey, getDocument, sources } = await openShow();
  pressKey('3', { modifier: 'shift' });
  expect(getDocument().programSourceId).toBe(sources[2].id);
});

it('cuts once while Space is held', async () => {
  const { pressKey, getDocument, sources } = await openShow();
  pressKey('Space');
  pressKey('Space', { isRepeat: true });
  expect(getDocument().programSourceId).toBe(sources[1].id);
});

it('keeps stepping while an arrow key is held', async () => {
  const { pressKey, platform, sources } = await openShow();
  platform.engine.emitEvent({
    type: 'sourceStatus',
    sourceId: sources[1].id,
    status: 'ready',
    info: null,
  });
  pressKey('Right');
  pressKey('Right', { isRepeat: true });
  expect(platform.engine.getCommands('controlMedia')).toHaveLength(2);
});

it('ignores every key but the lock’s while locked', async () => {
  const { pressKey, platform } = await openShow({ locked: true });
  platform.engine.commands.length = 0;
  KEY_BINDINGS.filter(({ actionId }) => actionId !== 'toggleLock').forEach(({ shortcut }) =>
    pressKey(shortcut.key, shortcut),
  );
  expect(platform.engine.commands).toEqual([]);
});

it('unlocks with Cmd+L', async () => {
  const { pressKey, getDocument } = await openShow({ locked: true });
  pressKey('L', { modifier: 'command' });
  expect(getDocument().locked).toBe(false);
});
