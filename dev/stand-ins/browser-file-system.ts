import type { FileSystem } from '../../src/platform/file-system';
import { dataDirectory, deviceId } from '../preview-settings';
import { simulatedFreeByteCount } from './simulated-disk';

/** Returns the preview server's URL of a path that the app handed to the engine. */
export function getFileUrl(absolutePath: string): string {
  return `/dev/files${absolutePath.slice(dataDirectory.length).split('/').map(encodeURIComponent).join('/')}`;
}

/** PUT replaces the file and PATCH appends to it. */
export async function uploadFile(
  absolutePath: string,
  body: Blob,
  method: 'PUT' | 'PATCH' = 'PUT',
): Promise<void> {
  const response = await fetch(getFileUrl(absolutePath), { method, body });
  if (!response.ok) {
    throw new Error(`${method} ${absolutePath} failed with status ${response.status}`);
  }
}

function resolvePath(path: string): string {
  return `${dataDirectory}/${deviceId}/${path}`;
}

async function callServer<Result>(
  method: keyof FileSystem,
  ...parameters: string[]
): Promise<Result> {
  const response = await fetch('/dev/file-system', {
    method: 'POST',
    body: JSON.stringify({ deviceId, method, parameters }),
  });
  const { result, errorMessage } = await response.json();
  if (errorMessage) {
    throw new Error(errorMessage);
  }
  return result;
}

export const browserFileSystem: FileSystem = {
  resolvePath,
  getUri: (path) => getFileUrl(resolvePath(path)),
  ensureDirectory: (path) => callServer('ensureDirectory', path),
  listFiles: (directory) => callServer('listFiles', directory),
  readText: (path) => callServer('readText', path),
  writeTextAtomically: (path, text) => callServer('writeTextAtomically', path, text),
  readBase64: (path) => callServer('readBase64', path),
  writeBase64: (path, base64) => callServer('writeBase64', path, base64),
  copyFile: (sourcePath, destinationPath) => callServer('copyFile', sourcePath, destinationPath),
  importFile: async (url, destinationPath) =>
    uploadFile(resolvePath(destinationPath), await (await fetch(url)).blob()),
  deleteFile: (path) => callServer('deleteFile', path),
  getFreeByteCount: async () => simulatedFreeByteCount.getValue() ?? callServer('getFreeByteCount'),
};
