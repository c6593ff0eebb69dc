import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/hooks/use-runtime';
import { useRootNavigation } from '@/navigation/root-stack';
import { createAlertsQuery } from '@/services/alerts/alert-feed';

export function AlertsButton() {
  const { t } = useTranslation('alerts');
  const navigation = useRootNavigation();
  const { data: alerts = [] } = useQuery(createAlertsQuery(useServices().api));
  const count = alerts.filter((alert) => !alert.isRead).length;
  return (
    <IconButton
      icon="bell-outline"
      label={count > 0 ? t('buttonWithUnread', { count }) : t('title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
