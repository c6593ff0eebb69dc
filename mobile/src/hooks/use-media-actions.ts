import { folderEndpoints, type Folder } from '@everyroll/contract/folders';
import { MAX_PAGE_SIZE } from '@everyroll/contract/limits';
import type { Media } from '@everyroll/contract/media';
import { getDownloadFileName } from '@everyroll/contract/rules/media-formats';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/stores/confirmation-store';

import { useMediaBatch } from './use-media-batch';
import { useServices } from './use-runtime';

function createFolderRequest(folder: Folder, items: Media[]) {
  return {
    params: { id: folder.eventId, folderId: folder.id },
    body: { mediaIds: items.map(({ id }) => id) },
  };
}

/** Actions on one item or a selection. Each resolves to the items that it did not complete. */
export function useMediaActions() {
  const { t } = useTranslation('gallery');
  const { api, gallery, autoSend } = useServices();
  const { progress, cancelBatch, startBatch } = useMediaBatch();

  function downloadItems(items: Media[], timeZone: string) {
    return startBatch('download', items, {
      chunkSize: 1,
      async processItems(chunkItems, step) {
        for (const item of chunkItems) {
          const url = api.resolveUrl(item.originalUrl);
          const fileName = getDownloadFileName(item, timeZone);
          await autoSend.saveDownload({ url, fileName, ...step });
        }
      },
    });
  }

  /** `skippedCount` is the number of other selected items, which the user may not delete. */
  async function deleteItems(items: Media[], skippedCount = 0) {
    const count = items.length;
    const message = t('deletion.message', { count });
    const isConfirmed = await confirmAction({
      title:
        count === 1 && items[0] ? t(`deletion.${items[0].kind}`) : t('deletion.title', { count }),
      message: skippedCount > 0 ? t('deletion.skipped', { message, count: skippedCount }) : message,
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return items;
    return startBatch('delete', items, {
      chunkSize: 1,
      async processItems(chunkItems) {
        for (const item of chunkItems) await gallery.deleteItem(item.id);
      },
    });
  }

  function addToFolder(items: Media[], folder: Folder) {
    return startBatch('addToFolder', items, {
      chunkSize: MAX_PAGE_SIZE,
      async processItems(chunkItems) {
        const request = createFolderRequest(folder, chunkItems);
        const { unavailableIds } = await api.callEndpoint(folderEndpoints.addFolderItems, request);
        return chunkItems.filter(({ id }) => unavailableIds.includes(id));
      },
    });
  }

  function removeFromFolder(items: Media[], folder: Folder) {
    return startBatch('removeFromFolder', items, {
      chunkSize: MAX_PAGE_SIZE,
      processItems: (chunkItems) =>
        api.callEndpoint(
          folderEndpoints.removeFolderItems,
          createFolderRequest(folder, chunkItems),
        ),
    });
  }

  return { progress, cancelBatch, downloadItems, deleteItems, addToFolder, removeFromFolder };
}

export type MediaActions = ReturnType<typeof useMediaActions>;
