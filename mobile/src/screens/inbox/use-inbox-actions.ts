import { inboxEndpoints, type ReviewDecision } from '@everyroll/contract/inbox';
import type { Media } from '@everyroll/contract/media';
import { useMutation } from '@tanstack/react-query';

import { useMessageDeletion } from '@/hooks/use-chat';
import { useServices } from '@/hooks/use-runtime';
import { queryKeys } from '@/services/api/query-keys';

export function useInboxActions(eventId: string) {
  const { api, queryClient } = useServices();
  const onSettled = () =>
    queryClient.invalidateQueries({ queryKey: queryKeys.getResourceKey(eventId, 'inbox') });
  const review = useMutation({
    mutationFn: ({ item, decision }: { item: Media; decision: ReviewDecision }) =>
      api.callEndpoint(inboxEndpoints.decideReview, {
        params: { id: item.id },
        body: { decision },
      }),
    onSettled,
  });
  const dismissal = useMutation({
    mutationFn: (reportId: string) =>
      api.callEndpoint(inboxEndpoints.dismissReport, { params: { id: eventId, reportId } }),
    onSettled,
  });
  return {
    decideReview: review.mutate,
    dismissReport: dismissal.mutate,
    deleteMessage: useMessageDeletion(eventId).mutate,
  };
}
