import { MAX_RECAP_ITEM_COUNT } from '@everyroll/contract/rules/recaps';
import { orderBy, sortBy } from 'es-toolkit';

import type { MediaRow } from '../../db/schema/media';

export type RecapItem = Pick<
  MediaRow,
  'id' | 'kind' | 'width' | 'height' | 'durationSec' | 'qualityScore' | 'capturedAt' | 'subEventId'
>;

/** An item without a score ranks below all others. */
export function getRankingScore(item: RecapItem): number {
  return item.qualityScore ?? -1;
}

/** Returns the best items in order of capture. Ties are settled by id, so the result is stable. */
export function selectItems(items: RecapItem[]): RecapItem[] {
  const rankedItems = orderBy(items, [getRankingScore, 'id'], ['desc', 'asc']);
  return sortBy(rankedItems.slice(0, MAX_RECAP_ITEM_COUNT), [
    (item) => item.capturedAt.getTime(),
    'id',
  ]);
}
