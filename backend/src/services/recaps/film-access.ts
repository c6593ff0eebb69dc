import { and, eq, exists, inArray, isNull, or, type SQL } from 'drizzle-orm';

import type { Executor } from '../../db/database';
import { media } from '../../db/schema/media';
import { personTags } from '../../db/schema/person-tags';
import { recaps, type Film, type RecapRow } from '../../db/schema/recaps';
import type { MemberCaller } from '../access';
import { NotFoundError } from '../errors';
import { isVisibleTo } from '../events/conditions';
import { isVisible } from '../media/media-state';

/** Lists the group recap and the caller's own; no request can reach anyone else's. */
export function listCallerRecaps(executor: Executor, caller: MemberCaller): Promise<RecapRow[]> {
  return executor
    .select()
    .from(recaps)
    .where(
      and(
        eq(recaps.eventId, caller.event.id),
        or(isNull(recaps.userId), eq(recaps.userId, caller.userId)),
      ),
    );
}

function isEligibleForOwner(executor: Executor, userId: string): SQL | undefined {
  const ownerTags = executor
    .select()
    .from(personTags)
    .where(and(eq(personTags.mediaId, media.id), eq(personTags.userId, userId)));
  return and(isVisibleTo(userId), exists(ownerTags));
}

/**
 * Whether each of the film's items still exists, is visible, matches `itemCondition` and, in a
 * personal recap, is tagged and not from someone whom its owner has blocked. Requests check this,
 * so that withdrawal never waits for the worker.
 */
export async function isFilmServable(
  executor: Executor,
  { userId }: RecapRow,
  film: Film,
  itemCondition?: SQL,
): Promise<boolean> {
  const isEligible = userId ? isEligibleForOwner(executor, userId) : isVisible;
  const itemCount = await executor.$count(
    media,
    and(inArray(media.id, film.mediaIds), isEligible, itemCondition),
  );
  return itemCount === film.mediaIds.length;
}

export async function authorizeFilm(
  executor: Executor,
  caller: MemberCaller,
  filmId: string,
): Promise<Film> {
  for (const recap of await listCallerRecaps(executor, caller)) {
    const film = [recap.film, recap.previousFilm].find((candidate) => candidate?.id === filmId);
    if (film && (await isFilmServable(executor, recap, film))) return film;
  }
  throw new NotFoundError('This film is no longer available.');
}
