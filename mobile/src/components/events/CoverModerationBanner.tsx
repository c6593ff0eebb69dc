import type { ImageModeration } from '@everyroll/contract/images';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

interface CoverModerationBannerProps {
  moderation: NonNullable<ImageModeration>;
  onPress?: () => void;
}

export function CoverModerationBanner({ moderation, onPress }: CoverModerationBannerProps) {
  const { t } = useTranslation('events');
  return moderation === 'blocked' ? (
    <Banner tone="danger" icon="image-off-outline" message={t('cover.blocked')} onPress={onPress} />
  ) : (
    <Banner icon="clock-outline" message={t('cover.pending')} />
  );
}
