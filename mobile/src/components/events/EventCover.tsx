import type { Event } from '@everyroll/contract/events';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { RemoteImage } from '@/components/ui/RemoteImage';

import { CoverArt } from './CoverArt';

const SCRIM_COLORS = [
  'rgba(2, 6, 23, 0.05)',
  'rgba(2, 6, 23, 0.3)',
  'rgba(2, 6, 23, 0.85)',
] as const;

interface EventCoverProps {
  event: Pick<Event, 'title' | 'coverUrl'> & Partial<Pick<Event, 'featuredPhoto'>>;
  /** Uses the small rendition, and omits the scrim that keeps overlaid text legible. */
  isThumbnail?: boolean;
}

/** Fills its parent with the chosen cover, else an album photo, else drawn art. */
export function EventCover({ event, isThumbnail }: EventCoverProps) {
  const { title, coverUrl, featuredPhoto } = event;
  const path = coverUrl ?? (isThumbnail ? featuredPhoto?.thumbUrl : featuredPhoto?.previewUrl);
  return (
    <>
      {path ? (
        <RemoteImage
          path={path}
          thumbhash={featuredPhoto?.thumbhash}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <CoverArt seed={title} />
      )}
      {!isThumbnail && (
        <LinearGradient
          colors={SCRIM_COLORS}
          locations={[0, 0.4, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
