import type { Folder } from '@everyroll/contract/folders';
import { and, eq, inArray } from 'drizzle-orm';

import type { Context } from '../../context';
import { getSingleRow, runTransaction, type Transaction } from '../../db/database';
import { isUniqueViolation } from '../../db/database-errors';
import { folderItems, folders } from '../../db/schema/gallery';
import { media } from '../../db/schema/media';
import type { MemberCaller } from '../access';
import { lockUser } from '../accounts/users';
import { ForbiddenError, NotFoundError, ValidationError } from '../errors';
import { publishResourceChange } from '../live-updates';
import { canEditFolder, FOLDER_NOT_FOUND_MESSAGE, getFolder } from './folder-queries';
import { isInMemberAlbum } from './media-sources';

const MAX_OWNED_FOLDER_COUNT = 100;

function rethrowNameConflict(error: unknown): never {
  if (!isUniqueViolation(error)) throw error;
  throw new ValidationError('There is already a folder with this name.', 'duplicate_folder_name');
}

/** Runs `operation` while the folder is locked, if the caller may edit it, and notifies members. */
function editFolder<T>(
  context: Context,
  caller: MemberCaller,
  folderId: string,
  operation: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  return runTransaction(context.database, async (transaction) => {
    const [folder] = await transaction
      .select()
      .from(folders)
      .where(and(eq(folders.id, folderId), eq(folders.eventId, caller.event.id)))
      .for('no key update');
    if (!folder) throw new NotFoundError(FOLDER_NOT_FOUND_MESSAGE);
    if (!canEditFolder(caller, folder)) {
      throw new ForbiddenError('Only hosts and the person who made this folder can change it.');
    }
    await publishResourceChange(transaction, caller.event.id, 'folders');
    return operation(transaction);
  });
}

export async function createFolder(
  context: Context,
  caller: MemberCaller,
  name: string,
): Promise<Folder> {
  const { userId: ownerId, event } = caller;
  const { id } = await runTransaction(context.database, async (transaction) => {
    // Concurrent requests would otherwise all pass the limit.
    await lockUser(transaction, ownerId);
    const isOwned = and(eq(folders.eventId, event.id), eq(folders.ownerId, ownerId));
    if ((await transaction.$count(folders, isOwned)) >= MAX_OWNED_FOLDER_COUNT) {
      throw new ValidationError(`You can make up to ${MAX_OWNED_FOLDER_COUNT} folders per event.`);
    }
    await publishResourceChange(transaction, event.id, 'folders');
    return transaction
      .insert(folders)
      .values({ eventId: event.id, ownerId, name })
      .returning()
      .then(getSingleRow, rethrowNameConflict);
  });
  return getFolder(context, caller, id);
}

export async function renameFolder(
  context: Context,
  caller: MemberCaller,
  folderId: string,
  name: string,
): Promise<Folder> {
  await editFolder(context, caller, folderId, (transaction) =>
    transaction.update(folders).set({ name }).where(eq(folders.id, folderId)),
  ).catch(rethrowNameConflict);
  return getFolder(context, caller, folderId);
}

export async function deleteFolder(context: Context, caller: MemberCaller, folderId: string) {
  await editFolder(context, caller, folderId, (transaction) =>
    transaction.delete(folders).where(eq(folders.id, folderId)),
  );
}

export function addFolderItems(
  context: Context,
  caller: MemberCaller,
  folderId: string,
  mediaIds: string[],
): Promise<{ unavailableIds: string[] }> {
  return editFolder(context, caller, folderId, async (transaction) => {
    const items = await transaction
      .select({ mediaId: media.id, capturedAt: media.capturedAt })
      .from(media)
      .where(and(inArray(media.id, mediaIds), isInMemberAlbum(caller)));
    if (items.length > 0) {
      const rows = items.map((item) => ({ ...item, folderId }));
      await transaction.insert(folderItems).values(rows).onConflictDoNothing();
    }
    const addedIds = new Set(items.map((item) => item.mediaId));
    return { unavailableIds: mediaIds.filter((id) => !addedIds.has(id)) };
  });
}

export async function removeFolderItems(
  context: Context,
  caller: MemberCaller,
  folderId: string,
  mediaIds: string[],
) {
  await editFolder(context, caller, folderId, (transaction) =>
    transaction
      .delete(folderItems)
      .where(and(eq(folderItems.folderId, folderId), inArray(folderItems.mediaId, mediaIds))),
  );
}
