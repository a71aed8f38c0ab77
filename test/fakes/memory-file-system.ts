import type { FileSystem } from '../../src/platform/file-system';

/** Tests read and change `files` and `disk` directly. */
export function createMemoryFileSystem() {
  const files = new Map<string, string>();
  const disk = { freeByteCount: 64e9 };

  async function readText(path: string) {
    const text = files.get(path);
    if (text === undefined) {
      throw new Error(`No file at ${path}`);
    }
    return text;
  }

  async function writeText(path: string, text: string) {
    if (disk.freeByteCount < text.length) {
      throw new Error(`No space for ${path}`);
    }
    files.set(path, text);
  }

  const fileSystem: FileSystem = {
    resolvePath: (path) => `/app/${path}`,
    getUri: (path) => `file:///app/${path}`,
    ensureDirectory: async () => undefined,
    listFiles: async (directory) =>
      [...files]
        .filter(([path]) => path.startsWith(`${directory}/`))
        .map(([path, text]) => ({
          name: path.slice(directory.length + 1),
          byteCount: text.length,
          modifiedAtMs: 0,
        })),
    readText,
    writeTextAtomically: writeText,
    readBase64: readText,
    writeBase64: writeText,
    copyFile: async (sourcePath, destinationPath) =>
      writeText(destinationPath, await readText(sourcePath)),
    importFile: (pickedUri, destinationPath) => writeText(destinationPath, pickedUri),
    deleteFile: async (path) => void files.delete(path),
    getFreeByteCount: async () => disk.freeByteCount,
  };
  return { ...fileSystem, files, disk };
}
