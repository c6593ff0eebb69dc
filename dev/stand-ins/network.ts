import type { Device } from '@/device/device';
import type { NetworkMonitor, NetworkState, SocketFactory } from '@/device/network';

import { subscribeToField, type NetworkCondition, type PhoneStore } from './phone-state';

const ABNORMAL_CLOSE_CODE = 1006;

const NETWORK_STATES: Record<NetworkCondition, NetworkState> = {
  wifi: { type: 'wifi', isMetered: false, isInternetReachable: true },
  cellular: { type: 'cellular', isMetered: true, isInternetReachable: true },
  airplane: { type: 'none', isMetered: false, isInternetReachable: false },
  hotspot: { type: 'wifi', isMetered: true, isInternetReachable: true },
  'wifi-without-internet': { type: 'wifi', isMetered: false, isInternetReachable: false },
  ethernet: { type: 'ethernet', isMetered: false, isInternetReachable: true },
  vpn: { type: 'vpn', isMetered: false, isInternetReachable: true },
  unknown: { type: 'unknown', isMetered: false, isInternetReachable: true },
};

function isOnline(store: PhoneStore): boolean {
  return NETWORK_STATES[store.getState().network].isInternetReachable;
}

export function createStandInNetwork(store: PhoneStore): NetworkMonitor {
  return {
    canDetectWifi: true,
    fetchState: () => Promise.resolve(NETWORK_STATES[store.getState().network]),
    subscribe: (listener) =>
      subscribeToField(store, 'network', (condition) => listener(NETWORK_STATES[condition])),
  };
}

/** Rejects if the phone is offline, and aborts the request if the phone goes offline during it. */
export async function runWhileOnline<Result>(
  store: PhoneStore,
  callerSignal: AbortSignal | undefined,
  sendRequest: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const offlineError = new Error('Network request failed: the phone is offline');
  if (!isOnline(store)) throw offlineError;
  const connection = new AbortController();
  const unsubscribe = subscribeToField(store, 'network', () => {
    if (!isOnline(store)) connection.abort();
  });
  try {
    const signals = callerSignal ? [connection.signal, callerSignal] : [connection.signal];
    return await sendRequest(AbortSignal.any(signals));
  } catch (error) {
    throw connection.signal.aborted ? offlineError : error;
  } finally {
    unsubscribe();
  }
}

function guardSockets(store: PhoneStore, openSocket: SocketFactory): SocketFactory {
  return (url, token, listeners) => {
    const socket = isOnline(store)
      ? openSocket(url, token, { ...listeners, onClose: handleClose })
      : null;
    const failureTimer = socket ? undefined : setTimeout(() => handleClose(ABNORMAL_CLOSE_CODE));
    const unsubscribe = subscribeToField(store, 'network', () => {
      if (socket && !isOnline(store)) handleClose(ABNORMAL_CLOSE_CODE);
    });

    function close() {
      clearTimeout(failureTimer);
      unsubscribe();
      socket?.close();
    }

    function handleClose(code: number) {
      close();
      listeners.onClose(code);
    }

    return { sendText: (text) => socket?.sendText(text), close };
  };
}

type Transports = Pick<Device, 'httpAdapter' | 'openSocket' | 'transfer'>;

/** Makes real transports fail whenever the phone's network has no internet. */
export function guardTransports(store: PhoneStore, transports: Transports): Transports {
  const { httpAdapter, openSocket, transfer } = transports;
  return {
    httpAdapter: (config) =>
      runWhileOnline(store, config.signal as AbortSignal | undefined, (signal) =>
        httpAdapter({ ...config, signal }),
      ),
    openSocket: guardSockets(store, openSocket),
    transfer: {
      uploadMultipart: (request) =>
        runWhileOnline(store, request.signal, (signal) =>
          transfer.uploadMultipart({ ...request, signal }),
        ),
      uploadChunk: (request) =>
        runWhileOnline(store, request.signal, (signal) =>
          transfer.uploadChunk({ ...request, signal }),
        ),
    },
  };
}
