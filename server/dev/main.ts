import { z } from 'zod';
import { parseConfig, parseDatabaseUrl } from '../src/config.js';
import { migrateDatabase } from '../src/db/database.js';
import { startServer, waitForShutdownSignal } from '../src/server.js';
import { DEV_ENCRYPTION_KEY } from './encryption-key.js';
import { fakeReceiptVerifier } from './fake-receipt-verifier.js';
import { startSmtpReceiver } from './smtp-receiver.js';

/** Every preview tab and browser test is the same loopback client. */
const LOOPBACK_CLIENT_LIMIT = { maxCount: 10_000, windowSeconds: 3600 };

const previewOrigin = z
  .url({
    protocol: /^https?$/,
    hostname: /^(localhost|127\.0\.0\.1|\[::1\])$/,
    error: 'PREVIEW_ORIGIN must be a loopback origin such as http://127.0.0.1:5173',
  })
  .transform((url) => new URL(url).origin)
  .optional()
  .parse(process.env.PREVIEW_ORIGIN || undefined);

await migrateDatabase(parseDatabaseUrl(process.env));

const smtpReceiver = process.env.SMTP_URL
  ? undefined
  : await startSmtpReceiver(({ recipient, code }) =>
      console.log(`Sign-in code for ${recipient}: ${code}`),
    );

const config = parseConfig({
  ENCRYPTION_KEY: DEV_ENCRYPTION_KEY,
  LOG_LEVEL: 'warn',
  ...process.env,
  SMTP_URL: smtpReceiver?.url ?? process.env.SMTP_URL,
});
const server = await startServer(config, {
  receiptVerifiers: { appStore: fakeReceiptVerifier, googlePlay: fakeReceiptVerifier },
  allowedOrigin: previewOrigin,
  rateLimits: {
    signInCodesPerClient: LOOPBACK_CLIENT_LIMIT,
    signInAttemptsPerClient: LOOPBACK_CLIENT_LIMIT,
    sessionsPerClient: LOOPBACK_CLIENT_LIMIT,
    codeRenewalsPerClient: LOOPBACK_CLIENT_LIMIT,
  },
});
console.log(`Server listening on http://${config.host}:${server.port}`);

await waitForShutdownSignal();
await server.close();
await smtpReceiver?.close();
