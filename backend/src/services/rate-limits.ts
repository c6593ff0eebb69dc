import { hash } from 'node:crypto';

import { addMilliseconds, differenceInSeconds } from 'date-fns';
import { and, eq, gt, lte, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { getSingleRow } from '../db/database';
import { rateLimitCounters as counters } from '../db/schema/rate-limits';
import { RateLimitError, RequestError } from './errors';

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

function createLimitError(expiresAt: Date, now: Date): RateLimitError {
  return new RateLimitError(differenceInSeconds(expiresAt, now) + 1);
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
  if (counter.count > limit.maxCount) throw createLimitError(counter.expiresAt, now);
}

async function assertBelowLimit(context: Context, limit: RateLimit, subject: string) {
  const now = context.clock.getDate();
  const [counter] = await context.database
    .select()
    .from(counters)
    .where(and(eq(counters.key, getCounterKey(limit, subject)), gt(counters.expiresAt, now)));
  if (counter && counter.count >= limit.maxCount) throw createLimitError(counter.expiresAt, now);
}

/** Counts `operation` against the limit only if it refuses the request. */
export async function limitFailures<T>(
  context: Context,
  limit: RateLimit,
  subject: string,
  operation: () => Promise<T>,
): Promise<T> {
  await assertBelowLimit(context, limit, subject);
  const result = await operation().catch(async (error: unknown) => {
    const isRefusal = error instanceof RequestError && error.status < 500;
    if (isRefusal) await consumeRateLimit(context, limit, subject);
    throw error;
  });
  // Concurrent guesses all pass the first check. Past the limit, right and wrong ones look alike.
  await assertBelowLimit(context, limit, subject);
  return result;
}

export async function deleteExpiredCounters({ database, clock }: Context): Promise<void> {
  await database.delete(counters).where(lte(counters.expiresAt, clock.getDate()));
}
