import type { Event } from '@everyroll/contract/events';

// TODO(autosend): Event home's status chip; opens the event's auto-send sheet.
export function AutoSendChip(_props: { event: Event }) {
  return null;
}
