import { sql, type SQL } from 'drizzle-orm';

// Expiry is computed and compared on the database's clock, which every instance shares.

export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 60 * MINUTE_SECONDS;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

export const NOW = sql`now()`;

export function getFutureTime(offsetSeconds: number): SQL {
  return sql`(now() + make_interval(secs => ${offsetSeconds}))`;
}

export function getPastTime(offsetSeconds: number): SQL {
  return getFutureTime(-offsetSeconds);
}
