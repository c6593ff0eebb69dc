import type { ChatMessage } from '@everyroll/contract/chat';
import type { LiveUpdate } from '@everyroll/contract/live';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@/device/system';
import { createEventListQuery } from '@/services/events/event-queries';
import type { AccountScope } from '@/services/session/account-scope';

import { openChatConnection, type ChatConnection } from './chat-connection';
import { openChatOutbox } from './chat-outbox';
import { createUnreadCountQuery } from './chat-queries';

/** Keeps a socket open for each event whose chat is on screen or has messages to send. */
export async function startChatService(scope: AccountScope) {
  const { api, device, queryClient } = scope;
  const outbox = await openChatOutbox(scope.storage);
  const receivedStore = createStore<{ messages: ChatMessage[] }>(() => ({ messages: [] }));
  const connections = new Map<string, ChatConnection>();
  const watchers = new Set<{ eventId: string }>();
  let isStopped = false;

  function addReceivedMessage(message: ChatMessage) {
    const { messages } = receivedStore.getState();
    if (!messages.some(({ id }) => id === message.id))
      receivedStore.setState({ messages: [...messages, message] });
  }

  function updateConnections() {
    const demands = isStopped ? [] : [...watchers, ...outbox.listSendableMessages()];
    const eventIds = new Set(demands.map(({ eventId }) => eventId));
    for (const [eventId, connection] of connections) {
      if (eventIds.has(eventId)) continue;
      connection.close();
      connections.delete(eventId);
    }
    for (const eventId of eventIds) {
      const connection =
        connections.get(eventId) ?? openChatConnection(scope, eventId, outbox, addReceivedMessage);
      connections.set(eventId, connection);
      connection.sendNextMessage();
    }
  }

  /** Messages to an event that the user is no longer in can never be sent. */
  async function discardUndeliverableMessages() {
    const { messages } = outbox.store.getState();
    if (messages.length === 0) return;
    const events = await queryClient.fetchQuery({ ...createEventListQuery(api), staleTime: 0 });
    await outbox.removeMessages(
      (message) => messages.includes(message) && !events.some(({ id }) => id === message.eventId),
    );
  }

  function handleLiveUpdate(update: LiveUpdate) {
    if (update.type === 'chat.changed') {
      void queryClient.invalidateQueries(createUnreadCountQuery(api, update.eventId));
    } else if (update.type === 'ready' || update.type === 'membership.ended') {
      // If this fails, the next reconnect tries again.
      discardUndeliverableMessages().catch(noop);
    }
  }

  function watchChat(eventId: string): Unsubscribe {
    const watcher = { eventId };
    watchers.add(watcher);
    updateConnections();
    return () => {
      watchers.delete(watcher);
      updateConnections();
    };
  }

  const subscriptions = [
    outbox.store.subscribe(updateConnections),
    scope.subscribeToLiveUpdates(handleLiveUpdate),
  ];
  updateConnections();

  return {
    outboxStore: outbox.store,
    receivedStore,
    /** Unsent input by event id, kept while the user visits other screens. */
    drafts: new Map<string, string>(),
    watchChat,
    sendMessage: (eventId: string, text: string) =>
      outbox.addMessage({
        clientId: device.crypto.createUuid(),
        eventId,
        text,
        createdAt: device.clock.getTime(),
      }),
    retryMessage: (clientId: string) => outbox.setFailure(clientId, undefined),
    discardMessage: outbox.removeMessage,
    stop() {
      isStopped = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      updateConnections();
      return outbox.close();
    },
  };
}
