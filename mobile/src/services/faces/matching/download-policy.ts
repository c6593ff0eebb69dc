import type { NetworkMonitor, NetworkState } from '@/device/network';
import type { Unsubscribe } from '@/device/system';
import type { AutoSendService } from '@/services/auto-send/auto-send-service';
import { isEventWifiOnly } from '@/services/auto-send/consent/consent-state';
import { findNetworkHold, GROUP_BY_STATUS } from '@/services/auto-send/queue/item-status';

export type DownloadHold = 'wifi' | 'offline';
export type AutoSendSettings = Pick<AutoSendService, 'consentStore' | 'eventStore'>;

/** Applies auto-send's "Wi-Fi only" settings and network rule to the download of previews. */
export function createDownloadPolicy(
  { canDetectWifi }: NetworkMonitor,
  { consentStore, eventStore }: AutoSendSettings,
) {
  function findHold(eventId: string, network: NetworkState): DownloadHold | null {
    const isWifiOnly = isEventWifiOnly(consentStore.getState(), eventStore.getState()[eventId]);
    const status = findNetworkHold({ network, canDetectWifi, isServerReachable: true }, isWifiOnly);
    if (status === null) return null;
    return GROUP_BY_STATUS[status] === 'wifi' ? 'wifi' : 'offline';
  }

  return {
    findHold,
    subscribe: (listener: () => void): Unsubscribe => consentStore.subscribe(listener),
  };
}

export type DownloadPolicy = ReturnType<typeof createDownloadPolicy>;
