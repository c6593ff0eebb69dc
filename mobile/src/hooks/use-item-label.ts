import type { Media } from '@everyroll/contract/media';
import { useTranslation } from 'react-i18next';

import { useFormatters } from './use-formatters';

/** The accessible name of an item's picture. */
export function useItemLabel(item: Media, timeZone: string): string {
  const { t } = useTranslation('gallery');
  const time = useFormatters(timeZone).formatTime(item.capturedAt);
  return t(`itemLabel.${item.kind}`, { name: item.uploaderName, time });
}
