import { parseHashtags } from '@everyroll/contract/rules/hashtags';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction } from '../../db/database';
import { media } from '../../db/schema/media';
import type { MediaCaller } from '../access';
import { ForbiddenError, NotFoundError } from '../errors';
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
    await publishToEvent(transaction, { type: 'media.changed', eventId, mediaId });
    await publishResourceChange(transaction, eventId, 'filters');
  });
  return hashtags;
}
