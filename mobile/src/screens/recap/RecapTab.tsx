import type { EventTabProps } from '@/screens/event-home/event-tab-props';

// TODO(recaps): the Recap tab of Event home.
export function RecapTab(_props: EventTabProps) {
  return null;
}
