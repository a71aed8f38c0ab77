import { writeFile } from 'node:fs/promises';
import { DEV_ENCRYPTION_KEY } from '../dev/encryption-key.js';
import { createApp } from '../src/app.js';
import { parseConfig } from '../src/config.js';
import { createDependencies } from '../src/dependencies.js';

// Describing the routes connects to neither address.
const config = parseConfig({
  DATABASE_URL: 'postgres://localhost/unused',
  ENCRYPTION_KEY: DEV_ENCRYPTION_KEY,
  SMTP_URL: 'smtp://localhost',
});
const app = createApp(createDependencies(config, { receiptVerifiers: {} }));
const document = app.getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Takedeck API', version: '1' },
});

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
