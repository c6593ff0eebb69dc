import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/use-runtime';
import { useRootNavigation } from '@/navigation/root-stack';

interface LibraryAccessButtonsProps {
  eventId: string;
  access: 'none' | 'limited';
  isInBanner?: boolean;
  /** Called before another screen opens. */
  onNavigate?: () => void;
}

/** The ways forward while the library is not, or not fully, readable. */
export function LibraryAccessButtons(props: LibraryAccessButtonsProps) {
  const { eventId, access, isInBanner, onNavigate } = props;
  const { t } = useTranslation('autoSend');
  const navigation = useRootNavigation();
  const { autoSend, device } = useServices();
  const { library, openSystemSettings } = device;

  const accessRequest = useMutation({
    async mutationFn() {
      const permission = await library?.getPermission();
      if (access === 'none' && permission?.canAskAgain) await library?.requestPermission();
      else await openSystemSettings?.();
      await autoSend.scanLibrary();
    },
  });
  const selection = useMutation({
    async mutationFn() {
      await library?.presentLimitedPicker();
      await autoSend.scanLibrary();
    },
  });

  function openManualUpload() {
    onNavigate?.();
    navigation.navigate('AddMedia', { eventId });
  }

  const isLimited = access === 'limited';
  return (
    <>
      <Button
        isCompact={isInBanner}
        label={t(isLimited ? 'access.selectMore' : 'access.addManually')}
        onPress={isLimited ? selection.mutate : openManualUpload}
      />
      <Button
        isCompact={isInBanner}
        variant={isInBanner ? 'canvas' : 'secondary'}
        label={t(isLimited ? 'access.allowAll' : 'access.allow')}
        onPress={accessRequest.mutate}
      />
    </>
  );
}
