import type { Media } from '@everyroll/contract/media';

// TODO(social): the viewer's sheet to report an item or ask for its removal.
export function ReportMediaSheet(_props: {
  item: Media;
  isVisible: boolean;
  onDismiss: () => void;
}) {
  return null;
}
