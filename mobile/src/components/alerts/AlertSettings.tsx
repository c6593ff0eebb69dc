import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Notifier } from '@/device/notifications';
import { useDevice, useServices } from '@/hooks/use-runtime';
import { showErrorToast } from '@/stores/toast-store';

function NotificationSection({ notifier }: { notifier: Notifier }) {
  const { t } = useTranslation(['alerts', 'common']);
  const { alerts } = useServices();
  const { lifecycle, openSystemSettings } = useDevice();
  const { isEnabled } = useStore(alerts.store);
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notifier.getPermission,
    staleTime: 0,
  });
  const { mutate: setEnabled } = useMutation({
    mutationFn: alerts.setEnabled,
    onSettled: () => refetch(),
  });
  // The permission can change in the system settings while the app is in the background.
  useEffect(() => lifecycle.subscribe(() => void refetch()), [lifecycle, refetch]);
  return (
    <Section title={t('settings.section')}>
      <SwitchRow
        icon="bell-outline"
        title={t('settings.title')}
        description={t('settings.description')}
        value={isEnabled && permission?.status === 'granted'}
        onChange={setEnabled}
      />
      {isEnabled && permission?.status === 'denied' && (
        <Banner icon="bell-off-outline" message={t('settings.denied')}>
          {openSystemSettings && (
            <Button
              isCompact
              variant="inverse"
              label={t('common:actions.openSettings')}
              onPress={() => void openSystemSettings().catch(showErrorToast)}
            />
          )}
        </Banner>
      )}
    </Section>
  );
}

export function AlertSettings() {
  const { notifier } = useDevice();
  return notifier ? <NotificationSection notifier={notifier} /> : null;
}
