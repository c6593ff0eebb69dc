import type { Event } from '@everyroll/contract/events';

// TODO(autosend): banners at the top of the Gallery tab: added time, items to review, limited or denied access.
export function AutoSendNotices(_props: { event: Event }) {
  return null;
}
