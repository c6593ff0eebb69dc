import type { Folder } from '@everyroll/contract/folders';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconWell } from '@/components/ui/IconWell';
import { ListRow } from '@/components/ui/ListRow';

import { MediaThumbnail } from './MediaThumbnail';

const COVER_SIZE = 56;

export function FolderRow({ folder, onPress }: { folder: Folder; onPress: () => void }) {
  const { t } = useTranslation('gallery');
  return (
    <ListRow
      title={folder.name}
      description={t('folders.description', { count: folder.itemCount, owner: folder.ownerName })}
      leading={
        folder.cover ? (
          <MediaThumbnail item={folder.cover} style={styles.cover} />
        ) : (
          <IconWell icon="folder-outline" tone="accent" size={COVER_SIZE} />
        )
      }
      trailing={null}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: 20 },
});
