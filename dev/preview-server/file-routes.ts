import { createWriteStream } from 'node:fs';
import type { IncomingMessage } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import sirv from 'sirv';
import type { Connect } from 'vite';
import type { FileSystem } from '../../src/platform/file-system';
import { createNodeFileSystem } from '../node-file-system';

interface FileSystemCall {
  deviceId: string;
  method: Exclude<keyof FileSystem, 'importFile'>;
  parameters: [string, string];
}

/** Gives each simulated device a directory below `dataDirectory`, which the real engine reads too. */
export function addFileRoutes(middlewares: Connect.Server, dataDirectory: string): void {
  const dataFiles = createNodeFileSystem(dataDirectory);

  async function callFileSystem(request: IncomingMessage): Promise<unknown> {
    const { deviceId, method, parameters } = (await json(request)) as FileSystemCall;
    const call: (...values: [string, string]) => unknown = createNodeFileSystem(
      dataFiles.resolvePath(deviceId),
    )[method];
    return call(...parameters);
  }

  /** PUT replaces a file and PATCH appends to it. */
  async function writeUpload(request: IncomingMessage): Promise<void> {
    const filePath = dataFiles.resolvePath(path.join('.', decodeURIComponent(request.url ?? '')));
    await pipeline(
      request,
      createWriteStream(filePath, { flags: request.method === 'PUT' ? 'w' : 'a' }),
    );
  }

  middlewares.use('/dev/file-system', (request, response) => {
    callFileSystem(request).then(
      (result) => response.end(JSON.stringify({ result })),
      (error: Error) => response.end(JSON.stringify({ errorMessage: error.message })),
    );
  });

  const serveFile = sirv(dataDirectory, { dev: true });
  middlewares.use('/dev/files', (request, response, next) => {
    if (request.method === 'PUT' || request.method === 'PATCH') {
      writeUpload(request).then(() => response.end(), next);
    } else {
      serveFile(request, response);
    }
  });
}
