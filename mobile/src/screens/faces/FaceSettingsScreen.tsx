import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { FaceStatusCard } from '@/components/faces/FaceStatusCard';
import { OwnerGate } from '@/components/faces/OwnerGate';
import { BackHeader } from '@/components/ui/BackHeader';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFaceStatus } from '@/hooks/use-faces';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useServices } from '@/hooks/use-runtime';
import { useRootNavigation } from '@/navigation/root-stack';
import { confirmAction } from '@/stores/confirmation-store';
import { showToast } from '@/stores/toast-store';

function MatchingSection() {
  const { t } = useTranslation('faces');
  const { faces } = useServices();
  const navigation = useRootNavigation();
  const { formatDate } = useFormatters();
  const { isEnabled, canEnroll, enrolledAt } = useFaceStatus();
  const switchMutation = useMutation({ mutationFn: faces.setEnabled });
  // On a phone, consent is first given by enrolling.
  if (canEnroll && enrolledAt === null && !isEnabled) return null;

  return (
    <Section title={t('settings.matchingSection')}>
      <SwitchRow
        icon="face-recognition"
        title={t('settings.switchTitle')}
        description={t('settings.switchDescription')}
        value={switchMutation.isPending ? switchMutation.variables : isEnabled}
        onChange={switchMutation.mutate}
      />
      {enrolledAt !== null && (
        <ListRow
          icon="camera-retake-outline"
          title={t('settings.retake')}
          description={t('settings.enrolledOn', { date: formatDate(enrolledAt) })}
          onPress={() => navigation.navigate('FaceEnrollment')}
        />
      )}
    </Section>
  );
}

export function FaceSettingsScreen() {
  const { t } = useTranslation('faces');
  const { faces } = useServices();
  const { pendingChange } = useFaceStatus();
  const isOffline = useIsOffline();
  const erasure = useMutation({
    mutationFn: faces.eraseFaceData,
    onSuccess(isComplete) {
      if (isComplete) showToast(t('erase.done'));
    },
  });

  async function confirmErasure() {
    const isConfirmed = await confirmAction({
      title: t('erase.title'),
      message: t('erase.message'),
      confirmLabel: t('erase.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) erasure.mutate();
  }

  const isChangeDelayed = pendingChange === 'erase' ? !erasure.isPending : isOffline;
  return (
    <Screen header={<BackHeader />}>
      <OwnerGate>
        <PageTitle title={t('title')} subtitle={t('settings.subtitle')} />
        {pendingChange !== null && isChangeDelayed && (
          <Banner
            tone="warning"
            icon="cloud-off-outline"
            title={t(`pending.${pendingChange}Title`)}
            message={t(`pending.${pendingChange}`)}
          />
        )}
        <FaceStatusCard />
        <MatchingSection />
        <Section title={t('settings.privacySection')}>
          <ListRow
            icon="trash-can-outline"
            tone="danger"
            title={t('erase.action')}
            description={t('erase.description')}
            trailing={erasure.isPending ? <Spinner /> : null}
            isDisabled={erasure.isPending}
            onPress={() => void confirmErasure()}
          />
        </Section>
      </OwnerGate>
    </Screen>
  );
}
