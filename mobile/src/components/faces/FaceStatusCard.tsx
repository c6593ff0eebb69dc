import { personTagEndpoints } from '@everyroll/contract/person-tags';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useEventList } from '@/hooks/use-events';
import { useFaceStatus } from '@/hooks/use-faces';
import { useServices } from '@/hooks/use-runtime';
import { useRootNavigation } from '@/navigation/root-stack';
import { queryKeys } from '@/services/api/query-keys';
import type { AlbumProgress } from '@/services/faces/matching/match-queue';

import { FaceIllustration } from './FaceIllustration';

function SetUpCard({ canEnroll }: { canEnroll: boolean }) {
  const { t } = useTranslation('faces');
  const navigation = useRootNavigation();
  return (
    <Card>
      <FaceIllustration />
      <AppText variant="title">{t('settings.setUpTitle')}</AppText>
      <AppText color="textSecondary">
        {t(canEnroll ? 'settings.setUpMessage' : 'settings.needsApp')}
      </AppText>
      {canEnroll && (
        <Button label={t('settings.setUp')} onPress={() => navigation.navigate('FaceEnrollment')} />
      )}
    </Card>
  );
}

function ProgressCard({ eventId, status, pendingCount, totalCount }: AlbumProgress) {
  const { t } = useTranslation(['faces', 'common']);
  const { faces } = useServices();
  const { data: events } = useEventList();
  const checkedCount = Math.max(0, totalCount - pendingCount);
  return (
    <Card>
      <AppText variant="kicker" color={status === 'matching' ? 'accentText' : 'warningText'}>
        {t(`progress.${status}`)}
      </AppText>
      <AppText variant="title" numberOfLines={2}>
        {events?.find(({ id }) => id === eventId)?.title ?? t('title')}
      </AppText>
      <ProgressBar
        label={t('progress.label')}
        fraction={checkedCount / (checkedCount + pendingCount)}
      />
      <AppText variant="bodySmall" color="textSecondary">
        {t('progress.checked', { checkedCount, totalCount })}
      </AppText>
      {status === 'interrupted' && (
        <Button isCompact label={t('common:actions.retry')} onPress={faces.requestRefresh} />
      )}
    </Card>
  );
}

function SummaryCard({ isEnabled }: { isEnabled: boolean }) {
  const { t } = useTranslation('faces');
  const { api } = useServices();
  const { data: consent } = useQuery({
    queryKey: [...queryKeys.account, 'faceConsent'],
    queryFn: () => api.callEndpoint(personTagEndpoints.getFaceConsent),
    staleTime: 0,
    meta: { isPersisted: true },
  });
  return (
    <Card>
      <AppText variant="kicker" color={isEnabled ? 'successText' : 'textSecondary'}>
        {t(isEnabled ? 'settings.onKicker' : 'settings.offKicker')}
      </AppText>
      {consent && (
        <AppText variant="title">{t('settings.foundTitle', { count: consent.tagCount })}</AppText>
      )}
      <AppText color="textSecondary">
        {t(isEnabled ? 'settings.onMessage' : 'settings.offMessage')}
      </AppText>
    </Card>
  );
}

export function FaceStatusCard() {
  const { faces } = useServices();
  const { canEnroll, enrolledAt, isEnabled } = useFaceStatus();
  const progress = useStore(
    faces.progressStore,
    ({ albums }) => albums.find(({ status }) => status === 'matching') ?? albums[0],
  );
  if (enrolledAt === null) return <SetUpCard canEnroll={canEnroll} />;
  return progress ? <ProgressCard {...progress} /> : <SummaryCard isEnabled={isEnabled} />;
}
