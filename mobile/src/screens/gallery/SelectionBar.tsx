import type { Event } from '@everyroll/contract/events';
import type { Media } from '@everyroll/contract/media';
import { canDeleteMedia } from '@everyroll/contract/rules/roles';
import { useQuery } from '@tanstack/react-query';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BatchProgressRow } from '@/components/gallery/BatchProgressRow';
import { FolderPickerSheet } from '@/components/gallery/FolderPickerSheet';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useScreenKeyHandlers } from '@/hooks/use-key-handlers';
import { useMediaActions } from '@/hooks/use-media-actions';
import { useServices } from '@/hooks/use-runtime';
import { useZipDownload } from '@/hooks/use-zip-download';
import { createFoldersQuery } from '@/services/gallery/gallery-queries';
import { showToast } from '@/stores/toast-store';
import { RADII, READABLE_COLUMN, SIZES } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';
import { MAX_OVERLAY_FONT_SCALE } from '@/styles/typography';

import { SelectionAction } from './SelectionAction';
import type { Selection } from './use-selection';

interface SelectionBarProps {
  event: Event;
  selection: Selection;
  /** The folder that the gallery is filtered by. */
  folderId: string | undefined;
}

export function SelectionBar({ event, selection, folderId }: SelectionBarProps) {
  const { t } = useTranslation('gallery');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { api, device } = useServices();
  const actions = useMediaActions();
  const zipDownload = useZipDownload(event.id);
  const [isPickingFolder, setIsPickingFolder] = useState(false);
  const { data: folders } = useQuery(createFoldersQuery(api, event.id));
  const editableFolder = folders?.find((folder) => folder.id === folderId && folder.canEdit);
  const { items } = selection;
  const isDisabled = items.length === 0 || zipDownload.isPending;
  useScreenKeyHandlers({ Escape: selection.endSelection });

  /** What an action did not complete stays selected, ready for another try. */
  async function finishAction(action: Promise<Media[]>) {
    const remainingItems = await action;
    if (remainingItems.length === 0) selection.endSelection();
    else selection.setItems(remainingItems);
  }

  function downloadSelection() {
    if (device.library || items.length === 1) {
      void finishAction(actions.downloadItems(items, event.timeZone));
      return;
    }
    // Browsers block a series of downloads, so they get one ZIP.
    const mediaIds = items.map(({ id }) => id);
    zipDownload.mutate(
      { mediaIds },
      { onSuccess: (isStarted) => isStarted && selection.endSelection() },
    );
  }

  async function deleteSelection(): Promise<Media[]> {
    const [ownItems, otherItems] = partition(items, (item) =>
      canDeleteMedia(event.membership, item),
    );
    if (ownItems.length === 0) {
      showToast(t('selection.notOwn'));
      return items;
    }
    const remainingItems = await actions.deleteItems(ownItems, otherItems.length);
    return remainingItems.length === ownItems.length ? items : remainingItems;
  }

  return (
    <Animated.View
      role="toolbar"
      aria-label={t('selection.bar')}
      entering={FadeInDown.duration(180)}
      style={[styles.bar, { paddingBottom: insets.bottom + 14 }]}
    >
      {actions.progress ? (
        <BatchProgressRow progress={actions.progress} onCancel={actions.cancelBatch} />
      ) : (
        <>
          <View style={styles.header}>
            <AppText
              variant="rowTitle"
              color="onMedia"
              maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
              aria-live="polite"
              style={styles.count}
            >
              {t('selection.count', { count: items.length })}
            </AppText>
            <IconButton
              variant="glassLight"
              icon="close"
              label={t('selection.end')}
              onPress={selection.endSelection}
            />
          </View>
          <View style={styles.actions}>
            <SelectionAction
              icon="folder-plus-outline"
              label={t('selection.folder')}
              accessibilityLabel={t('actions.addToFolder')}
              isDisabled={isDisabled}
              onPress={() => setIsPickingFolder(true)}
            />
            {editableFolder && (
              <SelectionAction
                icon="folder-remove-outline"
                label={t('selection.remove')}
                accessibilityLabel={t('actions.removeFromFolder')}
                isDisabled={isDisabled}
                onPress={() => void finishAction(actions.removeFromFolder(items, editableFolder))}
              />
            )}
            <SelectionAction
              icon="tray-arrow-down"
              label={t('actions.download')}
              isDisabled={isDisabled}
              onPress={downloadSelection}
            />
            <SelectionAction
              icon="trash-can-outline"
              label={t('actions.delete')}
              color="dangerOnMedia"
              isDisabled={isDisabled}
              onPress={() => void finishAction(deleteSelection())}
            />
          </View>
        </>
      )}
      <FolderPickerSheet
        eventId={event.id}
        isVisible={isPickingFolder}
        onDismiss={() => setIsPickingFolder(false)}
        onSelect={(folder) => void finishAction(actions.addToFolder(items, folder))}
      />
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    ...READABLE_COLUMN,
    paddingTop: 14,
    paddingHorizontal: SIZES.margin,
    gap: 10,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.actionBar,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1, paddingLeft: 4 },
  actions: { flexDirection: 'row', gap: 6 },
}));
