import { useCallback, useEffect } from 'react';

import type { NotificationTarget } from '@/device/notifications';
import { useDevice } from '@/hooks/use-runtime';

import { useRootNavigation } from './root-stack';

export function useOpenNotificationTarget() {
  const navigation = useRootNavigation();
  return useCallback(
    ({ screen, eventId }: NotificationTarget) => {
      if (screen === 'uploads') navigation.navigate('Tabs', { screen: 'Uploads' }, { pop: true });
      else if (screen === 'inbox') navigation.navigate('Inbox', { eventId });
      else
        navigation.navigate(
          'EventHome',
          { eventId, tab: screen === 'recap' ? 'recap' : 'gallery' },
          { pop: true },
        );
    },
    [navigation],
  );
}

/** Opens the screen that a tapped notification names. */
export function useNotificationRouting() {
  const { notifier } = useDevice();
  const openTarget = useOpenNotificationTarget();
  useEffect(() => notifier?.subscribeToTaps(openTarget), [notifier, openTarget]);
}
