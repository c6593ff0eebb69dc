import { buildPath } from '@everyroll/contract/endpoint';
import { mediaEndpoints } from '@everyroll/contract/media';
import { recapEndpoints, type EventRecaps, type Recap } from '@everyroll/contract/recaps';
import { getRecapDueDate, MIN_PERSONAL_RECAP_ITEM_COUNT } from '@everyroll/contract/rules/recaps';
import { and, count, eq, inArray, ne, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { getSingleRow, type Executor } from '../../db/database';
import { albums, media } from '../../db/schema/media';
import { personTags } from '../../db/schema/person-tags';
import type { Film, RecapRow } from '../../db/schema/recaps';
import type { MemberCaller } from '../access';
import { selectViewerItemCount } from '../blocks/album-counts';
import { isVisibleTo } from '../events/conditions';
import { signPath } from '../signed-links';
import { isFilmServable, listCallerRecaps } from './film-access';
import { hasFailed } from './recap-records';
import { findSegmentKeys } from './segment-cache';

const NO_MEDIA_RECAP: Recap = { status: 'none', reason: 'no_media' };

/** Falls back to the best other item of the film if the caller has blocked the poster's uploader. */
async function findPosterItem(executor: Executor, caller: MemberCaller, film: Film) {
  const [item] = await executor
    .select({ id: media.id, thumbhash: media.thumbhash })
    .from(media)
    .where(and(inArray(media.id, film.mediaIds), isVisibleTo(caller.userId)))
    .orderBy(ne(media.id, film.posterMediaId), sql`${media.qualityScore} desc nulls last`, media.id)
    .limit(1);
  return item;
}

async function serializeFilm(context: Context, caller: MemberCaller, film: Film): Promise<Recap> {
  const poster = await findPosterItem(context.database, caller, film);
  if (!poster) return NO_MEDIA_RECAP;
  const videoPath = buildPath(recapEndpoints.getRecapFilm.path, {
    id: caller.event.id,
    filmId: film.id,
  });
  const posterPath = buildPath(mediaEndpoints.getPreview.path, { id: poster.id });
  return {
    status: 'ready',
    videoPath,
    videoUrl: signPath(context, caller, videoPath),
    posterUrl: signPath(context, caller, posterPath),
    posterThumbhash: poster.thumbhash,
    durationSec: film.durationSec,
    mediaIds: film.mediaIds,
    createdAt: film.createdAt,
  };
}

/** Describes a recap that has enough items; `recap` is undefined until the worker has planned it. */
async function serializeRecap(
  context: Context,
  caller: MemberCaller,
  recap: RecapRow | undefined,
): Promise<Recap> {
  if (!recap) return { status: 'pending', progress: 0 };
  const isDue = context.clock.getDate() >= getRecapDueDate(caller.event);
  if (recap.film) {
    const isReady = isDue && (await isFilmServable(context.database, recap, recap.film));
    return isReady
      ? serializeFilm(context, caller, recap.film)
      : { status: 'pending', progress: 0 };
  }
  if (hasFailed(recap)) return { status: 'failed' };
  const storedKeys = await findSegmentKeys(
    context.database,
    recap.eventId,
    recap.plannedSegmentHashes,
  );
  return { status: 'pending', progress: storedKeys.size / recap.plannedSegmentHashes.length };
}

function countItems(executor: Executor, { event, userId }: MemberCaller) {
  return executor
    .select({ visibleCount: selectViewerItemCount(executor, userId), taggedCount: count(media.id) })
    .from(albums)
    .leftJoin(
      personTags,
      and(eq(personTags.eventId, albums.eventId), eq(personTags.userId, userId)),
    )
    .leftJoin(media, and(eq(media.id, personTags.mediaId), isVisibleTo(userId)))
    .where(eq(albums.eventId, event.id))
    .groupBy(albums.eventId)
    .then(getSingleRow);
}

export async function getEventRecaps(context: Context, caller: MemberCaller): Promise<EventRecaps> {
  const dueAt = getRecapDueDate(caller.event).toISOString();
  if (context.clock.getDate() < caller.event.endAt) {
    const recap = { status: 'none', reason: 'not_ended' } as const;
    return { dueAt, group: recap, personal: recap };
  }
  const { visibleCount, taggedCount } = await countItems(context.database, caller);
  const rows = await listCallerRecaps(context.database, caller);
  const serializeRecapOf = (userId: string | null) =>
    serializeRecap(
      context,
      caller,
      rows.find((recap) => recap.userId === userId),
    );
  return {
    dueAt,
    group: visibleCount === 0 ? NO_MEDIA_RECAP : await serializeRecapOf(null),
    personal:
      taggedCount < MIN_PERSONAL_RECAP_ITEM_COUNT
        ? { status: 'not_enough_photos', itemCount: taggedCount }
        : await serializeRecapOf(caller.userId),
  };
}
