import { canDeleteMedia } from '@everyroll/contract/rules/roles';
import { addMinutes } from 'date-fns';
import { eq, type SQL } from 'drizzle-orm';
import { groupBy, sumBy } from 'es-toolkit';

import type { Context } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { media, type MediaRow } from '../../db/schema/media';
import type { MediaCaller } from '../access';
import { ForbiddenError } from '../errors';
import { lockEvent } from '../events/event-lock';
import { recordMediaDeletions } from '../gallery/deletion-log';
import { publishResourceChange } from '../live-updates';
import { scheduleStorageDeletion } from '../storage-deletions';
import { addStorageUsage } from '../uploads/quotas';
import { updateMediaState, type StateTransition } from './media-state';
import { getMediaPrefix } from './storage-keys';

/** Lets a job that is already running for the item finish, so that its output is purged too. */
const PURGE_DELAY_MINUTES = 60;

/** A tombstone needs only its owner, its event, its asset id and its content hash. */
const ERASED_COLUMNS = {
  subEventId: null,
  mimeType: '',
  bytes: 0,
  width: 0,
  height: 0,
  durationSec: null,
  thumbhash: null,
  hashtags: [],
  heartCount: 0,
  moderation: 'pending' as const,
  hasModeratedClip: false,
  review: null,
  failureMessage: null,
};

async function releaseStorageUsage(transaction: Transaction, deletedItems: StateTransition[]) {
  const itemsByOwner = groupBy(deletedItems, (item) => `${item.eventId}/${item.uploaderId}`);
  for (const ownerItems of Object.values(itemsByOwner)) {
    const [{ eventId, uploaderId }] = ownerItems as [StateTransition];
    const releasedBytes = sumBy(ownerItems, (item) => item.previousBytes);
    await addStorageUsage(transaction, { eventId, userId: uploaderId }, -releasedBytes);
  }
}

/** Turns the matching items into tombstones and schedules the purge of their files. */
export async function deleteMatchingMedia(
  context: Context,
  transaction: Transaction,
  condition: SQL | undefined,
): Promise<void> {
  const now = context.clock.getDate();
  const deletedItems = await updateMediaState(transaction, condition, {
    ...ERASED_COLUMNS,
    capturedAt: now,
    deletedAt: now,
  });
  await releaseStorageUsage(transaction, deletedItems);
  const prefixes = deletedItems.map((item) => getMediaPrefix(item.id));
  await scheduleStorageDeletion(transaction, prefixes, addMinutes(now, PURGE_DELAY_MINUTES));
  await recordMediaDeletions(
    transaction,
    deletedItems.map((item) => item.id),
  );
  for (const eventId of new Set(deletedItems.map((item) => item.eventId))) {
    await publishResourceChange(transaction, eventId, 'inbox');
  }
}

export async function deleteMedia(context: Context, caller: MediaCaller): Promise<void> {
  if (!canDeleteMedia(caller, caller.item)) {
    throw new ForbiddenError('You can only delete your own photos and videos.');
  }
  await runTransaction(context.database, async (transaction) => {
    await lockEvent(transaction, caller.item.eventId, 'share');
    await deleteMatchingMedia(context, transaction, eq(media.id, caller.item.id));
  });
}

/** For whoever writes an item's files: the purge that its deletion scheduled may have run first. */
export async function findItemOrPurgeFiles(
  context: Context,
  mediaId: string,
): Promise<MediaRow | null> {
  const [item] = await context.database.select().from(media).where(eq(media.id, mediaId));
  if (item && item.state !== 'deleted') return item;
  await context.storage.deleteObjects(getMediaPrefix(mediaId));
  return null;
}
