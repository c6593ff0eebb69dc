import type { Session } from '@everyroll/contract/accounts';
import { liveEndpoints, type LiveUpdate } from '@everyroll/contract/live';

import type { Device } from '@/device/device';
import { startAlertService } from '@/services/alerts/alert-service';
import { createApiClient } from '@/services/api/api-client';
import { applyLiveUpdate } from '@/services/api/cache-sync';
import { openQueryCache } from '@/services/api/query-cache';
import { openReconnectingSocket } from '@/services/api/reconnecting-socket';
import { startAutoSendService } from '@/services/auto-send/auto-send-service';
import { startChatService } from '@/services/chat/chat-service';
import { createEmitter } from '@/services/emitter';
import { startEventService } from '@/services/events/event-service';
import { startOfflineEventSync } from '@/services/events/offline-event-sync';
import { startFaceService } from '@/services/faces/face-service';
import { startGalleryService } from '@/services/gallery/gallery-service';

import type { AccountScope, AccountService, StopReason } from './account-scope';
import { createAccountStorage, removeItemsWithPrefix } from './account-storage';
import { loadInstallationId } from './installation-id';

/** Waits for all of `operations`, so that one failure does not cut the others short. */
async function settleOperations(description: string, operations: (Promise<void> | undefined)[]) {
  const results = await Promise.allSettled(
    operations.filter((operation) => operation !== undefined),
  );
  for (const result of results) {
    if (result.status === 'rejected') console.warn(`${description} failed`, result.reason);
  }
}

function stopServices(services: AccountService[], reason: StopReason): Promise<void> {
  return settleOperations(
    'Stopping a service',
    services.map((service) => service.stop(reason)),
  );
}

/** If one service fails to start, the others are stopped, so that a retry runs none twice. */
async function startFeatures(scope: AccountScope) {
  const startedServices: AccountService[] = [];
  function registerService<Service extends AccountService>(service: Service): Service {
    startedServices.push(service);
    return service;
  }

  try {
    const autoSend = registerService(await startAutoSendService(scope));
    return {
      autoSend,
      events: registerService(startEventService(scope)),
      offlineEventSync: registerService(startOfflineEventSync(scope)),
      gallery: registerService(startGalleryService(scope)),
      chat: registerService(await startChatService(scope)),
      alerts: registerService(await startAlertService(scope)),
      faces: registerService(await startFaceService(scope, autoSend)),
    };
  } catch (error) {
    await stopServices(startedServices, 'shutdown');
    throw error;
  }
}

/** Starts everything that runs for one signed-in account, with or without a user interface. */
export async function startAccountServices(
  device: Device,
  session: Session,
  onUnauthorized: () => void,
) {
  const { token, user } = session;
  const installationId = await loadInstallationId(device);
  const storage = createAccountStorage(device.storage, installationId, user.id);
  const queryCache = await openQueryCache(storage);
  const liveUpdates = createEmitter<LiveUpdate>();
  const scope: AccountScope = {
    device,
    installationId,
    userId: user.id,
    token,
    storage,
    api: createApiClient(device, { token, onUnauthorized }),
    queryClient: queryCache.queryClient,
    saveQueryCache: queryCache.saveQueryCache,
    subscribeToLiveUpdates: liveUpdates.subscribe,
  };

  const features = await startFeatures(scope);
  const services: AccountService[] = Object.values(features);
  features.gallery.subscribeToEvictions(features.autoSend.checkSentItems);

  // Subscribed after the features, so that they can trim their caches before a refetch starts.
  liveUpdates.subscribe((update) => applyLiveUpdate(scope.queryClient, update));
  const liveSocket = openReconnectingSocket<LiveUpdate>({
    device,
    token,
    path: liveEndpoints.openLiveSocket.path,
    onFrame: liveUpdates.emit,
    onRejected: onUnauthorized,
  });

  async function runBackgroundWork(signal: AbortSignal) {
    await settleOperations(
      'Background work',
      services.map((service) => service.runBackgroundWork?.(signal)),
    );
  }

  async function stop(reason: StopReason) {
    liveSocket.close();
    await stopServices(services, reason);
    queryCache.close();
    if (reason === 'shutdown') return;
    await settleOperations('Clearing local data', [
      reason === 'account-deleted'
        ? removeItemsWithPrefix(storage, '')
        : queryCache.deletePersistedData(),
      device.imageCache?.clearImages(),
      device.notifier?.clearNotifications(),
    ]);
  }

  return { ...scope, ...features, initialAccount: user, runBackgroundWork, stop };
}

export type AccountServices = Awaited<ReturnType<typeof startAccountServices>>;
