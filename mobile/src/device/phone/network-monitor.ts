import { systemEndpoints } from '@everyroll/contract/system';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { isEqual } from 'es-toolkit';

import type { NetworkMonitor, NetworkState } from '@/device/network';
import type { AppLifecycle } from '@/device/system';

const KNOWN_TYPES = ['wifi', 'ethernet', 'cellular', 'vpn', 'none'] as const;
/** A server that is down behind its proxy is no fault of the phone's network. */
const SERVER_OUTAGE_STATUSES = [502, 503, 504];

function toNetworkState(state: NetInfoState): NetworkState {
  const nativeType: string = state.type;
  const type = KNOWN_TYPES.find((knownType) => knownType === nativeType) ?? 'unknown';
  return {
    type,
    isMetered: type === 'cellular' || state.details?.isConnectionExpensive === true,
    // The value is null while the probe has no result yet.
    isInternetReachable: type !== 'none' && state.isInternetReachable !== false,
  };
}

/** A captive portal answers 200 too, so the body decides. */
async function isServerResponse(response: Response): Promise<boolean> {
  if (SERVER_OUTAGE_STATUSES.includes(response.status)) return true;
  return systemEndpoints.getHealth.response.safeParse(await response.json()).success;
}

/** The library caches its state, and a suspended app misses network changes. */
export async function refreshNetworkState(): Promise<void> {
  await NetInfo.refresh();
}

export function createPhoneNetworkMonitor(
  serverUrl: string,
  lifecycle: AppLifecycle,
): NetworkMonitor {
  // The default probe calls Google. Only iOS probes: Android reports the system's own result.
  NetInfo.configure({
    reachabilityUrl: serverUrl + systemEndpoints.getHealth.path,
    reachabilityMethod: 'GET',
    reachabilityTest: isServerResponse,
  });
  lifecycle.subscribe((isForeground) => {
    if (isForeground) void refreshNetworkState();
  });

  return {
    canDetectWifi: true,
    fetchState: async () => toNetworkState(await NetInfo.fetch()),
    subscribe(listener) {
      let previousState: NetworkState | undefined;
      // The library also reports refreshes and changes of signal strength.
      return NetInfo.addEventListener((nativeState) => {
        const state = toNetworkState(nativeState);
        if (isEqual(state, previousState)) return;
        previousState = state;
        listener(state);
      });
    },
  };
}
