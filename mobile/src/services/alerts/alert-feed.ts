import { alertEndpoints } from '@everyroll/contract/alerts';
import type { LiveUpdate } from '@everyroll/contract/live';
import { queryOptions } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { z } from 'zod';

import type { LocalNotification } from '@/device/notifications';
import type { ApiClient } from '@/services/api/api-client';
import { queryKeys } from '@/services/api/query-keys';
import { createExclusiveRunner } from '@/services/exclusive-runner';
import type { AccountScope } from '@/services/session/account-scope';
import { createVersionedStorage } from '@/services/versioned-storage';

import { mergeSimilarAlerts, toNotification } from './alert-presentation';

const SEEN_IDS_KEY = 'seen-ids';

async function fetchAlerts(api: ApiClient, signal?: AbortSignal) {
  return (await api.callEndpoint(alertEndpoints.listAlerts, { signal })).items;
}

export function createAlertsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: queryKeys.alerts,
    queryFn: () => fetchAlerts(api),
    meta: { isPersisted: true },
  });
}

export function createAlertFeed(scope: AccountScope) {
  const { api, installationId, token } = scope;
  const storage = createVersionedStorage(scope.storage, 'alerts:');
  const listeners = new Set<(alert: LocalNotification) => Promise<void>>();
  const runExclusively = createExclusiveRunner();
  const closeController = new AbortController();

  async function announceNewAlerts() {
    const alerts = await fetchAlerts(api, closeController.signal);
    const seenIds = (await storage.readValue(SEEN_IDS_KEY, z.array(z.string()))) ?? [];
    const newAlerts = alerts.filter(({ id, isRead }) => !isRead && !seenIds.includes(id));
    for (const alert of mergeSimilarAlerts(newAlerts)) {
      for (const listener of listeners) await listener(toNotification(alert));
    }
    const alertIds = alerts.map(({ id }) => id);
    await storage.writeValue(SEEN_IDS_KEY, alertIds);
  }

  /** A failed check is repeated on the next reconnect or background window. */
  function checkForAlerts(): Promise<void> {
    return runExclusively(announceNewAlerts).catch(noop);
  }

  function handleLiveUpdate({ type }: LiveUpdate) {
    if (type === 'ready' || type === 'alerts.changed') void checkForAlerts();
  }

  return {
    installationId,
    sessionToken: token,
    subscribe(listener: (alert: LocalNotification) => Promise<void>) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    checkForAlerts,
    handleLiveUpdate,
    close() {
      closeController.abort();
      return runExclusively(() => listeners.clear());
    },
  };
}
