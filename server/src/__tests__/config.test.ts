import { expect, it } from 'vitest';
import { parseConfig } from '../config.js';

it('names a missing DATABASE_URL', () => {
  expect(() => parseConfig({})).toThrow(/DATABASE_URL/);
});

it('listens on loopback by default', () => {
  expect(parseConfig({ DATABASE_URL: 'postgres://localhost/takedeck' }).host).toBe('127.0.0.1');
});
