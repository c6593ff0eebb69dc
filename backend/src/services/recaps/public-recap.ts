import { and, eq, isNull } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Executor } from '../../db/database';
import { recaps } from '../../db/schema/recaps';
import { isShareableIn } from '../sharing/shareable-items';
import { isFilmServable } from './film-access';
import { getFilmObject } from './film-objects';

/** The group film is public only if each item is from a member who lets their items be public. */
async function findPublicFilm(executor: Executor, eventId: string) {
  const [recap] = await executor
    .select()
    .from(recaps)
    .where(and(eq(recaps.eventId, eventId), isNull(recaps.userId)));
  if (!recap?.film) return null;
  const isPublicItem = isShareableIn(eventId);
  return (await isFilmServable(executor, recap, recap.film, isPublicItem)) ? recap.film : null;
}

export async function hasPublicRecap(executor: Executor, eventId: string): Promise<boolean> {
  return (await findPublicFilm(executor, eventId)) !== null;
}

export async function getPublicRecapObject(context: Context, eventId: string) {
  const film = await findPublicFilm(context.database, eventId);
  return film && getFilmObject(context, eventId, film);
}
