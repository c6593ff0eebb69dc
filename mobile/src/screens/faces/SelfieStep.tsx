import { useTranslation } from 'react-i18next';

import { CameraAccessButton } from '@/components/camera/CameraAccessButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import type { Camera } from '@/device/camera';
import { useCameraPermission } from '@/hooks/use-camera-permission';

import { SelfieCapture } from './SelfieCapture';

export function SelfieStep({ camera, onEnrolled }: { camera: Camera; onEnrolled: () => void }) {
  const { t } = useTranslation(['faces', 'camera']);
  const { permission, requestPermission } = useCameraPermission(camera);

  if (!permission) return <Spinner />;
  if (permission.status === 'granted')
    return <SelfieCapture camera={camera} onEnrolled={onEnrolled} />;
  return (
    <EmptyState
      icon="camera-off-outline"
      title={t('camera:permission.title')}
      message={t('camera.deniedMessage')}
    >
      <CameraAccessButton permission={permission} onRequest={requestPermission} />
    </EmptyState>
  );
}
