import { hash } from 'node:crypto';

import { MIN_PERSONAL_RECAP_ITEM_COUNT } from '@everyroll/contract/rules/recaps';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { compact, keyBy, sumBy } from 'es-toolkit';

import type { Context } from '../../context';
import type { Executor } from '../../db/database';
import { events, memberships } from '../../db/schema/events';
import { media } from '../../db/schema/media';
import { personTags } from '../../db/schema/person-tags';
import { recapSchedules, type Film } from '../../db/schema/recaps';
import { createFilmFormat, getDurationSec } from '../../integrations/film/film-format';
import type { Scene } from '../../integrations/film/scenes';
import type { Soundtrack } from '../../integrations/film/soundtrack-encoder';
import { isNotBlocked } from '../blocks/conditions';
import { listSubEventRows } from '../events/sub-event-queries';
import { rankItems, selectItems, type RecapItem } from './item-selection';
import { createStoryboard } from './storyboard';

export interface Segment {
  hash: string;
  content: Scene | Soundtrack;
}

/** The film that a recap should have, given the event's current state. */
export interface RecapPlan {
  userId: string | null;
  /** All items that the recap may show, selected or not. */
  eligibleIds: Set<string>;
  segments: Segment[];
  film: Omit<Film, 'id' | 'createdAt'>;
}

function listItems(executor: Executor, eventId: string) {
  const { id, kind, width, height, durationSec, qualityScore, capturedAt, subEventId, state } =
    media;
  return executor
    .select({ id, kind, width, height, durationSec, qualityScore, capturedAt, subEventId, state })
    .from(media)
    .where(and(eq(media.eventId, eventId), inArray(state, ['visible', 'processing'])));
}

function listTaggedMembers(executor: Executor, eventId: string) {
  return executor
    .select({
      userId: personTags.userId,
      mediaIds: sql<string[]>`array_agg(${personTags.mediaId})`,
    })
    .from(personTags)
    .innerJoin(
      memberships,
      and(eq(memberships.eventId, eventId), eq(memberships.userId, personTags.userId)),
    )
    .innerJoin(media, eq(media.id, personTags.mediaId))
    .where(and(eq(personTags.eventId, eventId), isNotBlocked(personTags.userId, media.uploaderId)))
    .groupBy(personTags.userId)
    .orderBy(personTags.userId);
}

/** Resolves to null if the event no longer exists. */
export async function loadRecapSources({ database, settings }: Context, eventId: string) {
  // The schedule is read first, so that every change that it records is in the rows below.
  const [row] = await database
    .select({ event: events, schedule: recapSchedules })
    .from(events)
    .innerJoin(recapSchedules, eq(recapSchedules.eventId, events.id))
    .where(eq(events.id, eventId));
  if (!row) return null;
  const items = await listItems(database, eventId);
  return {
    ...row,
    format: createFilmFormat(settings),
    soundtrackPath: settings.RECAP_SOUNDTRACK_FILE ?? null,
    visibleItems: items.filter((item) => item.state === 'visible'),
    hasUnscoredItems: items.some((item) => item.qualityScore === null),
    taggedMembers: await listTaggedMembers(database, eventId),
    subEvents: await listSubEventRows(database, eventId),
  };
}
export type RecapSources = NonNullable<Awaited<ReturnType<typeof loadRecapSources>>>;

function planRecap(
  sources: RecapSources,
  userId: string | null,
  eligibleItems: RecapItem[],
): RecapPlan | null {
  const items = selectItems(eligibleItems);
  const [bestItem, secondBestItem] = rankItems(items);
  // The best item is often the event's cover already, just above the poster.
  const posterItem = userId ? bestItem : (secondBestItem ?? bestItem);
  if (!posterItem || (userId && items.length < MIN_PERSONAL_RECAP_ITEM_COUNT)) return null;

  const scenes = createStoryboard(sources, items, userId ? 'personal' : 'group');
  const beatCount = sumBy(scenes, (scene) => scene.beatCount);
  const soundtrack: Soundtrack = {
    type: 'soundtrack',
    beatCount,
    filePath: sources.soundtrackPath,
  };
  const segments = [soundtrack, ...scenes].map((content) => ({
    content,
    hash: hash('sha256', JSON.stringify([sources.format, content]), 'base64url'),
  }));
  return {
    userId,
    segments,
    eligibleIds: new Set(eligibleItems.map((item) => item.id)),
    film: {
      mediaIds: items.map((item) => item.id),
      posterMediaId: posterItem.id,
      segmentHashes: segments.map((segment) => segment.hash),
      durationSec: getDurationSec(sources.format, beatCount),
    },
  };
}

/** Plans the group recap, then one for each member who is tagged in enough visible items. */
export function planRecaps(sources: RecapSources): RecapPlan[] {
  const itemsById = keyBy(sources.visibleItems, (item) => item.id);
  return compact([
    planRecap(sources, null, sources.visibleItems),
    ...sources.taggedMembers.map(({ userId, mediaIds }) =>
      planRecap(sources, userId, compact(mediaIds.map((id) => itemsById[id]))),
    ),
  ]);
}
