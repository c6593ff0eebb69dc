import type { Event } from '@everyroll/contract/events';
import { galleryEndpoints } from '@everyroll/contract/gallery';
import { groupBy, isEqual } from 'es-toolkit';

import { fetchEvent } from '../events/requests';
import type { TestUser } from '../fixtures';
import { queryDatabase, runStorageCheck } from '../operations/server-state';
import type { ServerEnvironment } from '../server-environment';
import type { SimulatedGuest } from './simulated-guest';

interface StoredItem {
  id: string;
  uploaderId: string;
  contentHash: string;
  state: string;
}

interface FinalState {
  environment: ServerEnvironment;
  host: TestUser;
  event: Event;
  guests: SimulatedGuest[];
}

function compareValues(subject: string, actual: unknown, expected: unknown): string[] {
  if (isEqual(actual, expected)) return [];
  return [`${subject}: expected ${JSON.stringify(expected)}, found ${JSON.stringify(actual)}`];
}

function findUnconsentedTransfers({ phone, ineligibleAssetIds }: SimulatedGuest): string[] {
  const sentIds = phone.transfers.flatMap(({ fields }) => fields?.deviceAssetId ?? []);
  return sentIds
    .filter((id) => ineligibleAssetIds.some((assetId) => id.endsWith(`:${assetId}`)))
    .map((id) => `Ineligible asset ${id} left its phone`);
}

function compareItems(guests: SimulatedGuest[], items: StoredItem[]): string[] {
  const itemsByHash = groupBy(items, (item) => item.contentHash);
  const photoViolations = guests.flatMap(({ user, photos, findEntry }) =>
    photos.flatMap(({ assetId, contentHash, deletion }) => {
      const copies = itemsByHash[contentHash] ?? [];
      const entry = findEntry(assetId);
      const actual = {
        copies: copies.map(({ uploaderId, state }) => ({ uploaderId, state })),
        groupOnPhone: entry?.group,
        // A phone whose acknowledgement was lost may have learned only that the item exists.
        acknowledgedId: entry?.item.mediaId ?? copies[0]?.id,
      };
      return compareValues(`Asset ${assetId} of user ${user.id}`, actual, {
        copies: [{ uploaderId: user.id, state: deletion === 'none' ? 'visible' : 'deleted' }],
        groupOnPhone: 'sent',
        acknowledgedId: copies[0]?.id,
      });
    }),
  );
  const photoCount = guests.flatMap((guest) => guest.photos).length;
  return [...photoViolations, ...compareValues('Stored items', items.length, photoCount)];
}

async function listGalleryIds({ host, event }: FinalState): Promise<string[]> {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await host.callEndpoint(galleryEndpoints.listMedia, {
      params: { id: event.id },
      query: { cursor, limit: 200 },
    });
    ids.push(...page.items.map((item) => item.id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return ids;
}

async function compareAlbum(state: FinalState, items: StoredItem[]): Promise<string[]> {
  const visibleIds = items.filter((item) => item.state === 'visible').map((item) => item.id);
  const { mediaCount, memberCount } = await fetchEvent(state.host, state.event);
  const wrongUsageRows = await queryDatabase(
    state.environment,
    `select * from storage_usage full join
       (select uploader_id as user_id, sum(bytes) as item_bytes from media group by 1) as totals
       using (user_id)
     where bytes is distinct from item_bytes`,
  );
  return [
    ...compareValues('Gallery', (await listGalleryIds(state)).sort(), visibleIds.sort()),
    ...compareValues('mediaCount', mediaCount, visibleIds.length),
    ...compareValues('memberCount', memberCount, state.guests.length + 1),
    ...compareValues('Wrong storage usage', wrongUsageRows, []),
  ];
}

/** Compares what the guests did with the server's state, and describes each difference. */
export async function findViolations(state: FinalState): Promise<string[]> {
  const items = await queryDatabase<StoredItem>(
    state.environment,
    'select id, uploader_id as "uploaderId", content_hash as "contentHash", state from media',
  );
  const { exitCode, problems, summary } = await runStorageCheck(state.environment);
  return [
    ...state.guests.flatMap(findUnconsentedTransfers),
    ...compareItems(state.guests, items),
    ...(await compareAlbum(state, items)),
    ...(exitCode === 0 ? [] : [...problems, summary]),
  ];
}
