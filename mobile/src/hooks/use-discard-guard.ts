import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/stores/confirmation-store';

/** Asks before leaving a screen with unsaved input. Call `allowNavigation` after a save. */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNavigationAllowed = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    if (isNavigationAllowed.current) return true;
    return confirmAction({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  function allowNavigation() {
    isNavigationAllowed.current = true;
  }

  return { allowNavigation };
}
