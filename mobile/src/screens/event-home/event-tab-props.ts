import type { Event } from '@everyroll/contract/events';

/** The props of each tab of Event home. A tab fills the remaining height and scrolls by itself. */
export interface EventTabProps {
  event: Event;
  /** Reports the tab's vertical scroll offset, by which the cover folds away. */
  onScrollOffsetChange: (offsetY: number) => void;
}
