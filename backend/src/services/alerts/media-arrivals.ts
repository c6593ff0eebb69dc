import type { Transaction } from '../../db/database';
import { mediaArrivals } from '../../db/schema/alerts';
import type { StateTransition } from '../media/media-state';

/** Queues the items that `transitions` made visible for their event's next new-media alert. */
export async function recordArrivals(
  transaction: Transaction,
  transitions: StateTransition[],
): Promise<void> {
  const arrivals = transitions
    .filter(({ state, previousState }) => state === 'visible' && previousState !== 'visible')
    .map(({ id, eventId }) => ({ mediaId: id, eventId }));
  if (arrivals.length > 0)
    await transaction.insert(mediaArrivals).values(arrivals).onConflictDoNothing();
}
