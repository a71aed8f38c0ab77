import { and, eq, gt, gte, lte, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow, type QueryRunner } from '../db/database.js';
import { getFutureTime, NOW } from '../db/time.js';
import { RateLimitError } from '../http/responses.js';
import { hashSecret } from '../http/secrets.js';
import type { RateLimits } from '../limits.js';
import { rateLimitWindows as windows } from './tables.js';

/** The subject of a limit that all clients share. */
export const ALL_CLIENTS = '*';

type LimitName = keyof RateLimits;

const retryAfterSeconds = sql<number>`ceil(extract(epoch from ${windows.expiresAt} - now()))::int`;

function matchOpenWindow(name: LimitName, subject: string): SQL | undefined {
  return and(
    eq(windows.name, name),
    eq(windows.subjectHash, hashSecret(subject)),
    gt(windows.expiresAt, NOW),
  );
}

/** Counts events in PostgreSQL. Each method takes a `runner` so that it can join a transaction. */
export class RateLimiter {
  constructor(private readonly limits: RateLimits) {}

  /** Counts one event atomically, and throws RateLimitError if it exceeds the limit. */
  async consumeQuota(runner: QueryRunner, name: LimitName, subject: string): Promise<void> {
    const { maxCount, windowSeconds } = this.limits[name];
    const isOpen = gt(windows.expiresAt, NOW);
    const expiresAt = getFutureTime(windowSeconds);
    const rows = await runner
      .insert(windows)
      .values({ name, subjectHash: hashSecret(subject), eventCount: 1, expiresAt })
      .onConflictDoUpdate({
        target: [windows.name, windows.subjectHash],
        set: {
          eventCount: sql`case when ${isOpen} then ${windows.eventCount} + 1 else 1 end`,
          expiresAt: sql`case when ${isOpen} then ${windows.expiresAt} else ${expiresAt} end`,
        },
      })
      .returning({ eventCount: windows.eventCount, retryAfterSeconds });
    const window = getOnlyRow(rows);
    if (window.eventCount > maxCount) {
      throw new RateLimitError(window.retryAfterSeconds);
    }
  }

  /** Reverts one `consumeQuota`. */
  async refundQuota(runner: QueryRunner, name: LimitName, subject: string): Promise<void> {
    await runner
      .update(windows)
      .set({ eventCount: sql`greatest(${windows.eventCount} - 1, 0)` })
      .where(matchOpenWindow(name, subject));
  }

  /** Throws RateLimitError if no quota remains. Counts nothing. */
  async assertQuota(runner: QueryRunner, name: LimitName, subject: string): Promise<void> {
    const [fullWindow] = await runner
      .select({ retryAfterSeconds })
      .from(windows)
      .where(
        and(matchOpenWindow(name, subject), gte(windows.eventCount, this.limits[name].maxCount)),
      );
    if (fullWindow) {
      throw new RateLimitError(fullWindow.retryAfterSeconds);
    }
  }
}

export async function deleteExpiredWindows(runner: QueryRunner): Promise<void> {
  await runner.delete(windows).where(lte(windows.expiresAt, NOW));
}
