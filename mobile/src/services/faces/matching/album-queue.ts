import type { LiveUpdate } from '@everyroll/contract/live';
import { personTagEndpoints } from '@everyroll/contract/person-tags';
import { chunk, difference, uniq } from 'es-toolkit';

import type { ApiClient } from '@/services/api/api-client';

import type { ItemMatcher } from './item-matcher';
import type { MatchList } from './match-list';

/** Bounds the native hash calls in flight, so that a large album does not stall the interface. */
const LOOKUP_BATCH_SIZE = 50;

interface AlbumQueueDependencies {
  api: ApiClient;
  matchList: MatchList;
  matchItem: ItemMatcher;
  signal: AbortSignal;
}

/** The unchecked items of one event. Only the match list is stored; this is rebuilt from it. */
export function createAlbumQueue(eventId: string, dependencies: AlbumQueueDependencies) {
  const { api, matchList, matchItem, signal } = dependencies;
  let pendingIds: string[] = [];
  let unreadableIds: string[] = [];
  let totalCount = 0;
  let listedRevision: number | null = null;
  let requestedListing: 'conditional' | 'full' | null = 'conditional';

  async function selectUncheckedIds(mediaIds: string[]): Promise<string[]> {
    const uncheckedIds = [];
    for (const batch of chunk(mediaIds, LOOKUP_BATCH_SIZE)) {
      const checkedFlags = await Promise.all(batch.map((id) => matchList.hasItem(id)));
      uncheckedIds.push(...batch.filter((_, index) => !checkedFlags[index]));
    }
    return uncheckedIds;
  }

  async function listAlbum() {
    const isConditional = requestedListing === 'conditional';
    // Cleared first, so that a request that arrives during this listing causes another.
    requestedListing = null;
    try {
      const { revision, mediaIds } = await api.callEndpoint(personTagEndpoints.listMediaIds, {
        params: { id: eventId },
        query: {
          knownRevision: isConditional ? await matchList.readCheckedRevision(eventId) : undefined,
        },
        signal,
      });
      if (mediaIds === null) return;
      const uncheckedIds = await selectUncheckedIds(mediaIds);
      pendingIds = [...difference(pendingIds, mediaIds), ...uncheckedIds];
      unreadableIds = [];
      totalCount = mediaIds.length;
      listedRevision = revision;
    } catch (error) {
      requestListing(isConditional ? 'conditional' : 'full');
      throw error;
    }
  }

  /** A `conditional` listing is skipped if the album's revision has been checked completely. */
  function requestListing(kind: 'conditional' | 'full') {
    if (requestedListing !== 'full') requestedListing = kind;
  }

  async function checkItem(mediaId: string) {
    if (!(await matchList.hasItem(mediaId))) {
      if ((await matchItem(mediaId)) === 'checked') await matchList.addItem(mediaId);
      else unreadableIds.push(mediaId);
    }
    pendingIds = pendingIds.filter((id) => id !== mediaId);
  }

  /** Lists the album if that is due, or else checks its next item. */
  async function runStep() {
    const [mediaId] = pendingIds;
    if (requestedListing) await listAlbum();
    else if (mediaId) await checkItem(mediaId);
    // Unreadable items keep the revision unrecorded, so that the next listing queues them again.
    if (listedRevision !== null && pendingIds.length === 0 && unreadableIds.length === 0) {
      await matchList.writeCheckedRevision(eventId, listedRevision);
      listedRevision = null;
    }
  }

  function applyAlbumChange(update: Extract<LiveUpdate, { type: 'album.changed' }>) {
    pendingIds = difference(uniq([...update.addedIds, ...pendingIds]), update.removedIds);
    totalCount = update.mediaCount;
  }

  return {
    eventId,
    runStep,
    requestListing,
    applyAlbumChange,
    needsListing: () => requestedListing !== null,
    getCounts: () => ({ pendingCount: pendingIds.length, totalCount }),
  };
}

export type AlbumQueue = ReturnType<typeof createAlbumQueue>;
