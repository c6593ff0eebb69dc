import type { Event } from '@everyroll/contract/events';

// TODO(autosend): camera shots and picked files that are not yet visible, above the gallery grid.
export function LocalItemsStrip(_props: { event: Event }) {
  return null;
}
