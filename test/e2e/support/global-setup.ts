import { writeFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePort } from '../../../dev/find-free-port';
import { getPreviewOrigin, startBundledPreview } from '../../../dev/preview-server/start-preview';

/**
 * Starts the real server on a database of its own, an SMTP receiver that writes each sign-in code to
 * `MAIL_DIRECTORY/<address>`, and the preview. Returns the teardown.
 */
export default async function startServers() {
  const { createTestDatabase } = await import('../../../server/test/test-database.js');
  const { spawnDevServer } = await import('../../../server/test/dev-server-process.js');
  const { startSmtpReceiver } = await import('../../../server/dev/smtp-receiver.js');
  const database = await createTestDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'takedeck-e2e-'));
  const port = await findFreePort();
  process.env.PREVIEW_ORIGIN = getPreviewOrigin(port);

  const mailDirectory = await mkdtemp(path.join(dataDirectory, 'mail-'));
  process.env.MAIL_DIRECTORY = mailDirectory;
  const smtpReceiver = await startSmtpReceiver(({ recipient, code }) =>
    writeFileSync(path.join(mailDirectory, recipient), code),
  );
  const apiServer = await spawnDevServer({
    DATABASE_URL: database.url,
    PREVIEW_ORIGIN: process.env.PREVIEW_ORIGIN,
    SMTP_URL: smtpReceiver.url,
  });
  process.env.API_URL = apiServer.url;

  async function stopBackend() {
    await Promise.all([apiServer.stop(), smtpReceiver.close()]);
    await database.drop();
    await rm(dataDirectory, { recursive: true });
  }

  try {
    const preview = await startBundledPreview({
      port,
      dataDirectory,
      apiUrl: apiServer.url,
      usesRealEngine: false,
    });
    return () => preview.close().finally(stopBackend);
  } catch (error) {
    // Playwright runs no teardown after a failed setup, and the server would outlive it.
    await stopBackend();
    throw error;
  }
}
