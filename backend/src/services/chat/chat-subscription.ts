import type { ChatFrame, ChatMessage } from '@everyroll/contract/chat';
import { MAX_PAGE_SIZE } from '@everyroll/contract/limits';
import type { LiveUpdate } from '@everyroll/contract/live';
import { and, eq, gt } from 'drizzle-orm';
import pLimit from 'p-limit';

import type { Context } from '../../context';
import { chatMessages } from '../../db/schema/chat';
import type { MemberCaller } from '../access';
import { listBlockedUsers } from '../blocks/blocks';
import { getEventTopic, getUserTopic } from '../live-updates';
import { selectMessages } from './message-queries';

type ChatUpdate = Extract<LiveUpdate, { type: 'chat.changed' }>;

interface ChatSubscriber {
  caller: MemberCaller;
  /** Replays the messages after this sequence before the `ready` frame. */
  afterSequence: number | undefined;
  sendFrame: (frame: ChatFrame) => void;
  /** No frame follows an error, so that the subscriber never sees a gap. */
  onError: (error: unknown) => void;
}

// The bus passes one update object to all subscribers of a process, which thus share one query.
const queriesByUpdate = new WeakMap<ChatUpdate, Promise<ChatMessage[]>>();

function loadAnnouncedMessages({ database }: Context, update: ChatUpdate): Promise<ChatMessage[]> {
  const query =
    queriesByUpdate.get(update) ??
    selectMessages(
      database,
      and(eq(chatMessages.eventId, update.eventId), eq(chatMessages.sequence, update.sequence)),
    );
  queriesByUpdate.set(update, query);
  return query;
}

/** Delivers an event's messages once each, in sequence order. Returns `unsubscribe`. */
export function subscribeToChat(context: Context, subscriber: ChatSubscriber): () => void {
  const { database, messageBus } = context;
  const { caller, afterSequence, sendFrame } = subscriber;
  const runInOrder = pLimit(1);
  let isSubscribed = true;
  let deliveredSequence = afterSequence ?? 0;
  let blockedIds = new Set<string>();

  function enqueueStep(step: () => Promise<void> | void) {
    void runInOrder(async () => {
      try {
        if (isSubscribed) await step();
      } catch (error) {
        unsubscribe();
        subscriber.onError(error);
      }
    });
  }

  function deliverMessages(messages: ChatMessage[]) {
    for (const message of messages.filter(({ sequence }) => sequence > deliveredSequence)) {
      deliveredSequence = message.sequence;
      if (!blockedIds.has(message.senderId)) sendFrame({ type: 'message', ...message });
    }
  }

  async function loadBlockedIds() {
    blockedIds = new Set((await listBlockedUsers(database, caller.userId)).map((user) => user.id));
  }

  async function replayMessages() {
    let messages;
    do {
      const isUndelivered = and(
        eq(chatMessages.eventId, caller.event.id),
        gt(chatMessages.sequence, deliveredSequence),
      );
      messages = await selectMessages(database, isUndelivered, { limit: MAX_PAGE_SIZE });
      deliverMessages(messages);
    } while (isSubscribed && messages.length === MAX_PAGE_SIZE);
  }

  const subscriptions = [
    messageBus.subscribeToTopic(getEventTopic(caller.event.id), (update: LiveUpdate) => {
      if (update.type !== 'chat.changed') return;
      enqueueStep(async () => deliverMessages(await loadAnnouncedMessages(context, update)));
    }),
    messageBus.subscribeToTopic(getUserTopic(caller.userId), (update: LiveUpdate) => {
      if (update.type === 'account.changed') enqueueStep(loadBlockedIds);
      // The socket closes only after a query, which a later message could overtake.
      if (update.type === 'membership.ended' && update.eventId === caller.event.id) unsubscribe();
    }),
  ];

  function unsubscribe() {
    isSubscribed = false;
    for (const unsubscribeFromTopic of subscriptions) unsubscribeFromTopic();
  }

  enqueueStep(loadBlockedIds);
  if (afterSequence !== undefined) enqueueStep(replayMessages);
  enqueueStep(() => sendFrame({ type: 'ready' }));
  return unsubscribe;
}
