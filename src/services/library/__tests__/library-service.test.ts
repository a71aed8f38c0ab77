import { createMediaSource, createShow } from '../../../../test/factories';
import { createFakePlatform } from '../../../../test/fakes/fake-platform';
import { startTestRuntime } from '../../../../test/test-runtime';
import { getSecretKey } from '../../document-secrets';
import { getDocumentPath } from '../storage-paths';

const clip = createMediaSource();
const show = createShow([clip]);

function startWithFiles(files: Record<string, string> = {}) {
  const platform = createFakePlatform();
  const allFiles = {
    [getDocumentPath(show.id)]: JSON.stringify(show),
    [clip.fileUri]: 'video',
    ...files,
  };
  Object.entries(allFiles).forEach(([path, text]) => platform.fileSystem.files.set(path, text));
  platform.secureStorage.values.set(getSecretKey(show.id, 'output', 'key'), 'secret');
  return startTestRuntime(platform);
}

beforeEach(() => jest.useFakeTimers());

it('reads a stored show whole', async () => {
  const { stores } = await startWithFiles();
  expect(stores.library.getState().documents).toEqual({ [show.id]: show });
});

it.each([
  ['{"formatVersion":1,"na', 'damaged'],
  ['{"formatVersion":1}', 'damaged'],
  ['{"formatVersion":2}', 'newerVersion'],
])('reports the file %s as %s and opens the others', async (text, errorCode) => {
  const { stores } = await startWithFiles({ 'shows/other.json': text });
  expect(stores.library.getState()).toMatchObject({
    documents: { [show.id]: show },
    unreadableFiles: [{ fileName: 'other.json', errorCode }],
  });
});

it('deletes no media while a file is unreadable', async () => {
  const { platform } = await startWithFiles({
    'shows/other.json': '{',
    'media/other.mp4': 'video',
  });
  expect(platform.fileSystem.files.has('media/other.mp4')).toBe(true);
});

it('deletes a show with its media and secrets', async () => {
  const { platform, services } = await startWithFiles();
  await services.library.deleteShow(show.id);
  expect([...platform.fileSystem.files.keys(), ...platform.secureStorage.values.keys()]).toEqual(
    [],
  );
});

it('keeps the media and secrets of a duplicate when its original is deleted', async () => {
  const { platform, services } = await startWithFiles();
  await services.library.duplicateShow(show);
  await services.library.deleteShow(show.id);
  expect(platform.fileSystem.files.has(clip.fileUri)).toBe(true);
  expect([...platform.secureStorage.values.values()]).toEqual(['secret']);
});
