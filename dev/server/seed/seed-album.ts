import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { folderEndpoints } from '@everyroll/contract/folders';
import { galleryEndpoints } from '@everyroll/contract/gallery';
import { hashtagEndpoints } from '@everyroll/contract/hashtags';
import { MINUTE_MS } from '@everyroll/contract/limits';
import { mediaEndpoints, type Media } from '@everyroll/contract/media';
import { toTimestamp, type TimeRange } from '@everyroll/contract/rules/time-range';
import { subEventEndpoints } from '@everyroll/contract/sub-events';
import { uploadEndpoints } from '@everyroll/contract/uploads';

import type { SampleClient } from './sample-client';
import type { SampleEvent, SampleSubEvent } from './sample-events';
import { resolveRange, type SeedContext } from './seed-context';

const POLL_INTERVAL_MS = 150;
const PROCESSING_TIMEOUT_MS = 3 * MINUTE_MS;

interface AlbumContext extends SeedContext {
  params: { id: string };
  host: SampleClient;
  members: SampleClient[];
}

/** Returns the time of item `index` when `count` items are spread evenly within `range`. */
function interpolateTime(range: TimeRange, index: number, count: number): string {
  const startTime = toTimestamp(range.startAt);
  const durationMs = toTimestamp(range.endAt) - startTime;
  return new Date(startTime + (durationMs * (index + 0.5)) / count).toISOString();
}

async function waitUntilProcessed(uploader: SampleClient, id: string): Promise<Media> {
  const deadline = Date.now() + PROCESSING_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const item = await uploader.callEndpoint(mediaEndpoints.getMedia, { params: { id } });
    if (item.state !== 'processing') return item;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Media ${id} was not processed within ${PROCESSING_TIMEOUT_MS} ms`);
}

/** Resolves to the ids of the sub-event's visible photos. */
async function seedSubEvent(context: AlbumContext, subEvent: SampleSubEvent): Promise<string[]> {
  const { params, host, members, clock } = context;
  const range = resolveRange(context, subEvent);
  await host.callEndpoint(subEventEndpoints.createSubEvent, {
    params,
    body: { name: subEvent.name, ...range },
  });

  for (const [index, [sender, text]] of subEvent.messages.entries()) {
    clock.setTime(interpolateTime(range, index, subEvent.messages.length));
    await context.clients[sender].sendChatMessage(params, text);
  }

  clock.setTime(range.endAt);
  const uploads = subEvent.shots.map(async (shot, index, shots) => {
    const uploader = members[index % members.length] ?? host;
    const { kind, content } = await context.mediaSource.createMedia(shot);
    const capturedAt = interpolateTime(range, index, shots.length);
    const { id } = await uploader.uploadContent(uploadEndpoints.uploadMedia, {
      params,
      fields: { deviceAssetId: `seed:${randomUUID()}`, capturedAt, kind, width: 0, height: 0 },
      content,
    });
    // Videos are transcoded after the start-up has finished.
    if (kind === 'video' || (await waitUntilProcessed(uploader, id)).state !== 'visible') return [];
    // Every other item keeps the hashtags that the tagging model gives it.
    if (index % 2 === 0) {
      const body = { text: subEvent.hashtags };
      await uploader.callEndpoint(hashtagEndpoints.setHashtags, { params: { id }, body });
    }
    return [id];
  });
  return (await Promise.all(uploads)).flat();
}

async function seedFavorites({ params, host, members }: AlbumContext, mediaIds: string[]) {
  for (const [index, id] of mediaIds.entries()) {
    for (const member of members.slice(index % members.length)) {
      await member.callEndpoint(galleryEndpoints.addHeart, { params: { id } });
    }
  }
  const folder = await host.callEndpoint(folderEndpoints.createFolder, {
    params,
    body: { name: 'For the photo book' },
  });
  await host.callEndpoint(folderEndpoints.addFolderItems, {
    params: { ...params, folderId: folder.id },
    body: { mediaIds },
  });
}

export async function seedAlbum(seedContext: SeedContext, eventId: string, event: SampleEvent) {
  const { clients } = seedContext;
  const context = {
    ...seedContext,
    params: { id: eventId },
    host: clients[event.host],
    members: [...event.guests, event.host].map((name) => clients[name]),
  };
  const mediaIds: string[] = [];
  for (const subEvent of event.subEvents) mediaIds.push(...(await seedSubEvent(context, subEvent)));
  const favoriteIds = mediaIds.filter((_id, index) => index % 3 === 2);
  if (favoriteIds.length > 0) await seedFavorites(context, favoriteIds);
}
