import { writeFile } from 'node:fs/promises';
import { pino } from 'pino';
import { createApp } from '../src/app.js';
import { createDatabase } from '../src/db/database.js';

// Describing the routes runs no query, so the pool never connects.
const logger = pino({ enabled: false });
const app = createApp({ database: createDatabase('postgres://localhost/unused', logger), logger });
const document = app.getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Takedeck API', version: '1' },
});

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
