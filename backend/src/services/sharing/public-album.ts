import { buildPath } from '@everyroll/contract/endpoint';
import { publicAlbumEndpoints, type PublicItem } from '@everyroll/contract/public-album';
import { and, eq, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Context } from '../../context';
import { events, type EventRow } from '../../db/schema/events';
import type { MediaRow } from '../../db/schema/media';
import { NotFoundError } from '../errors';
import { listMediaPage } from '../gallery/media-pages';
import { isShareableIn } from './shareable-items';

export type PublicEvent = EventRow & { publicSlug: string };

export async function getPublicEvent({ database }: Context, slug: string): Promise<PublicEvent> {
  const [event] = await database.select().from(events).where(eq(events.publicSlug, slug));
  if (!event) throw new NotFoundError('This album is not shared. Ask its host for a new link.');
  return { ...event, publicSlug: slug };
}

function serializePublicItem(slug: string, item: MediaRow): PublicItem {
  const buildUrl = ({ path }: { path: string }) => buildPath(path, { slug, mediaId: item.id });
  return {
    ...pick(item, ['id', 'kind', 'subEventId', 'width', 'height', 'durationSec', 'thumbhash']),
    capturedAt: item.capturedAt.toISOString(),
    thumbUrl: buildUrl(publicAlbumEndpoints.getPublicThumbnail),
    previewUrl: buildUrl(publicAlbumEndpoints.getPublicPreview),
    videoUrl: item.kind === 'video' ? buildUrl(publicAlbumEndpoints.getPublicVideo) : null,
  };
}

export async function listPublicItems(
  { database }: Context,
  event: PublicEvent,
  page: { cursor?: string; limit: number },
  condition?: SQL,
) {
  const { items, nextCursor } = await listMediaPage(
    database,
    { condition: and(isShareableIn(event.id), condition) },
    { ...page, direction: 'backward' },
  );
  return { items: items.map((item) => serializePublicItem(event.publicSlug, item)), nextCursor };
}
