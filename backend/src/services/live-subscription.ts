import type { LiveUpdate } from '@everyroll/contract/live';

import type { Context } from '../context';
import { listJoinedEventIds } from './accounts/users';
import { createUpdateFilter, type UpdateSubscriber } from './blocks/update-filter';
import { getEventTopic, getUserTopic } from './live-updates';

/** Delivers the updates of a user and of each event that they are in. Resolves to `unsubscribe`. */
export async function subscribeToUserUpdates(
  { database, messageBus }: Context,
  subscriber: UpdateSubscriber,
): Promise<() => void> {
  const { userId } = subscriber;
  const listener = createUpdateFilter(database, subscriber);
  // A null value marks an event that the user has left.
  const eventSubscriptions = new Map<string, (() => void) | null>();

  function setMembership(eventId: string, isMember: boolean) {
    eventSubscriptions.get(eventId)?.();
    eventSubscriptions.set(
      eventId,
      isMember ? messageBus.subscribeToTopic(getEventTopic(eventId), listener) : null,
    );
  }

  const unsubscribeFromUser = messageBus.subscribeToTopic(
    getUserTopic(userId),
    (update: LiveUpdate) => {
      if (update.type === 'membership.started') setMembership(update.eventId, true);
      if (update.type === 'membership.ended') setMembership(update.eventId, false);
      listener(update);
    },
  );

  function unsubscribe() {
    unsubscribeFromUser();
    for (const unsubscribeFromEvent of eventSubscriptions.values()) unsubscribeFromEvent?.();
  }

  try {
    const eventIds = await listJoinedEventIds(database, userId);
    // An update that arrived during the query is newer than the query's result.
    for (const eventId of eventIds) {
      if (!eventSubscriptions.has(eventId)) setMembership(eventId, true);
    }
    return unsubscribe;
  } catch (error) {
    unsubscribe();
    throw error;
  }
}
