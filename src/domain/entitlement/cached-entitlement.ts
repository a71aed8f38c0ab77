import { z } from 'zod';
import type { Entitlement } from './gates';

export const MAX_OFFLINE_DURATION_MS = 7 * 24 * 60 * 60 * 1000;

/** Allows for ordinary corrections of the clock. */
const CLOCK_TOLERANCE_MS = 10 * 60 * 1000;

/** The server's last answer. The times in milliseconds are readings of the device's clock. */
export const cachedEntitlementSchema = z.object({
  entitlement: z.enum(['free', 'pro']),
  expiresAt: z.string().nullable(),
  verifiedAtMs: z.number(),
  /** The highest reading since `verifiedAtMs`. It never decreases. */
  latestTimeMs: z.number(),
});

export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;
export type CacheFault = 'offlineTooLong' | 'clockSetBack';

export function recordTime(cache: CachedEntitlement, nowMs: number): CachedEntitlement {
  return { ...cache, latestTimeMs: Math.max(cache.latestTimeMs, nowMs) };
}

/** A clock that was set back hides the cache's age, so the cache is void until it is corrected. */
export function findCacheFault(cache: CachedEntitlement, nowMs: number): CacheFault | null {
  if (Math.max(cache.latestTimeMs, nowMs) - cache.verifiedAtMs >= MAX_OFFLINE_DURATION_MS) {
    return 'offlineTooLong';
  }
  return nowMs < cache.latestTimeMs - CLOCK_TOLERANCE_MS ? 'clockSetBack' : null;
}

/** It ignores `expiresAt`, because an offline device cannot learn of a renewal. */
export function resolveEntitlement(cache: CachedEntitlement | null, nowMs: number): Entitlement {
  return cache && findCacheFault(cache, nowMs) === null ? cache.entitlement : 'free';
}
