import { MINUTE_MS } from '@everyroll/contract/limits';
import { recapEndpoints, type EventRecaps, type RecapKind } from '@everyroll/contract/recaps';
import { useMutation, useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/services/api/query-keys';

import { useMediaRemovals } from './use-media-removals';
import { useServices } from './use-runtime';

const PROGRESS_POLL_INTERVAL_MS = 2000;

/** Live updates announce a new status, but not progress. */
function getPollIntervalMs(recaps: EventRecaps | undefined): number {
  const isEncoding = [recaps?.group, recaps?.personal].some(
    (recap) => recap?.status === 'pending' && recap.progress < 1,
  );
  return isEncoding ? PROGRESS_POLL_INTERVAL_MS : MINUTE_MS;
}

/** Calls `onRemoval` as soon as one of `mediaIds` leaves its album. */
export function useItemRemoval(mediaIds: string[], onRemoval: () => void) {
  useMediaRemovals((removedIds) => {
    if (removedIds.some((id) => mediaIds.includes(id))) onRemoval();
  });
}

export function useRecaps(eventId: string) {
  const { api } = useServices();
  const query = useQuery({
    queryKey: queryKeys.getResourceKey(eventId, 'recaps'),
    queryFn: () => api.callEndpoint(recapEndpoints.getRecaps, { params: { id: eventId } }),
    refetchInterval: ({ state }) => getPollIntervalMs(state.data),
    staleTime: 0,
  });
  const shownIds = [query.data?.group, query.data?.personal].flatMap((recap) =>
    recap?.status === 'ready' ? recap.mediaIds : [],
  );
  useItemRemoval(shownIds, () => void query.refetch());
  return query;
}

export function useRecapRetry(eventId: string, kind: RecapKind) {
  const { api, queryClient } = useServices();
  const endpoint =
    kind === 'group' ? recapEndpoints.retryRecaps : recapEndpoints.retryPersonalRecap;
  return useMutation({
    mutationFn: () => api.callEndpoint(endpoint, { params: { id: eventId } }),
    onSuccess: (recaps) =>
      queryClient.setQueryData(queryKeys.getResourceKey(eventId, 'recaps'), recaps),
  });
}
