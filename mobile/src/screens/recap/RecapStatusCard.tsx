import type { Event } from '@everyroll/contract/events';
import type { ReadyRecap, Recap, RecapKind } from '@everyroll/contract/recaps';
import { getRecapDueDate, MIN_PERSONAL_RECAP_ITEM_COUNT } from '@everyroll/contract/rules/recaps';
import { hasRole } from '@everyroll/contract/rules/roles';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAccount } from '@/hooks/use-account';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatters } from '@/hooks/use-formatters';
import { useRecapRetry } from '@/hooks/use-recaps';
import { useDevice } from '@/hooks/use-runtime';
import { useRootNavigation } from '@/navigation/root-stack';

import { RecapNotice } from './RecapNotice';

const CLOCK_INTERVAL_MS = 5000;

interface RecapStatusCardProps {
  event: Event;
  kind: RecapKind;
  recap: Exclude<Recap, ReadyRecap>;
}

function FindPhotosButton() {
  const { t } = useTranslation('recaps');
  const navigation = useRootNavigation();
  const { faces } = useDevice();
  const { facesEnabled } = useAccount();
  if (!faces || facesEnabled) return null;
  return (
    <Button
      isCompact
      variant="inverse"
      label={t('findPhotos')}
      onPress={() => navigation.navigate('FaceSettings')}
    />
  );
}

function FailureNotice({ event, kind }: Omit<RecapStatusCardProps, 'recap'>) {
  const { t } = useTranslation('recaps');
  const retry = useRecapRetry(event.id, kind);
  const canRetry = kind === 'personal' || hasRole(event.membership.role, 'cohost');
  return (
    <RecapNotice
      kind={kind}
      tone="danger"
      icon="alert-circle-outline"
      title={t('failed.title')}
      message={t(canRetry ? 'failed.message' : 'failed.guestMessage')}
    >
      {canRetry && (
        <Button
          isCompact
          label={t('failed.retry')}
          accessibilityLabel={t(`${kind}.retry`)}
          isLoading={retry.isPending}
          onPress={retry.mutate}
        />
      )}
    </RecapNotice>
  );
}

/** Explains a recap that has no film to play. */
export function RecapStatusCard({ event, kind, recap }: RecapStatusCardProps) {
  const { t } = useTranslation('recaps');
  const { formatDateTime } = useFormatters(event.timeZone);
  const dueDate = getRecapDueDate(event);
  const isDue = useCurrentTime(CLOCK_INTERVAL_MS) >= dueDate.getTime();

  if (recap.status === 'failed') return <FailureNotice event={event} kind={kind} />;
  if (recap.status === 'not_enough_photos') {
    const counts = { count: recap.itemCount, minimum: MIN_PERSONAL_RECAP_ITEM_COUNT };
    return (
      <RecapNotice
        kind={kind}
        title={t('notEnoughPhotos.title')}
        message={t('notEnoughPhotos.message', counts)}
      >
        <FindPhotosButton />
      </RecapNotice>
    );
  }
  if (recap.status === 'none' && recap.reason === 'no_media') {
    return (
      <RecapNotice
        kind={kind}
        icon="image-off-outline"
        title={t('noMedia.title')}
        message={t('noMedia.message')}
      />
    );
  }
  if (recap.status === 'pending' && isDue) {
    return (
      <RecapNotice kind={kind} title={t('pending.title')} message={t('pending.message')}>
        <ProgressBar
          fraction={recap.progress}
          label={t('pending.progress', { title: t(`${kind}.title`) })}
        />
      </RecapNotice>
    );
  }
  return (
    <RecapNotice
      kind={kind}
      title={t('expected', { time: formatDateTime(dueDate) })}
      message={t(`${kind}.promise`)}
    >
      {kind === 'personal' && <FindPhotosButton />}
    </RecapNotice>
  );
}
