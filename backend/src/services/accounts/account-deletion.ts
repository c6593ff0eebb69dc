import { eq } from 'drizzle-orm';
import { union } from 'es-toolkit';

import type { Context } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { media } from '../../db/schema/media';
import { deleteUserMessages } from '../chat/message-deletion';
import { lockEvent } from '../events/event-lock';
import { removeUserFromEvents } from '../events/leaving';
import { deleteUserHearts } from '../gallery/hearts';
import { deleteMatchingMedia } from '../media/media-deletion';
import { deletePersonalRecaps } from '../recaps/recap-deletion';
import { scheduleStorageDeletion } from '../storage-deletions';
import { revokeSessions } from './sessions';
import { listJoinedEventIds, lockUser } from './users';

/** Locks the events that the user is in or has items in, in an order that all deletions share. */
async function lockUserEvents(transaction: Transaction, userId: string) {
  const joinedEventIds = await listJoinedEventIds(transaction, userId);
  const uploads = await transaction
    .selectDistinct({ eventId: media.eventId })
    .from(media)
    .where(eq(media.uploaderId, userId));
  const eventIds = union(
    joinedEventIds,
    uploads.map((upload) => upload.eventId),
  );
  for (const eventId of eventIds.toSorted()) await lockEvent(transaction, eventId);
}

/** Rows that only need to go, such as person tags, follow the user's row by cascade. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    await lockUserEvents(transaction, userId);
    // From here on, no event, membership or item can be added to the account.
    await lockUser(transaction, userId, 'update');
    await removeUserFromEvents(context, transaction, userId);
    await deleteUserHearts(transaction, userId);
    await deleteMatchingMedia(context, transaction, eq(media.uploaderId, userId));
    await deletePersonalRecaps(context, transaction, userId);
    await deleteUserMessages(transaction, userId);
    await scheduleStorageDeletion(transaction, [`users/${userId}`], context.clock.getDate());
    await revokeSessions(transaction, userId);
    await transaction.delete(users).where(eq(users.id, userId));
  });
}
