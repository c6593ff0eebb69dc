import { expect, test } from 'vitest';

import { buildTimeline } from '@/services/chat/chat-timeline';

function createMessage(sequence: number, fields = {}) {
  return {
    id: `message-${sequence}`,
    eventId: 'event',
    senderId: 'user',
    clientId: `client-${sequence}`,
    sequence,
    text: `Message ${sequence}`,
    senderName: 'Maya',
    sentAt: new Date(0).toISOString(),
    createdAt: 0,
    ...fields,
  };
}

function listTexts(sources: Partial<Parameters<typeof buildTimeline>[0]>) {
  const defaults = {
    eventId: 'event',
    userId: 'user',
    historyPages: [],
    receivedMessages: [],
    pendingMessages: [],
  };
  return buildTimeline({ ...defaults, ...sources }).map((entry) => entry.text);
}

test('orders the history, then received messages, then pending ones', () => {
  const texts = listTexts({
    historyPages: [
      { items: [createMessage(2), createMessage(1)], lastSequence: 2, nextBefore: null },
    ],
    receivedMessages: [createMessage(4), createMessage(3), createMessage(2)],
    pendingMessages: [{ eventId: 'event', clientId: 'new', text: 'Pending', createdAt: 0 }],
  });

  expect(texts).toEqual(['Message 1', 'Message 2', 'Message 3', 'Message 4', 'Pending']);
});

test('drops a received message that a later history leaves out', () => {
  expect(
    listTexts({
      historyPages: [{ items: [], lastSequence: 1, nextBefore: null }],
      receivedMessages: [createMessage(1)],
    }),
  ).toEqual([]);
});

test('shows a message once while its acknowledgement is outstanding', () => {
  const message = createMessage(1);

  expect(listTexts({ receivedMessages: [message], pendingMessages: [message] })).toHaveLength(1);
});

test("ignores other events' messages", () => {
  const message = createMessage(1, { eventId: 'other' });

  expect(listTexts({ receivedMessages: [message], pendingMessages: [message] })).toEqual([]);
});
