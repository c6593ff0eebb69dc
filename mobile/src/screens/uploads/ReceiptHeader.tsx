import { countBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { QueueBanners } from '@/components/auto-send/QueueBanners';
import { ReviewBanner } from '@/components/auto-send/ReviewBanner';
import { TransferCard } from '@/components/auto-send/TransferCard';
import { useReceiptSummary } from '@/components/auto-send/use-receipt-summary';
import { Chip } from '@/components/ui/Chip';
import { PageTitle } from '@/components/ui/PageTitle';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/hooks/use-runtime';
import type { QueueEntry } from '@/services/auto-send/queue/queue-entries';
import { READABLE_COLUMN, SIZES } from '@/styles/metrics';

import { matchesFilter, RECEIPT_FILTERS, type ReceiptFilter } from './receipt-filters';

interface ReceiptHeaderProps {
  entries: QueueEntry[];
  selectedFilter: ReceiptFilter;
  onSelectFilter: (filter: ReceiptFilter) => void;
}

export function ReceiptHeader({ entries, selectedFilter, onSelectFilter }: ReceiptHeaderProps) {
  const { t } = useTranslation('uploads');
  const { run } = useStore(useServices().autoSend.queueStore);
  const summary = useReceiptSummary(entries);
  const reviewCounts = countBy(
    entries.filter(({ group }) => group === 'review'),
    ({ item }) => item.eventId,
  );
  const filters = RECEIPT_FILTERS.filter(
    (filter) => filter === selectedFilter || entries.some((entry) => matchesFilter(entry, filter)),
  );
  const hasChoiceOfFilters = filters.length > 2 || selectedFilter !== 'all';

  return (
    <View style={styles.header}>
      <PageTitle title={t('title')} subtitle={summary} />
      {run && <TransferCard run={run} />}
      {Object.entries(reviewCounts).map(([eventId, count]) => (
        <ReviewBanner key={eventId} eventId={eventId} count={count} />
      ))}
      <QueueBanners entries={entries} />
      {entries.length > 0 && (
        <Section title={t('receipt')}>
          {hasChoiceOfFilters && (
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              style={styles.filterScroller}
              contentContainerStyle={styles.filters}
            >
              {filters.map((filter) => (
                <Chip
                  key={filter}
                  label={t(`filters.${filter}`)}
                  isSelected={filter === selectedFilter}
                  onPress={() => onSelectFilter(filter)}
                />
              ))}
            </ScrollView>
          )}
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...READABLE_COLUMN, paddingHorizontal: SIZES.margin, paddingTop: 12, gap: 16 },
  filterScroller: { marginHorizontal: -SIZES.margin },
  filters: { paddingHorizontal: SIZES.margin, paddingVertical: 6, gap: 8 },
});
