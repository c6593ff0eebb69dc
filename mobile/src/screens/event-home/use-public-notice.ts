import type { Event } from '@everyroll/contract/events';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/hooks/use-runtime';
import { queryKeys } from '@/services/api/query-keys';

/** The slug changes whenever the album goes public, so each time the notice is unread again. */
export function usePublicNotice({ id: eventId, publicSlug, hasWall, memberCount }: Event) {
  const noticeId = publicSlug ?? (hasWall ? 'wall' : null);
  const { storage } = useServices();
  const storageKey = `public-notice:${eventId}`;
  const readIdQuery = useQuery({
    queryKey: [...queryKeys.getEventKey(eventId), 'publicNotice'],
    queryFn: () => storage.getItem(storageKey),
  });
  const { mutate: markAsRead } = useMutation({
    mutationFn: () => storage.setItem(storageKey, noticeId ?? ''),
    onSuccess: () => readIdQuery.refetch(),
  });
  const isUnread = noticeId !== null && readIdQuery.isSuccess && readIdQuery.data !== noticeId;
  // The only member made the change, and needs no notice of it.
  const isOwnChange = isUnread && memberCount === 1;
  useEffect(() => {
    if (isOwnChange) markAsRead();
  }, [isOwnChange, markAsRead]);
  return { isUnread: isUnread && !isOwnChange, markAsRead };
}
