import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { media } from '../../db/schema/media';
import { deleteUserMessages } from '../chat/message-deletion';
import { removeUserFromEvents } from '../events/leaving';
import { deleteUserHearts } from '../gallery/hearts';
import { deleteMatchingMedia } from '../media/media-deletion';
import { deletePersonalRecaps } from '../recaps/recap-deletion';
import { scheduleStorageDeletion } from '../storage-deletions';
import { revokeSessions } from './sessions';

/** Rows that only need to go, such as person tags, follow the user's row by cascade. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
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
