import type { ChatMessage, ChatPage } from '@everyroll/contract/chat';
import { and, asc, desc, eq, lt, ne, type SQL } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Executor } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { chatMessages, chatSequences } from '../../db/schema/chat';
import type { MemberCaller } from '../access';
import { isNotBlocked } from '../blocks/conditions';
import { NotFoundError } from '../errors';

export const isUndeletedMessage = ne(chatMessages.text, '');

export function isInMemberChat(caller: MemberCaller): SQL | undefined {
  return and(
    eq(chatMessages.eventId, caller.event.id),
    isNotBlocked(caller.userId, chatMessages.senderId),
  );
}

/** Deleted messages are never selected. */
export async function selectMessages(
  executor: Executor,
  condition: SQL | undefined,
  { limit = 1, order = asc } = {},
): Promise<ChatMessage[]> {
  const rows = await executor
    .select({ message: chatMessages, senderName: users.displayName })
    .from(chatMessages)
    .innerJoin(users, eq(users.id, chatMessages.senderId))
    .where(and(condition, isUndeletedMessage))
    .orderBy(order(chatMessages.sequence))
    .limit(limit);
  return rows.map(({ message, senderName }) => ({
    ...message,
    senderName,
    sentAt: message.sentAt.toISOString(),
  }));
}

export async function getMessage(
  executor: Executor,
  eventId: string,
  messageId: string,
): Promise<ChatMessage> {
  const [message] = await selectMessages(
    executor,
    and(eq(chatMessages.eventId, eventId), eq(chatMessages.id, messageId)),
  );
  if (!message) throw new NotFoundError('This message is no longer available.');
  return message;
}

export async function getLastSequence(executor: Executor, eventId: string): Promise<number> {
  const [row] = await executor
    .select()
    .from(chatSequences)
    .where(eq(chatSequences.eventId, eventId));
  return row?.lastSequence ?? 0;
}

export async function listMessages(
  { database }: Context,
  caller: MemberCaller,
  { before, limit }: { before?: number; limit: number },
): Promise<ChatPage> {
  const lastSequence = await getLastSequence(database, caller.event.id);
  const isOnPage = lt(chatMessages.sequence, before ?? lastSequence + 1);
  const messages = await selectMessages(database, and(isInMemberChat(caller), isOnPage), {
    limit: limit + 1,
    order: desc,
  });
  const nextMessage = messages[limit];
  return {
    items: messages.slice(0, limit),
    nextBefore: nextMessage ? nextMessage.sequence + 1 : null,
    lastSequence,
  };
}
