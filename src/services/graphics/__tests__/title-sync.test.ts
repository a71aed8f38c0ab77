import { createShow } from '../../../../test/factories';
import { createTitleContent, createTitleSource } from '../../../../test/graphics-factories';
import { openTestShow } from '../../../../test/test-runtime';
import { waitUntil } from '../../../../test/wait-until';

async function openTitleShow() {
  const title = createTitleSource();
  const runtime = await openTestShow(createShow([title]));
  const { engine, fileSystem } = runtime.platform;

  /** Returns the content of the file that the engine was last told to show. */
  function readPicture() {
    const descriptor = engine.getLastCommand('setSources')?.sources[0];
    return descriptor?.kind === 'image'
      ? fileSystem.files.get(descriptor.path.replace('/app/', ''))
      : undefined;
  }

  const waitForText = (text: string) => waitUntil(() => readPicture()?.includes(text));
  await waitForText('Opening talk');
  return {
    ...runtime,
    title,
    readPicture,
    waitForText,
    countFiles: () => [...fileSystem.files.keys()].filter((path) => path.endsWith('.png')).length,
    setHeading: (heading: string) =>
      runtime.services.sources.updateSource(title, { content: createTitleContent({ heading }) }),
  };
}

it('never takes a title from the engine during an edit', async () => {
  const { platform, setHeading, waitForText } = await openTitleShow();
  platform.engine.commands.length = 0;
  setHeading('Questions');
  await waitForText('Questions');
  expect(platform.engine.getCommands('setSources').map(({ sources }) => sources.length)).toEqual([
    1,
  ]);
});

it('shows the last of several quick edits and keeps only its file', async () => {
  const { setHeading, waitForText, countFiles } = await openTitleShow();
  ['One', 'Two', 'Three'].forEach(setHeading);
  await waitForText('Three');
  expect(countFiles()).toBe(1);
});

it('keeps the previous picture and tells the operator when drawing fails', async () => {
  const { platform, stores, setHeading, readPicture } = await openTitleShow();
  platform.rasterizer.writePng = () => Promise.reject(new Error('No space'));
  setHeading('Questions');
  await waitUntil(() => stores.toasts.getState().toast?.message.includes('couldn’t be drawn'));
  expect(readPicture()).toContain('Opening talk');
});

it('deletes a removed title’s file', async () => {
  const { services, title, countFiles, readPicture } = await openTitleShow();
  services.sources.removeSource(title.id);
  await waitUntil(() => countFiles() === 0);
  expect(readPicture()).toBeUndefined();
});

it('draws the titles of a duplicated show again', async () => {
  const { services, stores, getDocument, countFiles, readPicture } = await openTitleShow();
  const original = getDocument();
  await services.show.closeShow();
  await waitUntil(() => countFiles() === 0);
  await services.library.duplicateShow(original);
  const documents = Object.values(stores.library.getState().documents);
  services.show.openShow(documents.find(({ id }) => id !== original.id)!);
  await waitUntil(readPicture);
  expect(readPicture()).toContain('Opening talk');
});
