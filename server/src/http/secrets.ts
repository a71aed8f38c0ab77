import { createHash, randomBytes, randomInt } from 'node:crypto';
import { z } from '@hono/zod-openapi';
import type { Context } from 'hono';
import { ApiError } from './responses.js';

/** Accepts a code as people type or paste it, such as "123 456" or "123-456". */
export const codeSchema = z
  .string()
  .transform((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'must be 6 digits'));

export function generateCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'The bearer token is missing, expired or revoked');
}

export function getBearerToken(context: Context): string {
  const token = context.req.header('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  if (token === undefined) {
    throw createUnauthorizedError();
  }
  return token;
}
