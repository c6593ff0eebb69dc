// A double of @react-native-community/netinfo, after its state.ts.
import type { NetInfoConfiguration } from '@react-native-community/netinfo';

import { addNativeListener, createNativeState } from './native-state';

/** `isInternetReachable` is null while the probe has no result. */
export function createNetInfoState(
  type: string,
  isInternetReachable: boolean | null,
  isConnectionExpensive = false,
) {
  const hasDetails = type !== 'none' && type !== 'unknown';
  return { type, isInternetReachable, details: hasDetails ? { isConnectionExpensive } : null };
}

type NetInfoState = ReturnType<typeof createNetInfoState>;

export const nativeNetwork = createNativeState(() => ({
  configuration: {} as NetInfoConfiguration,
  systemState: createNetInfoState('wifi', true),
  /** Falls behind `systemState` while the app is suspended. */
  cachedState: createNetInfoState('wifi', true),
  listeners: new Set<(state: NetInfoState) => void>(),
}));

export function setNetInfoState(state: NetInfoState) {
  Object.assign(nativeNetwork, { systemState: state, cachedState: state });
  for (const listener of nativeNetwork.listeners) listener(state);
}

export default {
  configure(configuration: NetInfoConfiguration) {
    Object.assign(nativeNetwork, { configuration, listeners: new Set() });
  },
  fetch: async () => nativeNetwork.cachedState,
  refresh: async () => setNetInfoState(nativeNetwork.systemState),
  addEventListener(listener: (state: NetInfoState) => void) {
    listener(nativeNetwork.cachedState);
    return addNativeListener(nativeNetwork.listeners, listener).remove;
  },
};
