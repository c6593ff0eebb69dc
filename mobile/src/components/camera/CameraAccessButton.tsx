import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { Permission } from '@/device/system';
import { useDevice } from '@/hooks/use-runtime';
import { showErrorToast } from '@/stores/toast-store';

interface CameraAccessButtonProps {
  permission: Permission;
  isCompact?: boolean;
  onRequest: () => void;
}

/** Asks for the camera again, or opens the system settings once only they can allow it. */
export function CameraAccessButton({ permission, isCompact, onRequest }: CameraAccessButtonProps) {
  const { t } = useTranslation(['camera', 'common']);
  const { openSystemSettings } = useDevice();
  if (permission.canAskAgain || !openSystemSettings) {
    return <Button isCompact={isCompact} label={t('allow')} onPress={onRequest} />;
  }
  return (
    <Button
      isCompact={isCompact}
      label={t('common:actions.openSettings')}
      onPress={() => void openSystemSettings().catch(showErrorToast)}
    />
  );
}
