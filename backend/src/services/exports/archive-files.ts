import { getDownloadFileName } from '@everyroll/contract/rules/media-formats';
import { and, eq } from 'drizzle-orm';
import { noop } from 'es-toolkit';

import type { Context } from '../../context';
import { media, type MediaRow } from '../../db/schema/media';
import type { MemberCaller } from '../access';
import { RequestError } from '../errors';
import { isInMemberAlbum } from '../gallery/media-sources';
import { getOriginalObject, getRenditionObject } from '../media/media-objects';

/** A cleaned copy is made on first use, so the next files are prepared while one is being sent. */
const PREFETCH_FILE_COUNT = 3;

export interface ArchiveFile {
  item: MediaRow;
  key: string;
  size: number;
  fileName: string;
}

async function findAlbumItem({ database }: Context, caller: MemberCaller, mediaId: string) {
  const [item] = await database
    .select()
    .from(media)
    .where(and(eq(media.id, mediaId), isInMemberAlbum(caller)));
  return item;
}

/** Replaces an original whose location cannot be removed. Its name says that it is a preview. */
async function getPreviewFile(context: Context, item: MediaRow, timeZone: string) {
  const rendition = item.kind === 'video' ? 'video' : 'preview';
  const { key, contentType: mimeType } = getRenditionObject(item.id, rendition);
  const size = await context.storage.getObjectSize(key);
  if (size === null) throw new Error(`Missing object ${key}`);
  const fileName = getDownloadFileName({ ...item, mimeType }, timeZone).replace('.', '-preview.');
  return { item, key, size, fileName };
}

async function prepareFile(
  context: Context,
  caller: MemberCaller,
  mediaId: string,
): Promise<ArchiveFile | null> {
  const item = await findAlbumItem(context, caller, mediaId);
  if (!item) return null;
  const { timeZone } = caller.event;
  try {
    const original = await getOriginalObject(context, item, { userId: caller.userId, timeZone });
    return { item, ...original };
  } catch (error) {
    if (!(error instanceof RequestError && error.code === 'original_unavailable')) throw error;
    return getPreviewFile(context, item, timeZone);
  }
}

/** Yields the file of each item that is still in the caller's album when its turn comes. */
export async function* iterateArchiveFiles(
  context: Context,
  caller: MemberCaller,
  mediaIds: string[],
): AsyncGenerator<ArchiveFile> {
  const preparations = new Map<string, Promise<ArchiveFile | null>>();

  function startPreparation(mediaId: string) {
    if (preparations.has(mediaId)) return;
    const preparation = prepareFile(context, caller, mediaId);
    // A failure is thrown when the item's turn comes, unless the item is gone by then.
    preparation.catch(noop);
    preparations.set(mediaId, preparation);
  }

  for (const [index, mediaId] of mediaIds.entries()) {
    mediaIds.slice(index, index + 1 + PREFETCH_FILE_COUNT).forEach(startPreparation);
    const preparation = preparations.get(mediaId);
    preparations.delete(mediaId);
    await preparation?.catch(noop);
    if (!(await findAlbumItem(context, caller, mediaId))) continue;
    const file = await preparation;
    if (file) yield file;
  }
}
