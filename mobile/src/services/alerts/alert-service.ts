import { accountEndpoints } from '@everyroll/contract/accounts';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@/device/system';
import { createEventQuery } from '@/services/events/event-queries';
import type { AccountScope } from '@/services/session/account-scope';

import { createAlertFeed } from './alert-feed';

const ENABLED_KEY = 'alerts:enabled';

/** Reads the alert feed live and in background windows, and hands it to the PushGateway. */
export async function startAlertService(scope: AccountScope) {
  const { api, device, queryClient, storage } = scope;
  const feed = createAlertFeed(scope);
  const gateway = device.createPushGateway?.(feed);
  const isInitiallyEnabled = (await storage.getItem(ENABLED_KEY)) !== 'false';
  const store = createStore(() => ({ isEnabled: isInitiallyEnabled }));
  let stopDelivery: Unsubscribe | undefined;

  function setDelivery(isEnabled: boolean) {
    stopDelivery?.();
    if (!isEnabled) return;
    // The prefetch lets a tap on the notification open the event without a wait.
    stopDelivery = gateway?.onAlert(
      ({ target }) => void queryClient.prefetchQuery(createEventQuery(api, target.eventId)),
    );
  }

  /** Asks for the notification permission, unless the user has switched notifications off. */
  async function registerDevice() {
    const pushToken = store.getState().isEnabled && (await gateway?.register());
    // Delivery does not depend on the stored token, so a failed request is not repeated.
    if (pushToken)
      api.callEndpoint(accountEndpoints.updateAccount, { body: { pushToken } }).catch(noop);
  }

  async function setEnabled(isEnabled: boolean) {
    store.setState({ isEnabled });
    setDelivery(isEnabled);
    await storage.setItem(ENABLED_KEY, String(isEnabled));
    await registerDevice();
  }

  setDelivery(isInitiallyEnabled);
  const unsubscribeFromUpdates = gateway && scope.subscribeToLiveUpdates(feed.handleLiveUpdate);

  return {
    store,
    registerDevice,
    setEnabled,
    runBackgroundWork: gateway && feed.checkForAlerts,
    stop() {
      unsubscribeFromUpdates?.();
      setDelivery(false);
      return feed.close();
    },
  };
}
