import type { Event } from '@everyroll/contract/events';
import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { AccountScope } from '@/services/session/account-scope';
import { createVersionedStorage, openPersistedStore } from '@/services/versioned-storage';

import { consentStateSchema, INITIAL_CONSENT_STATE } from './consent/consent-state';
import type { Connection, SendConditions } from './queue/item-status';
import { knownEventsSchema, toKnownEvent } from './storage/known-events';
import { openLedger } from './storage/ledger';

/** Loads the state that the scanner, the queue and the member's actions share. */
export async function openAutoSendContext(scope: AccountScope, stopSignal: AbortSignal) {
  const { device } = scope;
  const storage = createVersionedStorage(scope.storage, 'auto-send:');
  const [consentStore, eventStore, ledger, network] = await Promise.all([
    openPersistedStore(storage, 'consent', consentStateSchema, INITIAL_CONSENT_STATE),
    openPersistedStore(storage, 'events', knownEventsSchema, {}),
    openLedger(storage),
    device.network.fetchState(),
  ]);
  const connectionStore = createStore<Connection>(() => ({
    network,
    canDetectWifi: device.network.canDetectWifi,
    isServerReachable: true,
  }));

  function updateConnection(changes: Partial<Connection>) {
    const connection = connectionStore.getState();
    if (!isEqual(connection, { ...connection, ...changes })) connectionStore.setState(changes);
  }

  function getConditions(): SendConditions {
    return {
      consentState: consentStore.getState(),
      events: eventStore.getState(),
      connection: connectionStore.getState(),
      now: device.clock.getTime(),
    };
  }

  function subscribeToConditions(listener: () => void) {
    const subscriptions = [consentStore, eventStore, connectionStore].map((store) =>
      store.subscribe(listener),
    );
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Adds a membership that a screen knows of before the server sync has reported it. */
  async function rememberEvent(event: Event) {
    if (eventStore.getState()[event.id]?.joinedAt === event.membership.joinedAt) return;
    await eventStore.updateState((events) => ({ ...events, [event.id]: toKnownEvent(event) }));
  }

  return {
    ...scope,
    stopSignal,
    storage,
    consentStore,
    eventStore,
    connectionStore,
    ledger,
    updateConnection,
    getConditions,
    subscribeToConditions,
    rememberEvent,
    refreshNetwork: async () => updateConnection({ network: await device.network.fetchState() }),
  };
}

export type AutoSendContext = Awaited<ReturnType<typeof openAutoSendContext>>;
