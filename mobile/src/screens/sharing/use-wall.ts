import { wallEndpoints, type WallFields } from '@everyroll/contract/wall';
import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-runtime';
import { queryKeys } from '@/services/api/query-keys';

export function useWall(eventId: string) {
  const { api, queryClient } = useServices();
  const params = { id: eventId };
  const queryKey = queryKeys.getResourceKey(eventId, 'wall');
  const query = useQuery({
    queryKey,
    queryFn: async () => (await api.callEndpoint(wallEndpoints.getWall, { params })).wall,
  });
  const update = useMutation({
    /** Null revokes the wall. */
    async mutationFn(body: WallFields | null) {
      if (body) return api.callEndpoint(wallEndpoints.saveWall, { params, body });
      await api.callEndpoint(wallEndpoints.deleteWall, { params });
      return null;
    },
    onSuccess: (wall) => queryClient.setQueryData(queryKey, wall),
  });
  return { query, update };
}
