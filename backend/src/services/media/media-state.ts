import { and, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { groupBy } from 'es-toolkit';

import { getSingleRow, type Transaction } from '../../db/database';
import { albums, media, type MediaRow } from '../../db/schema/media';
import { publishToEvent, publishToUser } from '../live-updates';

/** Keeps an `album.changed` update below PostgreSQL's notification size limit. */
const MAX_ANNOUNCED_ID_COUNT = 150;

/** A literal, not a parameter, so that the planner can always use the partial gallery indexes. */
export const isVisible = sql`${media.state} = 'visible'`;

export interface StateTransition extends Pick<MediaRow, 'id' | 'eventId' | 'uploaderId' | 'state'> {
  previousState: MediaRow['state'];
  previousBytes: number;
}

async function recordAlbumChange(
  transaction: Transaction,
  eventId: string,
  transitions: StateTransition[],
) {
  const addedIds = transitions.filter((item) => item.state === 'visible').map((item) => item.id);
  const removedIds = transitions.filter((item) => item.state !== 'visible').map((item) => item.id);
  const { visibleCount } = await transaction
    .update(albums)
    .set({
      visibleCount: sql`${albums.visibleCount} + ${addedIds.length - removedIds.length}`,
      revision: sql`${albums.revision} + 1`,
    })
    .where(eq(albums.eventId, eventId))
    .returning()
    .then(getSingleRow);
  const counts = { mediaCount: visibleCount, totalMediaCount: visibleCount };
  await publishToEvent(
    transaction,
    transitions.length > MAX_ANNOUNCED_ID_COUNT
      ? { type: 'album.reset', eventId }
      : { type: 'album.changed', eventId, addedIds, removedIds, ...counts },
  );
}

async function notifyUploaders(transaction: Transaction, transitions: StateTransition[]) {
  const changedItems = transitions.filter((item) => item.state !== item.previousState);
  // A larger change is announced as one `album.reset`.
  if (changedItems.length > MAX_ANNOUNCED_ID_COUNT) return;
  for (const { id: mediaId, eventId, uploaderId } of changedItems) {
    await publishToUser(transaction, uploaderId, { type: 'media.changed', eventId, mediaId });
  }
}

/** Locks items in the order that `updateMediaState` uses, to avoid deadlocks. */
export function lockItems(transaction: Transaction, mediaIds: string[]): Promise<MediaRow[]> {
  return transaction
    .select()
    .from(media)
    .where(inArray(media.id, mediaIds))
    .orderBy(media.id)
    .for('no key update');
}

/**
 * Applies `changes` to the items that match `condition`, then updates the album counters and
 * notifies members. Deleted items never match, so no update can bring one back.
 */
export async function updateMediaState(
  transaction: Transaction,
  condition: SQL | undefined,
  changes: PgUpdateSetSource<typeof media>,
): Promise<StateTransition[]> {
  if (!condition) throw new Error('updateMediaState requires a condition');
  // Rows are locked in a fixed order, items and then albums, to avoid deadlocks.
  const previous = transaction
    .select({ id: media.id, state: media.state, bytes: media.bytes })
    .from(media)
    .where(and(condition, ne(media.state, 'deleted')))
    .orderBy(media.id)
    .for('no key update')
    .as('previous');
  const transitions = await transaction
    .update(media)
    .set(changes)
    .from(previous)
    .where(eq(media.id, previous.id))
    .returning({
      id: media.id,
      eventId: media.eventId,
      uploaderId: media.uploaderId,
      state: media.state,
      previousState: previous.state,
      previousBytes: previous.bytes,
    });

  const visibilityChanges = transitions
    .filter((item) => (item.state === 'visible') !== (item.previousState === 'visible'))
    .toSorted((first, second) => first.eventId.localeCompare(second.eventId));
  const changesByEvent = groupBy(visibilityChanges, (item) => item.eventId);
  for (const [eventId, eventChanges] of Object.entries(changesByEvent)) {
    await recordAlbumChange(transaction, eventId, eventChanges);
  }
  await notifyUploaders(transaction, transitions);
  return transitions;
}
