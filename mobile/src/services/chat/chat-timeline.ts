import type { ChatMessage, ChatPage } from '@everyroll/contract/chat';
import { toTimestamp } from '@everyroll/contract/rules/time-range';
import { sortBy } from 'es-toolkit';

import type { PendingMessage } from './chat-outbox';

/** Exactly one of `message` and `pending` is set. */
export interface TimelineEntry {
  /** Unchanged when a pending message is acknowledged. */
  key: string;
  senderId: string;
  text: string;
  timestamp: number;
  message?: ChatMessage;
  pending?: PendingMessage;
}

interface TimelineSources {
  eventId: string;
  userId: string;
  historyPages: ChatPage[];
  receivedMessages: ChatMessage[];
  pendingMessages: PendingMessage[];
}

/** Merges an event's history, the messages from its socket and the outbox, oldest first. */
export function buildTimeline({
  eventId,
  userId,
  historyPages,
  receivedMessages,
  pendingMessages,
}: TimelineSources): TimelineEntry[] {
  // Up to its last sequence the history is authoritative, which removes deleted messages.
  const lastSequence = historyPages[0]?.lastSequence ?? 0;
  const newerMessages = receivedMessages.filter(
    (message) => message.eventId === eventId && message.sequence > lastSequence,
  );
  const messages = sortBy(
    [...historyPages.flatMap((page) => page.items), ...newerMessages],
    ['sequence'],
  );
  const sentEntries = messages.map((message) => {
    const { senderId, clientId, text, sentAt } = message;
    return {
      key: `${senderId}:${clientId}`,
      senderId,
      text,
      timestamp: toTimestamp(sentAt),
      message,
    };
  });

  const sentKeys = new Set(sentEntries.map((entry) => entry.key));
  const pendingEntries = pendingMessages
    .filter((pending) => pending.eventId === eventId)
    .map((pending) => ({
      key: `${userId}:${pending.clientId}`,
      senderId: userId,
      text: pending.text,
      timestamp: pending.createdAt,
      pending,
    }))
    .filter((entry) => !sentKeys.has(entry.key));
  return [...sentEntries, ...pendingEntries];
}
