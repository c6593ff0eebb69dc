import { and, eq, gt, ne, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { chatMessages, chatReadPositions as positions } from '../../db/schema/chat';
import type { MemberCaller } from '../access';
import { getLastSequence, isInMemberChat, isUndeletedMessage } from './message-queries';

export async function countUnreadMessages(
  { database }: Context,
  caller: MemberCaller,
): Promise<number> {
  const [position] = await database
    .select()
    .from(positions)
    .where(and(eq(positions.eventId, caller.event.id), eq(positions.userId, caller.userId)));
  return database.$count(
    chatMessages,
    and(
      isInMemberChat(caller),
      isUndeletedMessage,
      ne(chatMessages.senderId, caller.userId),
      gt(chatMessages.sequence, position?.sequence ?? 0),
    ),
  );
}

/** The position never moves backwards, nor past the last message. */
export async function markMessagesRead(
  { database }: Context,
  caller: MemberCaller,
  sequence: number,
): Promise<void> {
  const eventId = caller.event.id;
  const lastSequence = await getLastSequence(database, eventId);
  await database
    .insert(positions)
    .values({ eventId, userId: caller.userId, sequence: Math.min(sequence, lastSequence) })
    .onConflictDoUpdate({
      target: [positions.eventId, positions.userId],
      set: { sequence: sql`greatest(${positions.sequence}, excluded.sequence)` },
    });
}
