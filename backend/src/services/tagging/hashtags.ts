import { parseHashtags } from '@everyroll/contract/rules/hashtags';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { mediaHashtags } from '../../db/schema/gallery';
import { media, type MediaRow } from '../../db/schema/media';
import type { MediaCaller } from '../access';
import { ForbiddenError, NotFoundError } from '../errors';
import { indexHashtags } from '../gallery/hashtag-index';
import { createSearchKey } from '../gallery/search-text';
import { publishResourceChange, publishToEvent } from '../live-updates';
import { updateMediaState } from '../media/media-state';

/** Replaces an item's hashtags with those in `text`. Suggestions never overwrite them. */
export async function editHashtags(
  context: Context,
  caller: MediaCaller,
  text: string,
): Promise<string[]> {
  const { id: mediaId, eventId, uploaderId } = caller.item;
  if (uploaderId !== caller.userId) {
    throw new ForbiddenError('You can only edit hashtags on your own photos and videos.');
  }
  if (caller.role === null) throw new ForbiddenError('You are no longer in this event.');
  const hashtags = parseHashtags(text);
  await runTransaction(context.database, async (transaction) => {
    const updatedItems = await updateMediaState(transaction, eq(media.id, mediaId), {
      hashtags,
      hasEditedHashtags: true,
    });
    if (updatedItems.length === 0) throw new NotFoundError();
    await indexHashtags(transaction, mediaId);
    await publishToEvent(transaction, { type: 'media.changed', eventId, mediaId });
    await publishResourceChange(transaction, eventId, 'filters');
  });
  return hashtags;
}

async function hasNewHashtag(transaction: Transaction, eventId: string, hashtags: string[]) {
  for (const searchKey of hashtags.map(createSearchKey)) {
    const [existingUse] = await transaction
      .select({ mediaId: mediaHashtags.mediaId })
      .from(mediaHashtags)
      .where(and(eq(mediaHashtags.eventId, eventId), eq(mediaHashtags.searchKey, searchKey)))
      .orderBy(mediaHashtags.capturedAt)
      .limit(1);
    if (!existingUse) return true;
  }
  return false;
}

/** `item` must be locked, so that a concurrent edit by its uploader is not overwritten. */
export async function saveSuggestedHashtags(
  transaction: Transaction,
  item: MediaRow,
  hashtags: string[],
): Promise<void> {
  if (item.hasEditedHashtags || hashtags.length === 0) return;
  const { id: mediaId, eventId } = item;
  // Every member refetches the filters on a change, so only a new choice is announced.
  if (await hasNewHashtag(transaction, eventId, hashtags)) {
    await publishResourceChange(transaction, eventId, 'filters');
  }
  await transaction.update(media).set({ hashtags }).where(eq(media.id, mediaId));
  await indexHashtags(transaction, mediaId);
  await publishToEvent(transaction, { type: 'media.changed', eventId, mediaId });
}
