import { recordTime, resolveEntitlement, type CachedEntitlement } from '../cached-entitlement';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const cache: CachedEntitlement = {
  entitlement: 'pro',
  expiresAt: new Date(DAY_MS).toISOString(),
  verifiedAtMs: 0,
  latestTimeMs: 0,
};

it('honours Pro for 7 days, across a renewal date', () => {
  expect(resolveEntitlement(cache, 7 * DAY_MS - 1)).toBe('pro');
  expect(resolveEntitlement(cache, 7 * DAY_MS)).toBe('free');
});

it('is Free while the clock is behind its latest reading', () => {
  expect(resolveEntitlement(recordTime(cache, 6 * DAY_MS), DAY_MS)).toBe('free');
});

it('is Pro again once the clock is corrected within the 7 days', () => {
  const setBackCache = recordTime(recordTime(cache, 2 * DAY_MS), -300 * DAY_MS);
  expect(resolveEntitlement(setBackCache, 3 * DAY_MS)).toBe('pro');
});

it('tolerates a correction of a few minutes', () => {
  expect(resolveEntitlement(recordTime(cache, DAY_MS), DAY_MS - 5 * MINUTE_MS)).toBe('pro');
});

it('does not revive an expired cache with a small correction', () => {
  expect(resolveEntitlement(recordTime(cache, 7 * DAY_MS), 7 * DAY_MS - MINUTE_MS)).toBe('free');
});
