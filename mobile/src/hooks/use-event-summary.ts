import type { Event } from '@everyroll/contract/events';
import { useTranslation } from 'react-i18next';

/** Returns a line such as "120 photos · 14 members". */
export function useEventSummary({ mediaCount, memberCount }: Event): string {
  const { t } = useTranslation('events');
  return `${t('itemCount', { count: mediaCount })} · ${t('memberCount', { count: memberCount })}`;
}
