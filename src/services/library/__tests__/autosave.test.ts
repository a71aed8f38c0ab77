import { createShow } from '../../../../test/factories';
import { openTestShow } from '../../../../test/test-runtime';
import { getDocumentPath } from '../storage-paths';

async function openEditedShow() {
  const runtime = await openTestShow(createShow());
  const renameShow = (name: string) =>
    runtime.stores.document.getState().editDocument((draft) => (draft.name = name));
  const readSavedName = () =>
    JSON.parse(runtime.platform.fileSystem.files.get(getDocumentPath(documentId))!).name;
  const documentId = runtime.getDocument().id;
  renameShow('Edited');
  return { ...runtime, renameShow, readSavedName };
}

beforeEach(() => jest.useFakeTimers());

it('saves 1 s after a change', async () => {
  const { readSavedName } = await openEditedShow();
  await jest.advanceTimersByTimeAsync(999);
  expect(readSavedName()).toBe('Sunday');
  await jest.advanceTimersByTimeAsync(1);
  expect(readSavedName()).toBe('Edited');
});

it('is not postponed by further changes', async () => {
  const { renameShow, readSavedName } = await openEditedShow();
  await jest.advanceTimersByTimeAsync(900);
  renameShow('Edited again');
  await jest.advanceTimersByTimeAsync(100);
  expect(readSavedName()).toBe('Edited again');
});

it('saves when the app leaves the foreground', async () => {
  const { platform, readSavedName } = await openEditedShow();
  platform.lifecycle.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(readSavedName()).toBe('Edited');
});

it('saves when the show closes', async () => {
  const { services, readSavedName } = await openEditedShow();
  await services.show.closeShow();
  expect(readSavedName()).toBe('Edited');
});

it('retries a failed save', async () => {
  const { platform, stores, readSavedName } = await openEditedShow();
  platform.fileSystem.disk.freeByteCount = 0;
  await jest.advanceTimersByTimeAsync(1000);
  expect(stores.document.getState().saveStatus).toBe('failed');
  platform.fileSystem.disk.freeByteCount = 1e9;
  await jest.advanceTimersByTimeAsync(5000);
  expect(readSavedName()).toBe('Edited');
});

it('keeps the show open when its last save fails', async () => {
  const { platform, services, getDocument } = await openEditedShow();
  platform.fileSystem.disk.freeByteCount = 0;
  await expect(services.show.closeShow()).rejects.toThrow('“Edited” couldn’t be saved');
  expect(getDocument().name).toBe('Edited');
});
