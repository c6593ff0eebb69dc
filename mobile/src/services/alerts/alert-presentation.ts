import type { Alert, AlertKind } from '@everyroll/contract/alerts';
import { groupBy, sumBy } from 'es-toolkit';

import type { LocalNotification, NotificationTarget } from '@/device/notifications';
import { i18n } from '@/i18n/i18n';

const SCREEN_BY_KIND: Record<AlertKind, NotificationTarget['screen']> = {
  'new-media': 'event',
  'album-public': 'event',
  'review-allowed': 'event',
  'review-rejected': 'uploads',
  'media-blocked': 'inbox',
  'review-requested': 'inbox',
  'report-received': 'inbox',
  'recap-ready': 'recap',
  'personal-recap-ready': 'recap',
};

export function toNotification({
  id,
  kind,
  eventId,
  eventTitle,
  itemCount,
}: Alert): LocalNotification {
  return {
    id,
    title: eventTitle,
    body: i18n.t(`kinds.${kind}`, { ns: 'alerts', count: itemCount }),
    target: { screen: SCREEN_BY_KIND[kind], eventId },
  };
}

/** Leaves one alert per event and kind, so that a phone that was away raises no flood of them. */
export function mergeSimilarAlerts(alerts: Alert[]): Alert[] {
  const groups = Object.values(groupBy(alerts, ({ eventId, kind }) => `${eventId}:${kind}`));
  return groups.flatMap((group) => {
    const itemCount = sumBy(group, (alert) => alert.itemCount);
    return group[0] ? [{ ...group[0], itemCount }] : [];
  });
}
