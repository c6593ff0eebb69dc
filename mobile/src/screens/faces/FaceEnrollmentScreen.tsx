import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnerGate } from '@/components/faces/OwnerGate';
import { BackHeader } from '@/components/ui/BackHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useDevice } from '@/hooks/use-runtime';
import type { ScreenProps } from '@/navigation/root-stack';

import { ConsentStep } from './ConsentStep';
import { SelfieStep } from './SelfieStep';

function EnrollmentSteps({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('faces');
  const { camera, faces } = useDevice();
  const [hasConsented, setHasConsented] = useState(false);

  if (!camera || !faces) {
    return <EmptyState icon="cellphone" title={t('title')} message={t('settings.needsApp')} />;
  }
  if (!hasConsented)
    return <ConsentStep onAgree={() => setHasConsented(true)} onDecline={onClose} />;
  return <SelfieStep camera={camera} onEnrolled={onClose} />;
}

export function FaceEnrollmentScreen({ navigation }: ScreenProps<'FaceEnrollment'>) {
  // The settings screen offers enrolment only after its own gate has been unlocked.
  const [isUnlocked] = useState(() => navigation.getState().routes.at(-2)?.name === 'FaceSettings');
  const steps = <EnrollmentSteps onClose={() => navigation.goBack()} />;
  return (
    <Screen header={<BackHeader />}>{isUnlocked ? steps : <OwnerGate>{steps}</OwnerGate>}</Screen>
  );
}
