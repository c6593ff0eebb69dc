import { canDeleteMedia } from '@everyroll/contract/rules/roles';
import { addMinutes } from 'date-fns';
import { eq, type SQL } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { media } from '../../db/schema/media';
import type { MediaCaller } from '../access';
import { ForbiddenError } from '../errors';
import { scheduleStorageDeletion } from '../storage-deletions';
import { updateMediaState } from './media-state';
import { getMediaPrefix } from './storage-keys';

/** Lets a job that is already running for the item finish, so that its output is purged too. */
const PURGE_DELAY_MINUTES = 60;

/** Turns the matching items into tombstones and schedules the purge of their files. */
export async function deleteMatchingMedia(
  context: Context,
  transaction: Transaction,
  condition: SQL | undefined,
): Promise<void> {
  const now = context.clock.getDate();
  const deletedItems = await updateMediaState(transaction, condition, {
    deletedAt: now,
    thumbhash: null,
    hashtags: [],
  });
  const prefixes = deletedItems.map((item) => getMediaPrefix(item.id));
  await scheduleStorageDeletion(transaction, prefixes, addMinutes(now, PURGE_DELAY_MINUTES));
}

export async function deleteMedia(context: Context, caller: MediaCaller): Promise<void> {
  if (!canDeleteMedia(caller, caller.item)) {
    throw new ForbiddenError('You can only delete your own photos and videos.');
  }
  await runTransaction(context.database, (transaction) =>
    deleteMatchingMedia(context, transaction, eq(media.id, caller.item.id)),
  );
}
