import { buildPath } from '@everyroll/contract/endpoint';
import type { BlockRange } from '@everyroll/contract/pages';
import { publicAlbumEndpoints, type PublicItem } from '@everyroll/contract/public-album';
import { encodeCursor } from '@everyroll/contract/rules/gallery-order';
import { and, eq, isNull, or, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Executor } from '../../db/database';
import type { SubEventRow } from '../../db/schema/events';
import { media } from '../../db/schema/media';
import { selectFeaturedItems } from '../events/featured-items';
import { listSubEventRows } from '../events/sub-event-queries';
import { isPastCursor } from '../gallery/media-pages';
import { hasPublicRecap } from '../recaps/public-recap';
import { isShareableIn } from './shareable-items';
import { listPublicItems, type PublicEvent } from './public-album';

/** Divisible by every column count of the grid, so that a full block has only full rows. */
const BLOCK_ITEM_COUNT = 120;
/** A block also takes the items that arrived in its range after the page was rendered. */
const MAX_BLOCK_ITEM_COUNT = 1000;

/** Blocks are bounded by cursors, so uploads and deletions never shift items between them. */
export interface AlbumBlock {
  range: BlockRange;
  itemCount: number;
}

export interface AlbumSection {
  /** Null for the items outside every sub-event. */
  subEvent: SubEventRow | null;
  itemCount: number;
  blocks: AlbumBlock[];
}

export interface AlbumOutline {
  coverUrl: string | null;
  recapUrl: string | null;
  sections: AlbumSection[];
  firstBlockItems: PublicItem[];
}

/** Lists the last item of each block, with its one-based position in its section. */
function listBlockEnds(executor: Executor, eventId: string) {
  const { id, subEventId, capturedAt } = media;
  const sectionOrder = sql`(partition by ${subEventId} order by ${capturedAt}, ${id})`;
  const items = executor
    .select({
      id,
      subEventId,
      capturedAt,
      position: sql<number>`(row_number() over ${sectionOrder})::int`.as('position'),
      isLast: sql<boolean>`lead(${id}) over ${sectionOrder} is null`.as('is_last'),
    })
    .from(media)
    .where(isShareableIn(eventId))
    .as('items');
  return executor
    .select()
    .from(items)
    .where(or(sql`${items.isLast}`, sql`${items.position} % ${BLOCK_ITEM_COUNT} = 0`))
    .orderBy(items.capturedAt, items.id);
}

type BlockEnd = Awaited<ReturnType<typeof listBlockEnds>>[number];

function createSection(subEvent: SubEventRow | null, albumBlockEnds: BlockEnd[]): AlbumSection {
  const ends = albumBlockEnds.filter((end) => end.subEventId === (subEvent?.id ?? null));
  const cursors = ends.slice(0, -1).map((end) => encodeCursor({ ...end, heartCount: 0 }));
  return {
    subEvent,
    itemCount: ends.at(-1)?.position ?? 0,
    blocks: ends.map((end, index) => ({
      range: { subEvent: subEvent?.id, after: cursors[index - 1], until: cursors[index] },
      itemCount: end.position - index * BLOCK_ITEM_COUNT,
    })),
  };
}

async function listSections(executor: Executor, eventId: string): Promise<AlbumSection[]> {
  const [blockEnds, subEventRows] = await Promise.all([
    listBlockEnds(executor, eventId),
    listSubEventRows(executor, eventId),
  ]);
  return [...subEventRows, null]
    .map((subEvent) => createSection(subEvent, blockEnds))
    .filter((section) => section.itemCount > 0);
}

export async function listBlockItems(context: Context, event: PublicEvent, range: BlockRange) {
  const isPastEnd = isPastCursor({ cursor: range.until, direction: 'backward' });
  const condition = and(
    range.subEvent ? eq(media.subEventId, range.subEvent) : isNull(media.subEventId),
    isPastEnd && sql`not (${isPastEnd})`,
  );
  const page = { cursor: range.after, limit: MAX_BLOCK_ITEM_COUNT };
  return (await listPublicItems(context, event, page, condition)).items;
}

async function findCoverUrl(executor: Executor, event: PublicEvent): Promise<string | null> {
  const { publicSlug: slug, coverImageId: imageId } = event;
  if (imageId) return buildPath(publicAlbumEndpoints.getPublicCover.path, { slug, imageId });
  const isCandidate = and(isShareableIn(event.id), eq(media.kind, 'photo'));
  const [photo] = await executor
    .select()
    .from(selectFeaturedItems(executor, { userId: event.hostId }, isCandidate, 1));
  if (!photo) return null;
  return buildPath(publicAlbumEndpoints.getPublicPreview.path, { slug, mediaId: photo.id });
}

export async function getAlbumOutline(context: Context, event: PublicEvent): Promise<AlbumOutline> {
  const [sections, coverUrl, hasRecap] = await Promise.all([
    listSections(context.database, event.id),
    findCoverUrl(context.database, event),
    hasPublicRecap(context.database, event.id),
  ]);
  const firstBlock = sections[0]?.blocks[0];
  const params = { slug: event.publicSlug };
  return {
    sections,
    coverUrl,
    recapUrl: hasRecap ? buildPath(publicAlbumEndpoints.getPublicRecap.path, params) : null,
    firstBlockItems: firstBlock ? await listBlockItems(context, event, firstBlock.range) : [],
  };
}
