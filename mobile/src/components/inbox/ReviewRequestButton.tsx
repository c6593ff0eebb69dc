import type { Media } from '@everyroll/contract/media';

// TODO(social): lets the uploader of a blocked item ask the hosts for a review, and shows its state.
export function ReviewRequestButton(_props: { item: Media }) {
  return null;
}
