import type { GalleryItem } from '@everyroll/contract/gallery';
import { getDownloadFileName } from '@everyroll/contract/rules/media-formats';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BatchProgressRow } from '@/components/gallery/BatchProgressRow';
import { FolderPickerSheet } from '@/components/gallery/FolderPickerSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import type { MediaActions } from '@/hooks/use-media-actions';
import { useServices } from '@/hooks/use-runtime';
import { SIZES } from '@/styles/metrics';

import { HeartButton } from './HeartButton';

function ShareButton({ item, timeZone }: { item: GalleryItem; timeZone: string }) {
  const { t } = useTranslation();
  const { api, device } = useServices();
  const { shareFile } = device.sharing;
  const { mutate, isPending } = useMutation({
    mutationFn: async () =>
      shareFile?.({
        url: api.resolveUrl(item.originalUrl),
        fileName: getDownloadFileName(item, timeZone),
        mimeType: item.mimeType,
      }),
  });
  if (!shareFile) return null;
  if (isPending) {
    return (
      <View style={styles.spinner}>
        <Spinner color="onMedia" />
      </View>
    );
  }
  return (
    <IconButton
      variant="glassLight"
      icon="share-variant-outline"
      label={t('actions.share')}
      onPress={mutate}
    />
  );
}

interface ViewerActionsProps {
  item: GalleryItem;
  timeZone: string;
  isInAlbum: boolean;
  canDelete: boolean;
  actions: MediaActions;
}

export function ViewerActions({
  item,
  timeZone,
  isInAlbum,
  canDelete,
  actions,
}: ViewerActionsProps) {
  const { t } = useTranslation('gallery');
  const [isPickingFolder, setIsPickingFolder] = useState(false);
  return (
    <>
      {actions.progress ? (
        <BatchProgressRow progress={actions.progress} onCancel={actions.cancelBatch} />
      ) : (
        <View style={styles.row}>
          {isInAlbum && <HeartButton item={item} />}
          <IconButton
            variant="glassLight"
            icon="tray-arrow-down"
            label={t('actions.downloadOriginal')}
            onPress={() => void actions.downloadItems([item], timeZone)}
          />
          <ShareButton item={item} timeZone={timeZone} />
          {isInAlbum && (
            <IconButton
              variant="glassLight"
              icon="folder-plus-outline"
              label={t('actions.addToFolder')}
              onPress={() => setIsPickingFolder(true)}
            />
          )}
          {canDelete && (
            <View style={styles.trailing}>
              <IconButton
                variant="glassLight"
                icon="trash-can-outline"
                iconColor="dangerOnMedia"
                label={t('actions.delete')}
                onPress={() => void actions.deleteItems([item])}
              />
            </View>
          )}
        </View>
      )}
      <FolderPickerSheet
        eventId={item.eventId}
        isVisible={isPickingFolder}
        onDismiss={() => setIsPickingFolder(false)}
        onSelect={(folder) => void actions.addToFolder([item], folder)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, pointerEvents: 'box-none' },
  trailing: { marginLeft: 'auto' },
  spinner: { width: SIZES.touchTarget },
});
