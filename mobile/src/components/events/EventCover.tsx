import type { Event } from '@everyroll/contract/events';
import { StyleSheet } from 'react-native';

import { RemoteImage } from '@/components/ui/RemoteImage';

import { CoverArt } from './CoverArt';

interface EventCoverProps {
  event: Pick<Event, 'title' | 'coverUrl'> & Partial<Pick<Event, 'featuredPhoto'>>;
  /** Uses the small rendition of an album photo. */
  isThumbnail?: boolean;
}

/** Fills its parent with the chosen cover, else an album photo, else drawn art. */
export function EventCover({ event, isThumbnail }: EventCoverProps) {
  const { title, coverUrl, featuredPhoto } = event;
  const path = coverUrl ?? (isThumbnail ? featuredPhoto?.thumbUrl : featuredPhoto?.previewUrl);
  if (!path) return <CoverArt seed={title} />;
  return (
    <RemoteImage path={path} thumbhash={featuredPhoto?.thumbhash} style={StyleSheet.absoluteFill} />
  );
}
