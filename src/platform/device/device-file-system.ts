import RNFS from 'react-native-fs';
import NativeAtomicFile from '../../../specs/NativeAtomicFile';
import type { FileSystem } from '../file-system';

function resolvePath(path: string): string {
  return `${RNFS.DocumentDirectoryPath}/${path}`;
}

export const deviceFileSystem: FileSystem = {
  resolvePath,
  getUri: (path) => `file://${resolvePath(path).split('/').map(encodeURIComponent).join('/')}`,
  ensureDirectory: (path) => RNFS.mkdir(resolvePath(path)),
  async listFiles(directory) {
    const items = await RNFS.readDir(resolvePath(directory));
    return items
      .filter((item) => item.isFile())
      .map(({ name, size, mtime }) => ({
        name,
        byteCount: Number(size),
        modifiedAtMs: mtime?.getTime() ?? 0,
      }));
  },
  readText: (path) => RNFS.readFile(resolvePath(path), 'utf8'),
  writeTextAtomically: (path, text) => NativeAtomicFile.writeText(resolvePath(path), text),
  readBase64: (path) => RNFS.readFile(resolvePath(path), 'base64'),
  writeBase64: (path, base64) => RNFS.writeFile(resolvePath(path), base64, 'base64'),
  copyFile: (sourcePath, destinationPath) =>
    RNFS.copyFile(resolvePath(sourcePath), resolvePath(destinationPath)),
  // The picker returns the file URI of a temporary copy that belongs to the app.
  importFile: (pickedUri, destinationPath) =>
    RNFS.moveFile(
      decodeURIComponent(pickedUri.replace('file://', '')),
      resolvePath(destinationPath),
    ),
  async deleteFile(path) {
    if (await RNFS.exists(resolvePath(path))) {
      await RNFS.unlink(resolvePath(path));
    }
  },
  getFreeByteCount: async () => (await RNFS.getFSInfo()).freeSpace,
};
