import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { DEV_ENCRYPTION_KEY } from '../dev/encryption-key.js';
import { startSmtpReceiver, type SignInMail } from '../dev/smtp-receiver.js';
import { parseConfig } from '../src/config.js';
import type { ServerOptions } from '../src/dependencies.js';
import { createLogger } from '../src/logging/logger.js';
import { startServer } from '../src/server.js';
import { sendRequest, type RequestOptions } from './api-client.js';
import { createTestDatabase } from './test-database.js';

export interface TestServerOptions extends Partial<ServerOptions> {
  environment?: Record<string, string>;
}

export type TestServer = Awaited<ReturnType<typeof startInstance>>;
export type TestBackend = Awaited<ReturnType<typeof createTestBackend>>;

/** A database and an SMTP receiver that last for one test. Several instances can share them. */
export async function createTestBackend() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const mails: SignInMail[] = [];
  const smtpReceiver = await startSmtpReceiver((mail) => mails.push(mail));
  onTestFinished(smtpReceiver.close);

  async function runQuery(statement: string, values: unknown[] = []) {
    const client = new pg.Client(database.url);
    await client.connect();
    return (await client.query(statement, values).finally(() => client.end())).rows;
  }

  /** Moves a timestamp column into the past, as if `interval` had elapsed. */
  async function ageColumn(table: string, column: string, interval: string) {
    await runQuery(`update ${table} set ${column} = ${column} - $1::interval`, [interval]);
  }

  return { databaseUrl: database.url, smtpUrl: smtpReceiver.url, mails, runQuery, ageColumn };
}

export async function startInstance(
  backend: TestBackend,
  { environment, ...options }: TestServerOptions = {},
) {
  const logLines: string[] = [];
  const config = parseConfig({
    DATABASE_URL: backend.databaseUrl,
    ENCRYPTION_KEY: DEV_ENCRYPTION_KEY,
    SMTP_URL: backend.smtpUrl,
    PORT: '0',
    ...environment,
  });
  const { port, close } = await startServer(config, {
    receiptVerifiers: {},
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
    ...options,
  });
  onTestFinished(close);
  const url = `http://127.0.0.1:${port}`;

  function request(method: string, path: string, requestOptions?: RequestOptions) {
    return sendRequest(url, method, path, requestOptions);
  }

  async function requestCode(email: string) {
    const { status } = await request('POST', '/auth/request', { body: { email } });
    if (status !== 204) {
      throw new Error(`POST /auth/request answered ${status}`);
    }
    return backend.mails.at(-1)!.code;
  }

  function verifyCode(email: string, code: string) {
    return request('POST', '/auth/verify', { body: { email, code } });
  }

  async function signIn(email = `${randomUUID()}@example.com`) {
    const { body } = await verifyCode(email, await requestCode(email));
    return body as { token: string; userId: string };
  }

  return { ...backend, url, logLines, close, request, requestCode, verifyCode, signIn };
}

export async function startTestServer(options?: TestServerOptions) {
  return startInstance(await createTestBackend(), options);
}
