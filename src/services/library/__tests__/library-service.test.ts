import { createMediaSource, createShow } from '../../../../test/factories';
import { createFakePlatform } from '../../../../test/fakes/fake-platform';
import { startTestRuntime } from '../../../../test/test-runtime';
import { createRtmpOutput } from '../../../domain/output/output-schema';
import { getStreamAddressKey } from '../../output/stream-secrets';
import { getDocumentPath } from '../storage-paths';

const clip = createMediaSource();
const stream = { ...createRtmpOutput('Stream'), url: 'rtmp://host.test/live' };
const show = createShow([clip], { outputs: [stream] });

function startWithFiles(files: Record<string, string> = {}) {
  const platform = createFakePlatform();
  const allFiles = {
    [getDocumentPath(show.id)]: JSON.stringify(show),
    [clip.fileUri]: 'video',
    ...files,
  };
  Object.entries(allFiles).forEach(([path, text]) => platform.fileSystem.files.set(path, text));
  platform.secureStorage.values.set(getStreamAddressKey(show.id, stream), 'secret');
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
    unreadableFiles: [{ documentId: 'other', errorCode }],
  });
});

it('deletes no media while a file is unreadable', async () => {
  const { platform } = await startWithFiles({
    'shows/other.json': '{',
    'media/other.mp4': 'video',
  });
  expect(platform.fileSystem.files.has('media/other.mp4')).toBe(true);
});

it('tells a read error from a damaged file', async () => {
  const { platform, services, stores } = await startWithFiles();
  platform.fileSystem.readText = () => Promise.reject(new Error('EIO'));
  platform.fileSystem.readBase64 = () => Promise.reject(new Error('EIO'));
  await services.library.loadLibrary();
  expect(stores.library.getState().unreadableFiles).toEqual([
    { documentId: show.id, errorCode: 'readFailed' },
  ]);
});

it('keeps the secrets of a damaged show', async () => {
  const { platform } = await startWithFiles({ [getDocumentPath(show.id)]: '{' });
  expect([...platform.secureStorage.values.values()]).toEqual(['secret']);
});

it('deletes damaged files on request, and keeps one from a newer version', async () => {
  const { platform, services } = await startWithFiles({
    [getDocumentPath(show.id)]: '{',
    'shows/newer.json': '{"formatVersion":2}',
  });
  await services.library.deleteDamagedFiles();
  expect(await platform.fileSystem.listFiles('shows')).toMatchObject([{ name: 'newer.json' }]);
});

it('deletes the key for a former host when the show closes', async () => {
  const { platform, services } = await startWithFiles();
  services.show.openShow(show);
  await services.outputs.saveStreamOutput({ ...stream, url: 'rtmp://other.test/live' }, 'new-key');
  await services.show.closeShow();
  expect([...platform.secureStorage.values.values()]).toEqual([expect.stringContaining('new-key')]);
});

it('deletes at launch the secrets that an interrupted deletion left', async () => {
  const { platform } = await startWithFiles();
  platform.fileSystem.files.delete(getDocumentPath(show.id));
  await startTestRuntime(platform);
  expect(platform.secureStorage.values.size).toBe(0);
});

it("keeps the secrets of a show that is opened during another device's deletion", async () => {
  const { platform, services, stores } = await startWithFiles();
  const storedShow = stores.library.getState().documents[show.id];
  const { deleteFile } = platform.fileSystem;
  platform.fileSystem.deleteFile = (path) => {
    services.show.openShow(storedShow);
    return deleteFile(path);
  };
  await services.library.applyRemoteDeletion(storedShow);
  await services.show.closeShow();
  expect([...platform.secureStorage.values.values()]).toEqual(['secret']);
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
