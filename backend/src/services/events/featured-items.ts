import { buildPath } from '@everyroll/contract/endpoint';
import type { FeaturedItem } from '@everyroll/contract/events';
import { mediaEndpoints } from '@everyroll/contract/media';
import { and, desc, sql, type SQL } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Executor } from '../../db/database';
import { media, type MediaRow } from '../../db/schema/media';
import type { Caller } from '../access';
import { signPath } from '../signed-links';
import { isVisibleTo } from './conditions';

/** Ranking only the earliest items bounds the cost, and keeps the choice stable as albums grow. */
const CANDIDATE_COUNT = 100;

/** A subquery for the most loved and best-scored items that match `condition`. */
export function selectFeaturedItems(
  executor: Executor,
  caller: Pick<Caller, 'userId'>,
  condition: SQL | undefined,
  itemCount: number,
) {
  const { id, thumbhash, heartCount, qualityScore, capturedAt } = media;
  const candidates = executor
    .select({ id, thumbhash, heartCount, qualityScore, capturedAt })
    .from(media)
    .where(and(condition, isVisibleTo(caller.userId)))
    .orderBy(capturedAt, id)
    .limit(CANDIDATE_COUNT)
    .as('candidates');
  return executor
    .select({ id: candidates.id, thumbhash: candidates.thumbhash })
    .from(candidates)
    .orderBy(
      desc(candidates.heartCount),
      sql`${candidates.qualityScore} desc nulls last`,
      candidates.capturedAt,
      candidates.id,
    )
    .limit(itemCount)
    .as('featured');
}

export function serializeFeaturedItem(
  context: Context,
  caller: Caller,
  { id, thumbhash }: Pick<MediaRow, 'id' | 'thumbhash'>,
): FeaturedItem {
  return {
    id,
    thumbhash,
    thumbUrl: signPath(context, caller, buildPath(mediaEndpoints.getThumbnail.path, { id })),
    previewUrl: signPath(context, caller, buildPath(mediaEndpoints.getPreview.path, { id })),
  };
}
