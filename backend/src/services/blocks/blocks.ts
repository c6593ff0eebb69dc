import { and, eq, exists, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Context } from '../../context';
import { runTransaction, type Executor, type Transaction } from '../../db/database';
import { users, type UserRow } from '../../db/schema/accounts';
import { userBlocks } from '../../db/schema/blocks';
import { chatMessages } from '../../db/schema/chat';
import { memberships } from '../../db/schema/events';
import { media } from '../../db/schema/media';
import { listJoinedEventIds } from '../accounts/users';
import { NotFoundError, ValidationError } from '../errors';
import { publishToUser } from '../live-updates';
import { requestRecapUpdate } from '../recaps/recap-schedule';

export async function listBlockedUsers(executor: Executor, blockerId: string): Promise<UserRow[]> {
  const rows = await executor
    .select({ user: users })
    .from(userBlocks)
    .innerJoin(users, eq(users.id, userBlocks.blockedId))
    .where(eq(userBlocks.blockerId, blockerId))
    .orderBy(users.displayName);
  return rows.map((row) => row.user);
}

/** True if `otherId` is a member of one of the user's events, or left items or messages in one. */
async function isKnownToUser(
  executor: Executor,
  userId: string,
  otherId: string,
): Promise<boolean> {
  const { eventId } = memberships;
  const others = alias(memberships, 'others');
  const hasTrace = or(
    exists(
      executor
        .select()
        .from(others)
        .where(and(eq(others.eventId, eventId), eq(others.userId, otherId))),
    ),
    exists(
      executor
        .select()
        .from(media)
        .where(and(eq(media.eventId, eventId), eq(media.uploaderId, otherId))),
    ),
    exists(
      executor
        .select()
        .from(chatMessages)
        .where(and(eq(chatMessages.eventId, eventId), eq(chatMessages.senderId, otherId))),
    ),
  );
  return (await executor.$count(memberships, and(eq(memberships.userId, userId), hasTrace))) > 0;
}

async function recordBlockChange(transaction: Transaction, blockerId: string) {
  await publishToUser(transaction, blockerId, { type: 'account.changed' });
  for (const eventId of await listJoinedEventIds(transaction, blockerId)) {
    await publishToUser(transaction, blockerId, { type: 'album.reset', eventId });
    await requestRecapUpdate(transaction, eventId);
  }
}

export async function blockUser(
  { database }: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) throw new ValidationError('You cannot block yourself.');
  await runTransaction(database, async (transaction) => {
    if (!(await isKnownToUser(transaction, blockerId, blockedId))) {
      throw new NotFoundError('This person is not in any of your events.');
    }
    await transaction.insert(userBlocks).values({ blockerId, blockedId }).onConflictDoNothing();
    await recordBlockChange(transaction, blockerId);
  });
}

export async function unblockUser(
  { database }: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await transaction
      .delete(userBlocks)
      .where(and(eq(userBlocks.blockerId, blockerId), eq(userBlocks.blockedId, blockedId)));
    await recordBlockChange(transaction, blockerId);
  });
}
