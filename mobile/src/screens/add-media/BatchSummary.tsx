import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ThumbnailRow } from '@/components/auto-send/ThumbnailRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { createUploadItem } from '@/services/auto-send/storage/upload-item';

import type { Batch } from './use-batch';

export function BatchSummary({ eventId, batch }: { eventId: string; batch: Batch }) {
  const { t } = useTranslation('uploads');
  const { newFiles, outsideCount, alreadySentCount } = batch.plan;
  const previewItems = useMemo(
    () =>
      newFiles.map((file) =>
        createUploadItem({ ...file, eventId, assetId: file.id, source: 'manual', file }),
      ),
    [eventId, newFiles],
  );
  const notes = [
    { name: 'outside', icon: 'lock-outline', count: outsideCount },
    { name: 'alreadySent', icon: 'check', count: alreadySentCount },
    { name: 'unsupported', icon: 'file-cancel-outline', count: batch.selection.unsupportedCount },
  ] as const;

  return (
    <Card>
      <AppText role="heading" variant="title">
        {newFiles.length > 0
          ? t('add.included', { count: newFiles.length })
          : t('add.noneIncluded')}
      </AppText>
      {newFiles.length > 0 && <ThumbnailRow items={previewItems} />}
      {notes.map(
        ({ name, icon, count }) =>
          count > 0 && (
            <View key={name} style={styles.note}>
              <Icon name={icon} size={20} color="textSecondary" />
              <AppText variant="bodySmall" color="textSecondary" style={styles.noteText}>
                {t(`add.${name}`, { count })}
              </AppText>
            </View>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 10 },
  noteText: { flex: 1 },
});
