import type { ChatFrame, SendFrame } from '@everyroll/contract/chat';
import { MINUTE_MS } from '@everyroll/contract/limits';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { getSingleRow, runTransaction } from '../../db/database';
import { chatMessages, chatSequences } from '../../db/schema/chat';
import { authorizeMember, type MemberCaller } from '../access';
import { publishToEvent } from '../live-updates';
import { consumeRateLimit } from '../rate-limits';
import { selectMessages } from './message-queries';

const MESSAGE_LIMIT = { name: 'chat-message', maxCount: 300, windowMs: MINUTE_MS };

/** Resolves to the message's id, which is that of the earlier copy if `clientId` was seen before. */
function insertMessage(
  context: Context,
  caller: MemberCaller,
  { clientId, text }: SendFrame,
): Promise<string> {
  const eventId = caller.event.id;
  return runTransaction(context.database, async (transaction) => {
    const { lastSequence: sequence } = await transaction
      .insert(chatSequences)
      .values({ eventId, lastSequence: 1 })
      .onConflictDoUpdate({
        target: chatSequences.eventId,
        set: { lastSequence: sql`${chatSequences.lastSequence} + 1` },
      })
      .returning()
      .then(getSingleRow);
    const message = await transaction
      .insert(chatMessages)
      .values({
        eventId,
        senderId: caller.userId,
        clientId,
        sequence,
        text,
        sentAt: context.clock.getDate(),
      })
      // An update that changes nothing, so that the statement returns the existing row.
      .onConflictDoUpdate({
        target: [chatMessages.senderId, chatMessages.eventId, chatMessages.clientId],
        set: { clientId },
      })
      .returning()
      .then(getSingleRow);
    if (message.sequence === sequence)
      await publishToEvent(transaction, { type: 'chat.changed', eventId, sequence });
    return message.id;
  });
}

/** Stores the message once, and resolves to its acknowledgement. */
export async function sendMessage(
  context: Context,
  caller: MemberCaller,
  frame: SendFrame,
): Promise<ChatFrame> {
  await consumeRateLimit(context, MESSAGE_LIMIT, caller.userId);
  // Frames can still be queued on a socket when its member is removed.
  await authorizeMember(context.database, caller, caller.event.id);
  const id = await insertMessage(context, caller, frame);
  const [message = null] = await selectMessages(context.database, eq(chatMessages.id, id));
  return { type: 'ack', clientId: frame.clientId, id, message };
}
