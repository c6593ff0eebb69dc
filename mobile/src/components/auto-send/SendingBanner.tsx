import { countBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useQueueEntries } from '@/hooks/use-auto-send';

import { GROUP_APPEARANCES } from './group-appearances';
import { useOpenUploads } from './use-open-uploads';

const GROUPS_BY_PRIORITY = ['sending', 'wifi', 'waiting', 'review'] as const;

/** Renders nothing unless items are being sent or are waiting. */
export function SendingBanner() {
  const { t } = useTranslation('uploads');
  const openUploads = useOpenUploads();
  const counts = countBy(useQueueEntries(), ({ group }) => group);
  const group = GROUPS_BY_PRIORITY.find((candidate) => candidate in counts);
  if (!group) return null;
  return (
    <Banner
      icon={GROUP_APPEARANCES[group].icon}
      title={t(`banner.${group}`, { count: counts[group] })}
      onPress={openUploads}
    />
  );
}
