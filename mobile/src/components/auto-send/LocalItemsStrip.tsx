import type { Event } from '@everyroll/contract/events';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useQueueEntries } from '@/hooks/use-auto-send';
import { isQueuedEntry } from '@/services/auto-send/queue/queue-entries';
import { SIZES } from '@/styles/metrics';

import { ThumbnailRow } from './ThumbnailRow';
import { useOpenUploads } from './use-open-uploads';

/** Shows camera shots and picked files in the album until the server has made them visible. */
export function LocalItemsStrip({ event }: { event: Event }) {
  const { t } = useTranslation(['autoSend', 'uploads']);
  const openUploads = useOpenUploads();
  const entries = useQueueEntries(event.id).filter(
    (entry) =>
      entry.item.source !== 'auto' && (isQueuedEntry(entry) || entry.status === 'processing'),
  );
  if (entries.length === 0) return null;

  const waitingEntry = entries.find(({ group }) => group === 'wifi' || group === 'waiting');
  return (
    <Touchable onPress={openUploads} style={styles.strip}>
      <View style={styles.caption}>
        <AppText variant="label">{t('localItems', { count: entries.length })}</AppText>
        {waitingEntry && (
          <AppText variant="label" color="warningText">
            {t(`uploads:status.${waitingEntry.status}.title`)}
          </AppText>
        )}
      </View>
      <ThumbnailRow items={entries.map(({ item }) => item)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SIZES.margin, paddingTop: 4, paddingBottom: 12, gap: 8 },
  caption: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
});
