import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Context } from '../../context';
import { getSingleRow, type Executor } from '../../db/database';
import { storageUsage } from '../../db/schema/media';
import { resumableUploads } from '../../db/schema/uploads';
import type { Settings } from '../../settings/settings';
import { RequestError } from '../errors';

const BYTES_PER_GIGABYTE = 1024 ** 3;

interface UsageOwner {
  eventId: string;
  userId: string;
}

interface Usage {
  accountBytes: number;
  eventBytes: number;
}

interface UsageSource {
  table: typeof storageUsage | typeof resumableUploads;
  bytes: PgColumn;
  condition?: SQL;
}

const STORED_ORIGINALS: UsageSource = { table: storageUsage, bytes: storageUsage.bytes };
const UNFINISHED_UPLOADS: UsageSource = {
  table: resumableUploads,
  bytes: resumableUploads.totalBytes,
  condition: isNull(resumableUploads.mediaId),
};

class QuotaExceededError extends RequestError {
  constructor(subject: string, quotaGigabytes: number) {
    super(
      413,
      'quota_exceeded',
      `${subject} has no room for this file in its ${quotaGigabytes} GB of storage. Delete some photos or videos, then try again.`,
    );
  }
}

function sumUsage(executor: Executor, source: UsageSource, owner: UsageOwner): Promise<Usage> {
  const isOfAccount = eq(source.table.userId, owner.userId);
  const isOfEvent = eq(source.table.eventId, owner.eventId);
  const sumBytes = (condition: SQL) =>
    sql`coalesce(sum(${source.bytes}) filter (where ${condition}), 0)`.mapWith(Number);
  return executor
    .select({ accountBytes: sumBytes(isOfAccount), eventBytes: sumBytes(isOfEvent) })
    .from(source.table)
    .where(and(source.condition, or(isOfAccount, isOfEvent)))
    .then(getSingleRow);
}

function assertRoomFor(additionalBytes: number, usage: Usage, settings: Settings): void {
  const { ACCOUNT_QUOTA_GB, EVENT_QUOTA_GB } = settings;
  if (usage.accountBytes + additionalBytes > ACCOUNT_QUOTA_GB * BYTES_PER_GIGABYTE) {
    throw new QuotaExceededError('Your account', ACCOUNT_QUOTA_GB);
  }
  if (usage.eventBytes + additionalBytes > EVENT_QUOTA_GB * BYTES_PER_GIGABYTE) {
    throw new QuotaExceededError('This event', EVENT_QUOTA_GB);
  }
}

/** A negative `byteCount` releases storage. */
export async function addStorageUsage(executor: Executor, owner: UsageOwner, byteCount: number) {
  await executor
    .insert(storageUsage)
    .values({ ...owner, bytes: byteCount })
    .onConflictDoUpdate({
      target: [storageUsage.eventId, storageUsage.userId],
      set: { bytes: sql`${storageUsage.bytes} + ${byteCount}` },
    });
}

/** Throws if storing `additionalBytes` more would exceed the account's or the event's quota. */
export async function assertWithinQuotas(
  executor: Executor,
  settings: Settings,
  owner: UsageOwner,
  additionalBytes: number,
): Promise<void> {
  assertRoomFor(additionalBytes, await sumUsage(executor, STORED_ORIGINALS, owner), settings);
}

/** Like `assertWithinQuotas`, but also counts the announced sizes of unfinished uploads. */
export async function assertReservable(
  { database, settings }: Context,
  owner: UsageOwner,
  additionalBytes: number,
): Promise<void> {
  const stored = await sumUsage(database, STORED_ORIGINALS, owner);
  const reserved = await sumUsage(database, UNFINISHED_UPLOADS, owner);
  const accountBytes = stored.accountBytes + reserved.accountBytes;
  const eventBytes = stored.eventBytes + reserved.eventBytes;
  assertRoomFor(additionalBytes, { accountBytes, eventBytes }, settings);
}
