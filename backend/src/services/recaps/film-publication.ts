import { and, eq, inArray } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import type { EventRow } from '../../db/schema/events';
import { personTags } from '../../db/schema/person-tags';
import { recaps, type RecapRow } from '../../db/schema/recaps';
import { alertMembers, createAlerts } from '../alerts/alert-creation';
import { lockEvent } from '../events/event-lock';
import { releaseFilms } from './recap-deletion';
import { updateEventStatus, type RecapBuild } from './recap-records';

/** Locks the tags until commit. A tag that is being erased counts as missing. */
async function lockTags(
  transaction: Transaction,
  userId: string,
  mediaIds: string[],
): Promise<boolean> {
  const tags = await transaction
    .select({ mediaId: personTags.mediaId })
    .from(personTags)
    .where(and(eq(personTags.userId, userId), inArray(personTags.mediaId, mediaIds)))
    .for('key share', { skipLocked: true });
  return tags.length === mediaIds.length;
}

function announceRecap(context: Context, transaction: Transaction, { eventId, userId }: RecapRow) {
  if (!userId) return alertMembers(context, transaction, { kind: 'recap-ready', eventId });
  return createAlerts(context, transaction, { kind: 'personal-recap-ready', eventId }, [
    { userId },
  ]);
}

/** Makes the planned film, whose segments must all be stored, the recap's current one. */
export function publishFilm(
  context: Context,
  event: EventRow,
  { recap, plan }: RecapBuild,
): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    await lockEvent(transaction, event.id);
    if (recap.userId && !(await lockTags(transaction, recap.userId, plan.film.mediaIds))) return;
    const film = {
      ...plan.film,
      id: crypto.randomUUID(),
      createdAt: context.clock.getDate().toISOString(),
    };
    const [publishedRecap] = await transaction
      .update(recaps)
      .set({ film, previousFilm: recap.film, isAnnounced: true })
      .where(eq(recaps.id, recap.id))
      .returning();
    if (!publishedRecap) return;
    await releaseFilms(context, transaction, recap, [recap.previousFilm]);
    if (!recap.userId) await updateEventStatus(transaction, event.id, publishedRecap);
    if (!recap.isAnnounced) await announceRecap(context, transaction, recap);
  });
}
