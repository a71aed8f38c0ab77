import { expect, it } from 'vitest';
import { parseConfig, parseDatabaseUrl } from '../config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/takedeck',
  ENCRYPTION_KEY: 'ab'.repeat(32),
  SMTP_URL: 'smtp://localhost',
};

it('names a missing DATABASE_URL', () => {
  expect(() => parseConfig({})).toThrow(/DATABASE_URL/);
});

it.each(['', 'ab'.repeat(16), 'a passphrase'])('rejects the ENCRYPTION_KEY %j', (key) => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, ENCRYPTION_KEY: key })).toThrow(
    /ENCRYPTION_KEY/,
  );
});

it('listens on loopback by default', () => {
  expect(parseConfig(REQUIRED_VARIABLES).host).toBe('127.0.0.1');
});

it('treats an empty variable as unset', () => {
  expect(parseConfig({ ...REQUIRED_VARIABLES, PORT: '' }).port).toBe(8787);
});

it('keeps the value of an invalid variable out of the error', () => {
  const parse = () => parseConfig({ ...REQUIRED_VARIABLES, SMTP_URL: 'http://user:hunter2@host' });
  expect(parse).toThrow(/SMTP_URL/);
  expect(parse).not.toThrow(/hunter2/);
});

it('rejects a trusted proxy that is not an address', () => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, TRUSTED_PROXIES: 'true' })).toThrow(
    /TRUSTED_PROXIES/,
  );
});

it('names the missing variables of a partly configured store', () => {
  expect(() => parseConfig({ ...REQUIRED_VARIABLES, APP_STORE_BUNDLE_ID: 'app.takedeck' })).toThrow(
    /APP_STORE_ROOT_CERTIFICATE_FILE/,
  );
});

it('needs only DATABASE_URL to migrate', () => {
  const { DATABASE_URL } = REQUIRED_VARIABLES;
  expect(parseDatabaseUrl({ DATABASE_URL })).toBe(DATABASE_URL);
});
