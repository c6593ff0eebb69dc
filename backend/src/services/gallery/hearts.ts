import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { hearts } from '../../db/schema/gallery';
import { media } from '../../db/schema/media';
import type { MediaCaller } from '../access';
import { lockUser } from '../accounts/users';
import { NotFoundError } from '../errors';
import { publishToEvent } from '../live-updates';
import { isVisible } from '../media/media-state';

const NOT_IN_ALBUM_MESSAGE = 'This photo or video is not in the album.';

/** Idempotent: the count changes only when the caller's heart does. */
export async function setHeart(context: Context, caller: MediaCaller, isHearted: boolean) {
  if (caller.role === null) throw new NotFoundError(NOT_IN_ALBUM_MESSAGE);
  const { userId } = caller;
  const { id: mediaId, eventId } = caller.item;
  await runTransaction(context.database, async (transaction) => {
    // Locks the account and then the item, in the same order as account and item deletion.
    await lockUser(transaction, userId, 'key share');
    const [item] = await transaction
      .select({ heartCount: media.heartCount })
      .from(media)
      .where(and(eq(media.id, mediaId), isVisible))
      .for('no key update');
    if (!item) throw new NotFoundError(NOT_IN_ALBUM_MESSAGE);

    const isCallersHeart = and(eq(hearts.mediaId, mediaId), eq(hearts.userId, userId));
    const { rowCount } = isHearted
      ? await transaction.insert(hearts).values({ mediaId, userId }).onConflictDoNothing()
      : await transaction.delete(hearts).where(isCallersHeart);
    if (rowCount === 0) return;
    await transaction
      .update(media)
      .set({ heartCount: item.heartCount + (isHearted ? 1 : -1) })
      .where(eq(media.id, mediaId));
    await publishToEvent(transaction, { type: 'media.changed', eventId, mediaId });
  });
}

/** Takes a user's hearts out of the counts. `transaction` must hold the user's `update` lock. */
export async function deleteUserHearts(transaction: Transaction, userId: string): Promise<void> {
  const heartedIds = transaction
    .select({ id: media.id })
    .from(media)
    .innerJoin(hearts, eq(hearts.mediaId, media.id))
    .where(eq(hearts.userId, userId))
    .orderBy(media.id)
    .for('no key update', { of: media });
  await transaction
    .update(media)
    .set({ heartCount: sql`${media.heartCount} - 1` })
    .where(inArray(media.id, heartedIds));
  await transaction.delete(hearts).where(eq(hearts.userId, userId));
}
