import { folderEndpoints, type Folder } from '@everyroll/contract/folders';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FolderNameSheet } from '@/components/gallery/FolderNameSheet';
import { MediaThumbnail } from '@/components/gallery/MediaThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/hooks/use-runtime';
import { useRootNavigation } from '@/navigation/root-stack';
import { queryKeys } from '@/services/api/query-keys';
import { confirmAction } from '@/stores/confirmation-store';
import { replaceGalleryFilters } from '@/stores/gallery-filter-store';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

function FolderMenu({ folder }: { folder: Folder }) {
  const { t } = useTranslation('gallery');
  const { api, queryClient } = useServices();
  const { id: folderId, eventId, name } = folder;
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const deletion = useMutation({
    mutationFn: () =>
      api.callEndpoint(folderEndpoints.deleteFolder, { params: { id: eventId, folderId } }),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.getResourceKey(eventId, 'folders') }),
  });

  async function deleteFolder() {
    const isConfirmed = await confirmAction({
      title: t('folders.deleteTitle', { name }),
      message: t('folders.deleteMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <>
      <IconButton
        variant={folder.cover ? 'glass' : 'secondary'}
        icon="dots-horizontal"
        label={t('folders.menu', { name })}
        isDisabled={deletion.isPending}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isVisible={openSheet === 'menu'}
        onDismiss={closeSheet}
        title={name}
        items={[
          {
            icon: 'pencil-outline',
            title: t('folders.rename'),
            onPress: () => setOpenSheet('rename'),
          },
          {
            icon: 'trash-can-outline',
            tone: 'danger',
            title: t('folders.delete'),
            onPress: () => void deleteFolder(),
          },
        ]}
      />
      <FolderNameSheet
        eventId={eventId}
        folder={folder}
        isVisible={openSheet === 'rename'}
        onDismiss={closeSheet}
      />
    </>
  );
}

export function FolderCard({ folder }: { folder: Folder }) {
  const { t } = useTranslation('gallery');
  const styles = useStyles();
  const navigation = useRootNavigation();

  function openFolder() {
    replaceGalleryFilters(folder.eventId, 'folder', folder.id, folder.name);
    navigation.popTo('EventHome', { eventId: folder.eventId, tab: 'gallery' });
  }

  return (
    <View>
      <Touchable onPress={openFolder}>
        {folder.cover ? (
          <MediaThumbnail item={folder.cover} style={styles.cover} />
        ) : (
          <View style={[styles.cover, styles.emptyCover]}>
            <Icon name="folder-outline" size={40} color="accentText" />
          </View>
        )}
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {folder.name}
          </AppText>
          <AppText variant="bodySmall" color="textCaption" numberOfLines={2}>
            {t('folders.description', { count: folder.itemCount, owner: folder.ownerName })}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.menu}>{folder.canEdit && <FolderMenu folder={folder} />}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cover: { width: '100%', aspectRatio: 1, borderRadius: RADII.card },
  emptyCover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.block },
  text: { paddingTop: 10, paddingHorizontal: 4, gap: 2 },
  menu: { position: 'absolute', top: 10, right: 10 },
}));
