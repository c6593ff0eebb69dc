import { eq } from 'drizzle-orm';

import type { Transaction } from '../../db/database';
import { mediaHashtags } from '../../db/schema/gallery';
import { media } from '../../db/schema/media';
import { createSearchKey } from './search-text';

/** Makes an item's hashtags searchable. Call it in the transaction that wrote `media.hashtags`. */
export async function indexHashtags(transaction: Transaction, mediaId: string): Promise<void> {
  const [item] = await transaction.select().from(media).where(eq(media.id, mediaId));
  await transaction.delete(mediaHashtags).where(eq(mediaHashtags.mediaId, mediaId));
  if (!item?.hashtags.length) return;
  const { eventId, capturedAt } = item;
  const rows = item.hashtags.map((hashtag) => ({
    mediaId,
    eventId,
    capturedAt,
    hashtag,
    searchKey: createSearchKey(hashtag),
  }));
  await transaction.insert(mediaHashtags).values(rows).onConflictDoNothing();
}
