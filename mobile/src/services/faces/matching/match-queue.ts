import { eventEndpoints } from '@everyroll/contract/events';
import type { LiveUpdate } from '@everyroll/contract/live';
import { orderBy } from 'es-toolkit';

import type { FaceDevice } from '@/device/faces';
import type { NetworkState } from '@/device/network';
import { hasErrorStatus } from '@/services/api/api-error';
import type { AccountScope } from '@/services/session/account-scope';
import { createCoalescedTask } from '@/services/tasks';

import type { FaceProfile } from '../profile-storage';
import { createAlbumQueue, type AlbumQueue } from './album-queue';
import type { DownloadHold, DownloadPolicy } from './download-policy';
import { createItemMatcher } from './item-matcher';
import { openMatchList } from './match-list';

/** An event that has unchecked items. */
export interface AlbumProgress {
  eventId: string;
  pendingCount: number;
  totalCount: number;
  status: 'matching' | 'interrupted' | DownloadHold;
}

interface MatchQueueOptions {
  scope: AccountScope;
  faceDevice: FaceDevice;
  profile: FaceProfile;
  policy: DownloadPolicy;
  /** Whether the app is in the foreground or in a background window. */
  canRun: () => boolean;
  onProgress: (progress: AlbumProgress[]) => void;
  /** After a failure the queue waits for `refreshAlbums`. */
  onFailure: (error: unknown) => void;
}

/** Checks the items of all of the account's events, one at a time, newest event first. */
export function startMatchQueue(options: MatchQueueOptions) {
  const { scope, faceDevice, profile, policy } = options;
  const { api, device } = scope;
  const stopController = new AbortController();
  const { signal } = stopController;
  const matchList = openMatchList(scope, profile.key, signal);
  const matchItem = createItemMatcher(scope, faceDevice, profile, signal);
  let albums: AlbumQueue[] = [];
  let needsEventList = true;
  let isInterrupted = false;

  async function listEvents() {
    needsEventList = false;
    const { items } = await api.callEndpoint(eventEndpoints.listEvents, { signal });
    albums = orderBy(items, ['startAt'], ['desc']).map(
      ({ id }) => findAlbum(id) ?? createAlbumQueue(id, { api, matchList, matchItem, signal }),
    );
  }

  function findAlbum(eventId: string): AlbumQueue | undefined {
    return albums.find((album) => album.eventId === eventId);
  }

  function removeAlbum(eventId: string) {
    albums = albums.filter((album) => album.eventId !== eventId);
  }

  function listProgress(network: NetworkState): AlbumProgress[] {
    const activeStatus = isInterrupted ? 'interrupted' : 'matching';
    return albums
      .map(({ eventId, getCounts }): AlbumProgress => ({
        eventId,
        ...getCounts(),
        status: policy.findHold(eventId, network) ?? activeStatus,
      }))
      .filter(({ pendingCount }) => pendingCount > 0);
  }

  /** Publishes the progress, and returns the album that should run a step next, if any. */
  async function selectNextAlbum(): Promise<AlbumQueue | undefined> {
    const progress = listProgress(await device.network.fetchState());
    if (signal.aborted) return undefined;
    options.onProgress(progress);
    if (isInterrupted || !options.canRun()) return undefined;
    if (needsEventList) await listEvents();
    const nextProgress = progress.find(({ status }) => status === 'matching');
    return (
      albums.find((album) => album.needsListing()) ??
      (nextProgress && findAlbum(nextProgress.eventId))
    );
  }

  async function runAlbumStep(album: AlbumQueue) {
    try {
      await album.runStep();
    } catch (error) {
      if (!hasErrorStatus(error, 404)) throw error;
      removeAlbum(album.eventId);
    }
  }

  const task = createCoalescedTask('Matching faces', signal, async () => {
    try {
      for (let album = await selectNextAlbum(); album; album = await selectNextAlbum()) {
        await runAlbumStep(album);
      }
    } catch (error) {
      if (signal.aborted) return;
      isInterrupted = true;
      options.onFailure(error);
      await selectNextAlbum();
    }
  });
  const requestRun = () => void task.requestRun();

  function handleLiveUpdate(update: LiveUpdate) {
    if (update.type === 'album.changed' || update.type === 'album.reset') {
      const album = findAlbum(update.eventId);
      if (!album) needsEventList = true;
      else if (update.type === 'album.changed') album.applyAlbumChange(update);
      else album.requestListing('full');
    } else if (update.type === 'membership.started') {
      needsEventList = true;
    } else if (update.type === 'membership.ended') {
      removeAlbum(update.eventId);
    } else {
      return;
    }
    requestRun();
  }

  const subscriptions = [
    scope.subscribeToLiveUpdates(handleLiveUpdate),
    device.network.subscribe(requestRun),
    policy.subscribe(requestRun),
  ];

  return {
    profile,
    waitUntilIdle: task.waitUntilIdle,
    /** Catches up with changes that the live socket may have missed, and retries after a failure. */
    refreshAlbums() {
      isInterrupted = false;
      needsEventList = true;
      for (const album of albums) album.requestListing('conditional');
      requestRun();
    },
    stop() {
      stopController.abort();
      for (const unsubscribe of subscriptions) unsubscribe();
      options.onProgress([]);
    },
  };
}

export type MatchQueue = ReturnType<typeof startMatchQueue>;
