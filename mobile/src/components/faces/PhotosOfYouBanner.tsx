import type { Event } from '@everyroll/contract/events';

// TODO(faces): above the gallery grid: an invitation to enrol, or quiet matching progress.
export function PhotosOfYouBanner(_props: { event: Event; onShowPhotos: () => void }) {
  return null;
}
