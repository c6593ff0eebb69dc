import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useQueueEntries } from '@/hooks/use-auto-send';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useDevice, useServices } from '@/hooks/use-runtime';
import { useRootNavigation } from '@/navigation/root-stack';

import { EntrySheet } from './EntrySheet';
import { matchesFilter, type ReceiptFilter } from './receipt-filters';
import { ReceiptHeader } from './ReceiptHeader';
import { ReceiptRow } from './ReceiptRow';

function EmptyReceipt() {
  const { t } = useTranslation('uploads');
  const navigation = useRootNavigation();
  const { library } = useDevice();
  return (
    <EmptyState
      icon="shield-check-outline"
      title={t('empty.title')}
      message={t(library ? 'empty.phoneMessage' : 'empty.deviceMessage')}
    >
      <Button
        variant="secondary"
        label={t('empty.action')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Events' })}
      />
    </EmptyState>
  );
}

/** The upload queue, which is also the receipt of what left this device and what stayed. */
export function UploadQueueScreen() {
  const entries = useQueueEntries();
  const pullToRefresh = usePullToRefresh(useServices().autoSend.refreshState);
  const [filter, setFilter] = useState<ReceiptFilter>('all');
  // The key outlives the sheet, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState({ entryKey: '', isVisible: false });
  const sheetEntry = entries.find(({ key }) => key === sheet.entryKey);

  return (
    <Screen isScrollable={false}>
      <FlashList
        {...pullToRefresh}
        data={entries.filter((entry) => matchesFilter(entry, filter))}
        keyExtractor={({ key }) => key}
        renderItem={({ item: entry }) => (
          <ReceiptRow
            entry={entry}
            onPress={() => setSheet({ entryKey: entry.key, isVisible: true })}
          />
        )}
        ListHeaderComponent={
          <ReceiptHeader entries={entries} selectedFilter={filter} onSelectFilter={setFilter} />
        }
        ListEmptyComponent={entries.length === 0 ? <EmptyReceipt /> : null}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
      {sheetEntry && (
        <EntrySheet
          entry={sheetEntry}
          isVisible={sheet.isVisible}
          onDismiss={() => setSheet({ ...sheet, isVisible: false })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, paddingBottom: 24 } });
