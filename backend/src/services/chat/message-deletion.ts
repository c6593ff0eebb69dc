import { hasRole } from '@everyroll/contract/rules/roles';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { chatMessages } from '../../db/schema/chat';
import { reports } from '../../db/schema/reports';
import type { MemberCaller } from '../access';
import { ForbiddenError } from '../errors';
import { publishResourceChange } from '../live-updates';
import { getMessage } from './message-queries';

async function publishDeletion(transaction: Transaction, eventId: string) {
  await publishResourceChange(transaction, eventId, 'chat');
  await publishResourceChange(transaction, eventId, 'inbox');
}

export async function deleteMessage(
  { database }: Context,
  caller: MemberCaller,
  messageId: string,
): Promise<void> {
  const message = await getMessage(database, caller.event.id, messageId);
  if (message.senderId !== caller.userId && !hasRole(caller.membership.role, 'cohost')) {
    throw new ForbiddenError('You can only delete your own messages.');
  }
  await runTransaction(database, async (transaction) => {
    await transaction.update(chatMessages).set({ text: '' }).where(eq(chatMessages.id, messageId));
    await transaction.delete(reports).where(eq(reports.messageId, messageId));
    await publishDeletion(transaction, message.eventId);
  });
}

export async function deleteUserMessages(transaction: Transaction, userId: string): Promise<void> {
  const deletedMessages = await transaction
    .delete(chatMessages)
    .where(eq(chatMessages.senderId, userId))
    .returning({ eventId: chatMessages.eventId });
  for (const eventId of new Set(deletedMessages.map((message) => message.eventId))) {
    await publishDeletion(transaction, eventId);
  }
}
