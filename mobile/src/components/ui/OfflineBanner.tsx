import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/hooks/use-is-offline';

import { Banner } from './Banner';

/** For screens that show cached data. Renders nothing while online. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!isOffline) return null;
  return <Banner tone="warning" icon="cloud-off-outline" message={t('offline')} />;
}
