import type { DeletionList } from '@everyroll/contract/gallery';
import { subMinutes } from 'date-fns';
import { and, gte, inArray } from 'drizzle-orm';

import type { Context } from '../../context';
import { isAnyOf } from '../../db/conditions';
import type { Transaction } from '../../db/database';
import { folderItems, hearts, mediaDeletions, mediaHashtags } from '../../db/schema/gallery';
import { media } from '../../db/schema/media';
import { personTags, tagRejections } from '../../db/schema/person-tags';
import { reports } from '../../db/schema/reports';
import type { Caller } from '../access';
import { listJoinedEventIds } from '../accounts/users';

const MAX_LISTED_DELETION_COUNT = 1000;
/** A deletion is timestamped before it commits, so consecutive lists overlap by this much. */
const OVERLAP_MINUTES = 5;

/** Logs items that have just become tombstones, and deletes the rows that describe them. */
export async function recordMediaDeletions(transaction: Transaction, mediaIds: string[]) {
  if (mediaIds.length === 0) return;
  for (const table of [hearts, mediaHashtags, folderItems, personTags, tagRejections, reports]) {
    await transaction.delete(table).where(isAnyOf(table.mediaId, mediaIds));
  }
  const tombstones = transaction
    .select({ mediaId: media.id, eventId: media.eventId, deletedAt: media.deletedAt })
    .from(media)
    .where(isAnyOf(media.id, mediaIds));
  await transaction.insert(mediaDeletions).select(tombstones).onConflictDoNothing();
}

export async function listDeletions(
  { database, clock }: Context,
  caller: Caller,
  since: string | undefined,
): Promise<DeletionList> {
  const nextSince = subMinutes(clock.getDate(), OVERLAP_MINUTES).toISOString();
  const eventIds = await listJoinedEventIds(database, caller.userId);
  const deletions = await database
    .select({ mediaId: mediaDeletions.mediaId })
    .from(mediaDeletions)
    .where(
      and(
        inArray(mediaDeletions.eventId, eventIds),
        since ? gte(mediaDeletions.deletedAt, new Date(since)) : undefined,
      ),
    )
    .limit(MAX_LISTED_DELETION_COUNT + 1);
  const isTruncated = deletions.length > MAX_LISTED_DELETION_COUNT;
  const mediaIds = isTruncated ? [] : deletions.map(({ mediaId }) => mediaId);
  return { mediaIds, isTruncated, eventIds, nextSince };
}
