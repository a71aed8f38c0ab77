import RNFS from 'react-native-fs';
import NativeAtomicFile from '../../../../specs/NativeAtomicFile';
import { deviceFileSystem } from '../device-file-system';

jest.mock('react-native', () => ({
  TurboModuleRegistry: { getEnforcing: () => ({ writeText: jest.fn() }) },
}));
jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
  readDir: jest.fn(),
  moveFile: jest.fn(),
  exists: async (path: string) => path === '/Documents/present.json',
  // The library rejects for a missing file.
  unlink: jest.fn(
    async (path) => path === '/Documents/present.json' || Promise.reject(new Error()),
  ),
  getFSInfo: async () => ({ totalSpace: 64_000, freeSpace: 9_000 }),
}));

it('escapes a file name in its URI', () => {
  expect(deviceFileSystem.getUri('Recordings/Q&A #1.mp4')).toBe(
    'file:///Documents/Recordings/Q%26A%20%231.mp4',
  );
});

it('lists files and leaves out directories', async () => {
  jest.mocked(RNFS.readDir).mockResolvedValue([
    { name: 'a.json', size: 12, mtime: new Date(5000), isFile: () => true },
    { name: 'media', size: 0, mtime: new Date(0), isFile: () => false },
  ] as RNFS.ReadDirItem[]);
  expect(await deviceFileSystem.listFiles('shows')).toEqual([
    { name: 'a.json', byteCount: 12, modifiedAtMs: 5000 },
  ]);
});

it('replaces text through the native module, since moveFile cannot overwrite on iOS', async () => {
  await deviceFileSystem.writeTextAtomically('shows/a.json', '{}');
  expect(NativeAtomicFile.writeText).toHaveBeenCalledWith('/Documents/shows/a.json', '{}');
});

it('imports a picked file by its decoded path', async () => {
  await deviceFileSystem.importFile('file:///tmp/My%20clip.mov', 'media/a.mov');
  expect(RNFS.moveFile).toHaveBeenCalledWith('/tmp/My clip.mov', '/Documents/media/a.mov');
});

it('deletes a file', async () => {
  await deviceFileSystem.deleteFile('present.json');
  expect(RNFS.unlink).toHaveBeenCalledWith('/Documents/present.json');
});

it('accepts the deletion of a missing file', async () => {
  await expect(deviceFileSystem.deleteFile('missing.json')).resolves.toBeUndefined();
});

it('reports the free space in bytes', async () => {
  expect(await deviceFileSystem.getFreeByteCount()).toBe(9_000);
});
