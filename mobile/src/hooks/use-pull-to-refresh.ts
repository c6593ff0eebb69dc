import { useState } from 'react';

/** Props for a list or RefreshControl. Background refetches do not show the spinner. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh() {
    setRefreshing(true);
    void refetch().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
