import { and, eq, not, sql, type SQL } from 'drizzle-orm';

import type { Context } from '../../context';
import { memberships } from '../../db/schema/events';
import { media } from '../../db/schema/media';
import { NotFoundError } from '../errors';
import { getRenditionObject, type Rendition } from '../media/media-objects';
import { isVisible } from '../media/media-state';

/**
 * Matches the items that people outside the event may see. A former member can no longer keep
 * their items out, so theirs never match.
 */
export function isShareableIn(eventId: string): SQL {
  const consentingUserIds = sql`select ${memberships.userId} from ${memberships}
    where ${and(eq(memberships.eventId, eventId), not(memberships.excludedFromPublic))}`;
  return sql`(${eq(media.eventId, eventId)} and ${isVisible}
    and ${media.uploaderId} = any(array(${consentingUserIds})))`;
}

export async function getShareableRendition(
  { database }: Context,
  eventId: string,
  mediaId: string,
  rendition: Rendition,
) {
  const matchCount = await database.$count(
    media,
    and(eq(media.id, mediaId), isShareableIn(eventId)),
  );
  if (matchCount === 0) throw new NotFoundError();
  return getRenditionObject(mediaId, rendition);
}
