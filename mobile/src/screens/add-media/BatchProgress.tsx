import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueueBanners } from '@/components/auto-send/QueueBanners';
import { useOpenUploads } from '@/components/auto-send/use-open-uploads';
import { useReceiptSummary } from '@/components/auto-send/use-receipt-summary';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useQueueEntries } from '@/hooks/use-auto-send';
import { isQueuedEntry } from '@/services/auto-send/queue/queue-entries';

/** The progress of everything added to the event by hand. It survives a reload with the queue. */
export function BatchProgress({ eventId }: { eventId: string }) {
  const { t } = useTranslation('uploads');
  const openUploads = useOpenUploads();
  const eventEntries = useQueueEntries(eventId);
  const entries = useMemo(
    () => eventEntries.filter(({ item }) => item.source === 'manual'),
    [eventEntries],
  );
  const summary = useReceiptSummary(entries);
  if (entries.length === 0) return null;

  const queuedCount = entries.filter(isQueuedEntry).length;
  const areAllSent = entries.every(({ group }) => group === 'sent');
  return (
    <View style={styles.progress}>
      <ListRow
        icon={areAllSent ? 'check' : 'cloud-upload-outline'}
        tone={areAllSent ? 'success' : 'accent'}
        title={summary}
        description={t(queuedCount > 0 ? 'add.keepOpen' : 'add.progressTitle')}
        onPress={openUploads}
      />
      {queuedCount > 0 && (
        <ProgressBar fraction={1 - queuedCount / entries.length} label={t('add.progressTitle')} />
      )}
      <QueueBanners entries={entries} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: 8 } });
