import { eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import type { Context } from '../../context';
import type { Executor, Transaction } from '../../db/database';
import { recaps, type RecapRow } from '../../db/schema/recaps';
import { publishToEvent, publishToUser } from '../live-updates';
import { scheduleStorageDeletion } from '../storage-deletions';
import { getFilmLocation } from './recap-keys';
import { requestRecapUpdate } from './recap-schedule';

/** Notifies the members who can see `recap`. */
export async function publishRecapChange(
  executor: Executor,
  { eventId, userId }: Pick<RecapRow, 'eventId' | 'userId'>,
): Promise<void> {
  const update = { type: 'resource.changed', eventId, resource: 'recaps' } as const;
  await (userId ? publishToUser(executor, userId, update) : publishToEvent(executor, update));
}

/** Call this in the transaction that removes `films` from `recap`, or deletes it. */
export async function releaseFilms(
  context: Context,
  transaction: Transaction,
  recap: RecapRow,
  films = [recap.film, recap.previousFilm],
): Promise<void> {
  const prefixes = compact(films).map((film) => getFilmLocation(recap.eventId, film.id).prefix);
  await scheduleStorageDeletion(transaction, prefixes, context.clock.getDate());
  await publishRecapChange(transaction, recap);
}

/** Call this after deleting the user's tags, which keeps a running build from publishing a film. */
export async function deletePersonalRecaps(
  context: Context,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const deletedRecaps = await transaction
    .delete(recaps)
    .where(eq(recaps.userId, userId))
    .returning();
  for (const recap of deletedRecaps) {
    await releaseFilms(context, transaction, recap);
    await requestRecapUpdate(transaction, recap.eventId);
  }
}
