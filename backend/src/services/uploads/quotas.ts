import { eq, or, sql } from 'drizzle-orm';

import type { Executor } from '../../db/database';
import { storageUsage } from '../../db/schema/media';
import type { Settings } from '../../settings/settings';
import { RequestError } from '../errors';

const BYTES_PER_GIGABYTE = 1024 ** 3;

interface UsageOwner {
  eventId: string;
  userId: string;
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
  const isOfAccount = eq(storageUsage.userId, owner.userId);
  const isOfEvent = eq(storageUsage.eventId, owner.eventId);
  const [usage] = await executor
    .select({
      accountBytes: sql`sum(${storageUsage.bytes}) filter (where ${isOfAccount})`.mapWith(Number),
      eventBytes: sql`sum(${storageUsage.bytes}) filter (where ${isOfEvent})`.mapWith(Number),
    })
    .from(storageUsage)
    .where(or(isOfAccount, isOfEvent));
  const quotas = [
    {
      subject: 'Your account',
      usedBytes: usage?.accountBytes,
      limitGigabytes: settings.ACCOUNT_QUOTA_GB,
    },
    {
      subject: 'This event',
      usedBytes: usage?.eventBytes,
      limitGigabytes: settings.EVENT_QUOTA_GB,
    },
  ];
  for (const { subject, usedBytes, limitGigabytes } of quotas) {
    if ((usedBytes ?? 0) + additionalBytes > limitGigabytes * BYTES_PER_GIGABYTE) {
      throw new RequestError(
        413,
        'quota_exceeded',
        `${subject} has no room for this file in its ${limitGigabytes} GB of storage. Delete some photos or videos, then try again.`,
      );
    }
  }
}
