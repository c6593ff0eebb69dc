import type { Media } from '@everyroll/contract/media';

// TODO(faces): the viewer's person tags on the black stage, with That's me and Not me.
export function PersonTags(_props: { item: Media }) {
  return null;
}
