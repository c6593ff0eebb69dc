import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useRootNavigation } from '@/navigation/root-stack';

export function ReviewBanner({ eventId, count }: { eventId: string; count: number }) {
  const { t } = useTranslation('autoSend');
  const navigation = useRootNavigation();
  return (
    <Banner
      tone="accent"
      icon="eye-outline"
      title={t('review.notice', { count })}
      message={t('review.noticeMessage')}
      onPress={() => navigation.navigate('ReviewItems', { eventId })}
    />
  );
}
