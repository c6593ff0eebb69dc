import type { Event } from '@everyroll/contract/events';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionFooter } from '@/components/ui/ActionFooter';
import { EventLoader } from '@/components/events/EventLoader';
import { AppText } from '@/components/ui/AppText';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PageTitle } from '@/components/ui/PageTitle';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { useAreUploadsOpen } from '@/hooks/use-auto-send';
import { useFormatters } from '@/hooks/use-formatters';
import type { ScreenProps } from '@/navigation/root-stack';
import { READABLE_COLUMN, SIZES } from '@/styles/metrics';

import { BatchProgress } from './BatchProgress';
import { BatchSummary } from './BatchSummary';
import { ClockShiftField } from './ClockShiftField';
import { PickPrompt } from './PickPrompt';
import { UndatedFilesField } from './UndatedFilesField';
import { useBatch } from './use-batch';

function AddMedia({ event }: { event: Event }) {
  const { t } = useTranslation('uploads');
  const { formatRange } = useFormatters(event.timeZone);
  const areUploadsOpen = useAreUploadsOpen(event);
  const batch = useBatch(event);
  const { selection, plan, progressFraction, isSubmitting } = batch;
  const isBusy = progressFraction !== null || isSubmitting;
  const hasSelection = selection.files.length + selection.unsupportedCount > 0;
  const isEmpty = !hasSelection && !isBusy;
  const isEditing = hasSelection && !isBusy;

  if (!areUploadsOpen) {
    return (
      <Screen header={<BackHeader />}>
        <EmptyState
          icon="lock-outline"
          title={t('add.closedTitle')}
          message={t('add.closedMessage')}
        />
      </Screen>
    );
  }

  const header = (
    <BackHeader>
      {isEditing && (
        <>
          <Button
            isCompact
            variant="mutedText"
            label={t('add.clear')}
            onPress={batch.clearSelection}
          />
          <Button
            isCompact
            variant="secondary"
            label={t('add.chooseMore')}
            onPress={batch.pickFiles}
          />
        </>
      )}
    </BackHeader>
  );
  return (
    <Screen isScrollable={false} header={header}>
      <ScrollView contentContainerStyle={styles.content}>
        <PageTitle
          title={t('add.title')}
          subtitle={t('add.subtitle', { range: formatRange(event) })}
        />
        {!isEditing && <BatchProgress eventId={event.id} />}
        {isBusy && (
          <Card>
            <AppText variant="cardTitle">{t(isSubmitting ? 'add.adding' : 'add.reading')}</AppText>
            <ProgressBar
              fraction={progressFraction ?? 0}
              label={t(isSubmitting ? 'add.adding' : 'add.reading')}
            />
          </Card>
        )}
        {isEmpty && <PickPrompt />}
        {isEditing && (
          <>
            <BatchSummary eventId={event.id} batch={batch} />
            <UndatedFilesField event={event} batch={batch} />
            <ClockShiftField event={event} batch={batch} />
          </>
        )}
      </ScrollView>
      <ActionFooter>
        {isEmpty && <Button label={t('add.choose')} onPress={batch.pickFiles} />}
        {isEditing && (
          <Button
            label={t('add.send', { count: plan.newFiles.length })}
            isDisabled={plan.newFiles.length === 0}
            onPress={batch.submitFiles}
          />
        )}
      </ActionFooter>
    </Screen>
  );
}

export function AddMediaScreen({ route }: ScreenProps<'AddMedia'>) {
  return (
    <EventLoader eventId={route.params.eventId}>
      {(event) => <AddMedia event={event} />}
    </EventLoader>
  );
}

const styles = StyleSheet.create({
  content: { ...READABLE_COLUMN, paddingHorizontal: SIZES.margin, paddingVertical: 12, gap: 16 },
});
