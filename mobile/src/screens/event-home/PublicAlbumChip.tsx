import type { Event } from '@everyroll/contract/events';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';

import { getExposure } from './exposure';
import { PublicAlbumSheet } from './PublicAlbumSheet';

export function PublicAlbumChip({ event }: { event: Event }) {
  const { t } = useTranslation('events');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { icon, textKey } = getExposure(event);
  return (
    <>
      <Chip icon={icon} label={t(`${textKey}.chip`)} onPress={() => setIsSheetVisible(true)} />
      <PublicAlbumSheet
        event={event}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
