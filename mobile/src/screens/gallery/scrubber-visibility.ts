import { getTotalCount, type FeedState } from '@/services/gallery/feed-store';

/** A shorter list is quicker to scroll than to scrub. */
const MIN_SCRUBBED_ITEM_COUNT = 90;

export function isScrubberVisible(state: FeedState): boolean {
  return getTotalCount(state) >= MIN_SCRUBBED_ITEM_COUNT;
}
