import { hash } from 'node:crypto';

import { addMilliseconds, differenceInSeconds } from 'date-fns';
import { eq, lte, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { getSingleRow } from '../db/database';
import { rateLimitCounters as counters } from '../db/schema/rate-limits';
import { RateLimitError } from './errors';

/** A fixed-window limit. Counters live in PostgreSQL, so all API processes share them. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

// Hashed, because a subject can be an e-mail or IP address.
function getCounterKey(limit: RateLimit, subject: string): string {
  return `${limit.name}:${hash('sha256', subject, 'base64url')}`;
}

/** Counts one use by `subject` (an account, session, invite or address); throws past the limit. */
export async function consumeRateLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = context.clock.getDate();
  const isExpired = lte(counters.expiresAt, now);
  const counter = await context.database
    .insert(counters)
    .values({
      key: getCounterKey(limit, subject),
      count: 1,
      expiresAt: addMilliseconds(now, limit.windowMs),
    })
    .onConflictDoUpdate({
      target: counters.key,
      set: {
        count: sql`case when ${isExpired} then 1 else ${counters.count} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${counters.expiresAt} end`,
      },
    })
    .returning()
    .then(getSingleRow);
  if (counter.count > limit.maxCount) {
    throw new RateLimitError(differenceInSeconds(counter.expiresAt, now) + 1);
  }
}

/**
 * Counts `operation` against the limit only if it throws. The use is reserved first, so that
 * concurrent attempts cannot exceed the limit.
 */
export async function limitFailures<T>(
  context: Context,
  limit: RateLimit,
  subject: string,
  operation: () => Promise<T>,
): Promise<T> {
  await consumeRateLimit(context, limit, subject);
  const result = await operation();
  await context.database
    .update(counters)
    .set({ count: sql`greatest(${counters.count} - 1, 0)` })
    .where(eq(counters.key, getCounterKey(limit, subject)));
  return result;
}

export async function deleteExpiredCounters({ database, clock }: Context): Promise<void> {
  await database.delete(counters).where(lte(counters.expiresAt, clock.getDate()));
}
