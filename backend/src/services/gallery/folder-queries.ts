import type { Folder } from '@everyroll/contract/folders';
import { hasRole } from '@everyroll/contract/rules/roles';
import { and, desc, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { users } from '../../db/schema/accounts';
import { folderItems, folders } from '../../db/schema/gallery';
import { media } from '../../db/schema/media';
import type { MemberCaller } from '../access';
import { NotFoundError } from '../errors';
import { signPath } from '../signed-links';
import { isInMemberAlbum } from './media-sources';

export const FOLDER_NOT_FOUND_MESSAGE = 'This folder is no longer available.';

export function canEditFolder(caller: MemberCaller, folder: { ownerId: string }): boolean {
  return folder.ownerId === caller.userId || hasRole(caller.membership.role, 'cohost');
}

/** Counts and covers include only the items that the caller sees in the album. */
export async function listFolders(
  context: Context,
  caller: MemberCaller,
  folderId?: string,
): Promise<Folder[]> {
  const newestItem = context.database
    .select({
      id: media.id,
      thumbhash: media.thumbhash,
      itemCount: sql<number | null>`(count(*) over ())::int`.as('item_count'),
    })
    .from(folderItems)
    .innerJoin(media, eq(media.id, folderItems.mediaId))
    .where(and(eq(folderItems.folderId, folders.id), isInMemberAlbum(caller)))
    .orderBy(desc(folderItems.capturedAt), desc(folderItems.mediaId))
    .limit(1)
    .as('newest_item');
  const rows = await context.database
    .select({
      folder: folders,
      ownerName: users.displayName,
      coverId: newestItem.id,
      thumbhash: newestItem.thumbhash,
      itemCount: newestItem.itemCount,
    })
    .from(folders)
    .innerJoin(users, eq(users.id, folders.ownerId))
    .leftJoinLateral(newestItem, sql`true`)
    .where(
      and(eq(folders.eventId, caller.event.id), folderId ? eq(folders.id, folderId) : undefined),
    )
    .orderBy(sql`lower(${folders.name})`, folders.id);
  return rows.map(({ folder, ownerName, coverId, thumbhash, itemCount }) => ({
    ...folder,
    ownerName,
    itemCount: itemCount ?? 0,
    cover: coverId
      ? { id: coverId, thumbUrl: signPath(context, caller, `/media/${coverId}/thumb`), thumbhash }
      : null,
    canEdit: canEditFolder(caller, folder),
  }));
}

export async function getFolder(context: Context, caller: MemberCaller, folderId: string) {
  const [folder] = await listFolders(context, caller, folderId);
  if (!folder) throw new NotFoundError(FOLDER_NOT_FOUND_MESSAGE);
  return folder;
}
