import type { LiveUpdate } from '@everyroll/contract/live';
import { and, eq, inArray } from 'drizzle-orm';
import pLimit from 'p-limit';

import type { Executor } from '../../db/database';
import { userBlocks } from '../../db/schema/blocks';
import { albums, media } from '../../db/schema/media';
import { selectViewerItemCount } from './album-counts';
import { isNotBlocked } from './conditions';

type AlbumUpdate = Extract<LiveUpdate, { type: 'album.changed' }>;

export interface UpdateSubscriber {
  userId: string;
  sendUpdate: (update: LiveUpdate) => void;
  /** An update could not be delivered. */
  onError: (error: unknown) => void;
}

async function omitBlockedItems(
  executor: Executor,
  userId: string,
  update: AlbumUpdate,
): Promise<AlbumUpdate> {
  const [album] = await executor
    .select({ mediaCount: selectViewerItemCount(executor, userId) })
    .from(albums)
    .where(eq(albums.eventId, update.eventId));
  const addedItems = await executor
    .select({ id: media.id })
    .from(media)
    .where(and(inArray(media.id, update.addedIds), isNotBlocked(userId, media.uploaderId)));
  return { ...update, ...album, addedIds: addedItems.map((item) => item.id) };
}

/** Returns a function that passes updates on in order, without the items of blocked people. */
export function createUpdateFilter(
  executor: Executor,
  { userId, sendUpdate, onError }: UpdateSubscriber,
): (update: LiveUpdate) => void {
  const runInOrder = pLimit(1);
  let blockCount: number | undefined;

  async function filterUpdate(update: LiveUpdate): Promise<LiveUpdate> {
    if (update.type === 'account.changed') blockCount = undefined;
    if (update.type !== 'album.changed') return update;
    blockCount ??= await executor.$count(userBlocks, eq(userBlocks.blockerId, userId));
    return blockCount === 0 ? update : omitBlockedItems(executor, userId, update);
  }

  return (update) => void runInOrder(() => filterUpdate(update).then(sendUpdate, onError));
}
