import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FileSystem } from '../src/platform/file-system';

/** A `FileSystem` in a real directory. `importFile` takes an absolute path. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  function resolvePath(relativePath: string): string {
    const absolutePath = path.resolve(rootDirectory, relativePath);
    if (!absolutePath.startsWith(rootDirectory + path.sep)) {
      throw new RangeError(`relativePath must stay inside rootDirectory, received ${relativePath}`);
    }
    return absolutePath;
  }

  return {
    resolvePath,
    getUri: (relativePath) => pathToFileURL(resolvePath(relativePath)).href,
    ensureDirectory: async (directory) =>
      void (await fs.mkdir(resolvePath(directory), { recursive: true })),
    async listFiles(directory) {
      const names = await fs.readdir(resolvePath(directory));
      return Promise.all(
        names.map(async (name) => {
          const { size, mtimeMs } = await fs.stat(resolvePath(`${directory}/${name}`));
          return { name, byteCount: size, modifiedAtMs: mtimeMs };
        }),
      );
    },
    readText: (relativePath) => fs.readFile(resolvePath(relativePath), 'utf8'),
    async writeTextAtomically(relativePath, text) {
      const temporaryPath = resolvePath(`${relativePath}.tmp`);
      await fs.writeFile(temporaryPath, text, { flush: true });
      await fs.rename(temporaryPath, resolvePath(relativePath));
    },
    readBase64: (relativePath) => fs.readFile(resolvePath(relativePath), 'base64'),
    writeBase64: (relativePath, base64) =>
      fs.writeFile(resolvePath(relativePath), base64, 'base64'),
    copyFile: (sourcePath, destinationPath) =>
      fs.copyFile(resolvePath(sourcePath), resolvePath(destinationPath)),
    importFile: (absolutePath, destinationPath) =>
      fs.copyFile(absolutePath, resolvePath(destinationPath)),
    deleteFile: (relativePath) => fs.rm(resolvePath(relativePath), { force: true }),
    async getFreeByteCount() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}
