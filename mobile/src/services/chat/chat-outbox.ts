import { z } from 'zod';

import type { KeyValueStorage } from '@/device/storage';
import { createVersionedStorage, openPersistedStore } from '@/services/versioned-storage';

const pendingMessageSchema = z.object({
  clientId: z.string(),
  eventId: z.string(),
  text: z.string(),
  /** Epoch milliseconds. */
  createdAt: z.number(),
  /** The server's reason for refusing the message. It is not sent again until it is retried. */
  failureMessage: z.string().optional(),
});
export type PendingMessage = z.infer<typeof pendingMessageSchema>;

const outboxSchema = z.object({ messages: z.array(pendingMessageSchema) });

/** The messages that the server has not acknowledged, oldest first. They survive an app kill. */
export async function openChatOutbox(accountStorage: KeyValueStorage) {
  const storage = createVersionedStorage(accountStorage, 'chat:');
  const store = await openPersistedStore(storage, 'outbox', outboxSchema, { messages: [] });

  function updateMessages(update: (messages: PendingMessage[]) => PendingMessage[]) {
    return store.updateState(({ messages }) => ({ messages: update(messages) }));
  }

  function removeMessages(shouldRemove: (message: PendingMessage) => boolean) {
    return updateMessages((messages) => messages.filter((message) => !shouldRemove(message)));
  }

  return {
    store,
    removeMessages,
    addMessage: (message: PendingMessage) => updateMessages((messages) => [...messages, message]),
    removeMessage: (clientId: string) => removeMessages((message) => message.clientId === clientId),
    setFailure: (clientId: string, failureMessage: string | undefined) =>
      updateMessages((messages) =>
        messages.map((message) =>
          message.clientId === clientId ? { ...message, failureMessage } : message,
        ),
      ),
    listSendableMessages: () =>
      store.getState().messages.filter((message) => !message.failureMessage),
    close: () => storage.close(),
  };
}

export type ChatOutbox = Awaited<ReturnType<typeof openChatOutbox>>;
