import { SOCKET_SUBPROTOCOL, SOCKET_TOKEN_SUBPROTOCOL_PREFIX } from '@everyroll/contract/live';

import type { NetworkMonitor, NetworkState, SocketFactory } from '@/device/network';
import { adaptWebSocket } from '@/device/web-socket';

import { subscribeToDomEvents } from './dom-events';

function getNetworkState(): NetworkState {
  const isOnline = navigator.onLine;
  return { type: isOnline ? 'unknown' : 'none', isMetered: false, isInternetReachable: isOnline };
}

export const browserNetwork: NetworkMonitor = {
  canDetectWifi: false,
  fetchState: () => Promise.resolve(getNetworkState()),
  subscribe: (listener) =>
    subscribeToDomEvents(window, ['online', 'offline'], () => listener(getNetworkState())),
};

export const openBrowserSocket: SocketFactory = (url, token, listeners) =>
  adaptWebSocket(
    new WebSocket(url, [SOCKET_SUBPROTOCOL, SOCKET_TOKEN_SUBPROTOCOL_PREFIX + token]),
    listeners,
  );
