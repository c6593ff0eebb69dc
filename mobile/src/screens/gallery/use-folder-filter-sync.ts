import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/hooks/use-runtime';
import { createFoldersQuery } from '@/services/gallery/gallery-queries';
import { setGalleryFilter } from '@/stores/gallery-filter-store';

/** Renames the folder filter with its folder, and removes it when the folder is deleted. */
export function useFolderFilterSync(eventId: string, folderId: string | undefined) {
  const query = createFoldersQuery(useServices().api, eventId);
  const { data: folders } = useQuery({ ...query, enabled: folderId !== undefined });

  useEffect(() => {
    if (!folderId || !folders) return;
    const folder = folders.find(({ id }) => id === folderId);
    setGalleryFilter(eventId, 'folder', folder?.id, folder?.name);
  }, [eventId, folderId, folders]);
}
