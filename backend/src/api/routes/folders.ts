import { folderEndpoints } from '@everyroll/contract/folders';

import type { Context } from '../../context';
import {
  addFolderItems,
  createFolder,
  deleteFolder,
  removeFolderItems,
  renameFolder,
} from '../../services/gallery/folder-editing';
import { listFolders } from '../../services/gallery/folder-queries';
import type { Router } from '../router';

export function registerFolderRoutes(router: Router, context: Context) {
  router.addRoute(folderEndpoints.listFolders, async ({ caller }) => ({
    items: await listFolders(context, caller),
  }));
  router.addRoute(folderEndpoints.createFolder, ({ caller, body }) =>
    createFolder(context, caller, body.name),
  );
  router.addRoute(folderEndpoints.renameFolder, ({ caller, params, body }) =>
    renameFolder(context, caller, params.folderId, body.name),
  );
  router.addRoute(folderEndpoints.deleteFolder, ({ caller, params }) =>
    deleteFolder(context, caller, params.folderId),
  );
  router.addRoute(folderEndpoints.addFolderItems, ({ caller, params, body }) =>
    addFolderItems(context, caller, params.folderId, body.mediaIds),
  );
  router.addRoute(folderEndpoints.removeFolderItems, ({ caller, params, body }) =>
    removeFolderItems(context, caller, params.folderId, body.mediaIds),
  );
}
