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

/** Sorts the best item first. Ties are settled by id, so the order is stable. */
export function rankItems(items: RecapItem[]): RecapItem[] {
  return orderBy(items, [getRankingScore, 'id'], ['desc', 'asc']);
}

/** Returns the best items in order of capture. */
export function selectItems(items: RecapItem[]): RecapItem[] {
  return sortBy(rankItems(items).slice(0, MAX_RECAP_ITEM_COUNT), [
    (item) => item.capturedAt.getTime(),
    'id',
  ]);
}
