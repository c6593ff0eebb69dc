import type { Folder } from '@everyroll/contract/folders';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { QueryView } from '@/components/ui/QueryView';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useServices } from '@/hooks/use-runtime';
import { createFoldersQuery } from '@/services/gallery/gallery-queries';

import { FolderRow } from './FolderRow';

interface FolderListProps {
  eventId: string;
  /** Lists only the folders that the user may add to. */
  isEditableOnly?: boolean;
  onSelect: (folder: Folder) => void;
}

export function FolderList({ eventId, isEditableOnly, onSelect }: FolderListProps) {
  const { t } = useTranslation('gallery');
  const query = useQuery({
    ...createFoldersQuery(useServices().api, eventId),
    select: (folders) => folders.filter((folder) => folder.canEdit || !isEditableOnly),
  });
  return (
    <QueryView isInline query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {(folders) => (
        <View>
          {folders.map((folder) => (
            <FolderRow key={folder.id} folder={folder} onPress={() => onSelect(folder)} />
          ))}
          {folders.length === 0 && (
            <AppText color="textSecondary">
              {t(isEditableOnly ? 'folders.noneEditable' : 'folders.emptyMessage')}
            </AppText>
          )}
        </View>
      )}
    </QueryView>
  );
}
