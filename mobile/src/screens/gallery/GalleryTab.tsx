import type { EventTabProps } from '@/screens/event-home/event-tab-props';

// TODO(gallery): the Gallery tab of Event home.
export function GalleryTab(_props: EventTabProps) {
  return null;
}
