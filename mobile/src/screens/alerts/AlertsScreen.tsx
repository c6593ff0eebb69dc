import { alertEndpoints, type Alert, type AlertKind } from '@everyroll/contract/alerts';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-runtime';
import { useOpenNotificationTarget } from '@/navigation/use-notification-routing';
import { createAlertsQuery } from '@/services/alerts/alert-feed';
import { toNotification } from '@/services/alerts/alert-presentation';

const ICON_BY_KIND: Record<AlertKind, IconName> = {
  'new-media': 'image-multiple-outline',
  'media-blocked': 'shield-alert-outline',
  'review-requested': 'eye-outline',
  'review-allowed': 'check-circle-outline',
  'review-rejected': 'eye-off-outline',
  'report-received': 'flag-outline',
  'recap-ready': 'movie-open-outline',
  'personal-recap-ready': 'movie-open-star-outline',
  'album-public': 'web',
};

function AlertRow({ alert }: { alert: Alert }) {
  const { t } = useTranslation('alerts');
  const { formatDateTime } = useFormatters();
  const openTarget = useOpenNotificationTarget();
  // The highlight outlasts the marking as read that opening this screen causes.
  const [wasUnread] = useState(!alert.isRead);
  const { body, target } = toNotification(alert);
  return (
    <ListRow
      icon={ICON_BY_KIND[alert.kind]}
      tone={wasUnread ? 'accent' : 'neutral'}
      title={body}
      maxDescriptionLineCount={2}
      description={t('details', {
        eventTitle: alert.eventTitle,
        time: formatDateTime(alert.createdAt),
      })}
      onPress={() => openTarget(target)}
    />
  );
}

export function AlertsScreen() {
  const { t } = useTranslation('alerts');
  const { api } = useServices();
  const query = useQuery(createAlertsQuery(api));
  const { mutate: markRead } = useMutation({
    mutationFn: (ids: string[]) =>
      api.callEndpoint(alertEndpoints.markAlertsRead, { body: { ids } }),
    // A failure only leaves the alerts unread.
    meta: { showsOwnError: true },
  });
  useEffect(() => {
    const unreadIds = query.data?.filter((alert) => !alert.isRead).map((alert) => alert.id) ?? [];
    if (unreadIds.length > 0) markRead(unreadIds);
  }, [markRead, query.data]);

  return (
    <QueryScreen title={t('title')} query={query}>
      {(alerts) =>
        alerts.length === 0 ? (
          <EmptyState icon="bell-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
        ) : (
          <View>
            {alerts.map((alert) => (
              <AlertRow key={alert.id} alert={alert} />
            ))}
          </View>
        )
      }
    </QueryScreen>
  );
}
