import type { LiveUpdate } from '@everyroll/contract/live';
import { QueryClient } from '@tanstack/react-query';
import { expect, onTestFinished, test } from 'vitest';

import { queryKeys } from '@/services/api/query-keys';
import { createEmitter } from '@/services/emitter';
import { startEventService } from '@/services/events/event-service';

const DELETION: LiveUpdate = {
  type: 'album.changed',
  eventId: 'event',
  addedIds: [],
  removedIds: ['deleted'],
  mediaCount: 1,
  totalMediaCount: 1,
};

function startService() {
  const queryClient = new QueryClient();
  const liveUpdates = createEmitter<LiveUpdate>();
  const service = startEventService({ queryClient, subscribeToLiveUpdates: liveUpdates.subscribe });
  onTestFinished(() => service.stop('shutdown'));
  return { queryClient, emitUpdate: liveUpdates.emit };
}

test('a deleted photo leaves the cached cover without a refetch', () => {
  const { queryClient, emitUpdate } = startService();
  queryClient.setQueryData(queryKeys.eventList, [
    { id: 'event', featuredPhoto: { id: 'deleted' } },
  ]);
  emitUpdate(DELETION);
  expect(queryClient.getQueryData(queryKeys.eventList)).toEqual([
    { id: 'event', featuredPhoto: null },
  ]);
});

test('a deleted photo leaves cached sub-event thumbnails without a refetch', () => {
  const { queryClient, emitUpdate } = startService();
  const queryKey = queryKeys.getResourceKey('event', 'subEvents');
  queryClient.setQueryData(queryKey, [{ thumbnails: [{ id: 'deleted' }, { id: 'kept' }] }]);
  emitUpdate(DELETION);
  expect(queryClient.getQueryData(queryKey)).toEqual([{ thumbnails: [{ id: 'kept' }] }]);
});
