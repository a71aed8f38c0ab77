import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePort } from '../../../dev/find-free-port';
import { getPreviewOrigin, startBundledPreview } from '../../../dev/preview-server/start-preview';

/** Starts the real server on a database of its own, and the preview. Returns the teardown. */
export default async function startServers() {
  const { createTestDatabase } = await import('../../../server/test/test-database.js');
  const { spawnDevServer } = await import('../../../server/test/dev-server-process.js');
  const database = await createTestDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'takedeck-e2e-'));
  const port = await findFreePort();
  process.env.PREVIEW_ORIGIN = getPreviewOrigin(port);

  const apiServer = await spawnDevServer({
    DATABASE_URL: database.url,
    PREVIEW_ORIGIN: process.env.PREVIEW_ORIGIN,
  });
  const preview = await startBundledPreview({
    port,
    dataDirectory,
    apiUrl: apiServer.url,
    usesRealEngine: false,
  });

  return async () => {
    await Promise.all([apiServer.stop(), preview.close()]);
    await database.drop();
    await rm(dataDirectory, { recursive: true });
  };
}
