import type { EventTabProps } from '@/screens/event-home/event-tab-props';

// TODO(social): the Chat tab of Event home.
export function ChatTab(_props: EventTabProps) {
  return null;
}
