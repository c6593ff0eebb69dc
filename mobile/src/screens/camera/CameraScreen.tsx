import type { Event } from '@everyroll/contract/events';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CameraAccessButton } from '@/components/camera/CameraAccessButton';
import { EventLoader } from '@/components/events/EventLoader';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { Camera } from '@/device/camera';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import { useDevice } from '@/hooks/use-runtime';
import { useRootNavigation, type ScreenProps } from '@/navigation/root-stack';
import { useColors } from '@/styles/theme';

import { Viewfinder } from './Viewfinder';

interface UnavailableCameraProps {
  eventId: string;
  cause: 'permission' | 'failure';
  /** The button that resolves the cause. */
  children?: ReactNode;
}

function UnavailableCamera({ eventId, cause, children }: UnavailableCameraProps) {
  const { t } = useTranslation('camera');
  const navigation = useRootNavigation();
  return (
    <Screen header={<BackHeader />}>
      <EmptyState
        icon="camera-off-outline"
        title={t(`${cause}.title`)}
        message={t(`${cause}.message`)}
      >
        {children}
        <Button
          variant="secondary"
          label={t('addInstead')}
          onPress={() => navigation.replace('AddMedia', { eventId })}
        />
      </EmptyState>
    </Screen>
  );
}

function EventCamera({ event, camera }: { event: Event; camera: Camera }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const colors = useColors();
  const { permission, requestPermission } = useCameraPermission(camera);
  const [hasFailed, setHasFailed] = useState(false);

  if (!permission) return <View style={{ flex: 1, backgroundColor: colors.stage }} />;
  if (permission.status !== 'granted') {
    return (
      <UnavailableCamera eventId={event.id} cause="permission">
        <CameraAccessButton permission={permission} onRequest={requestPermission} />
      </UnavailableCamera>
    );
  }
  if (hasFailed) {
    return (
      <UnavailableCamera eventId={event.id} cause="failure">
        <Button label={t('actions.retry')} onPress={() => setHasFailed(false)} />
      </UnavailableCamera>
    );
  }
  return (
    <Viewfinder
      event={event}
      camera={camera}
      onClose={() => navigation.goBack()}
      onError={() => setHasFailed(true)}
    />
  );
}

export function CameraScreen({ route }: ScreenProps<'Camera'>) {
  const { camera } = useDevice();
  const { eventId } = route.params;
  if (!camera) return <UnavailableCamera eventId={eventId} cause="failure" />;
  return (
    <EventLoader eventId={eventId}>
      {(event) => <EventCamera event={event} camera={camera} />}
    </EventLoader>
  );
}
