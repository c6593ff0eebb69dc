import { useEffect, useState } from 'react';

import type { NetworkState } from '@/device/network';

import { useDevice } from './use-runtime';

export function useIsOffline(): boolean {
  const { network } = useDevice();
  const [state, setState] = useState<NetworkState>();
  useEffect(() => {
    void network.fetchState().then(setState);
    return network.subscribe(setState);
  }, [network]);
  return state !== undefined && (state.type === 'none' || !state.isInternetReachable);
}
