import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import type { Camera } from '@/device/camera';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import { useDevice } from '@/hooks/use-runtime';

import { SelfieCapture } from './SelfieCapture';

export function SelfieStep({ camera, onEnrolled }: { camera: Camera; onEnrolled: () => void }) {
  const { t } = useTranslation(['faces', 'common']);
  const { openSystemSettings } = useDevice();
  const { permission, requestPermission } = useCameraPermission(camera);

  if (!permission) return <Spinner />;
  if (permission.status === 'granted')
    return <SelfieCapture camera={camera} onEnrolled={onEnrolled} />;
  return (
    <EmptyState
      icon="camera-off-outline"
      title={t('camera.deniedTitle')}
      message={t('camera.deniedMessage')}
    >
      {permission.canAskAgain || !openSystemSettings ? (
        <Button label={t('camera.allow')} onPress={() => void requestPermission()} />
      ) : (
        <Button
          label={t('common:actions.openSettings')}
          onPress={() => void openSystemSettings()}
        />
      )}
    </EmptyState>
  );
}
