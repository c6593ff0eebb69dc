import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/device/storage';

const STORAGE_KEY = 'chat-outbox:v1';

export interface PendingMessage {
  clientId: string;
  eventId: string;
  text: string;
  /** Epoch milliseconds. */
  createdAt: number;
  /** The server's reason for refusing the message. It is not sent again until it is retried. */
  failureMessage?: string;
}

/** The messages that the server has not acknowledged, oldest first. They survive an app kill. */
export async function openChatOutbox(storage: KeyValueStorage) {
  const storedMessages = JSON.parse(
    (await storage.getItem(STORAGE_KEY)) ?? '[]',
  ) as PendingMessage[];
  const store = createStore(() => ({ messages: storedMessages }));

  async function updateMessages(update: (messages: PendingMessage[]) => PendingMessage[]) {
    const messages = update(store.getState().messages);
    store.setState({ messages });
    await storage.setItem(STORAGE_KEY, JSON.stringify(messages));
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
  };
}

export type ChatOutbox = Awaited<ReturnType<typeof openChatOutbox>>;
