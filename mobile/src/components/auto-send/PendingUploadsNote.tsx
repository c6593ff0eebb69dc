import type { Event } from '@everyroll/contract/events';

// TODO(autosend): Event home's line: 61 photos still on 4 phones.
export function PendingUploadsNote(_props: { event: Event }) {
  return null;
}
