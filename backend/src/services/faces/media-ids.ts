import { desc, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { albums, media } from '../../db/schema/media';
import type { MemberCaller } from '../access';
import { NotFoundError } from '../errors';
import { isInMemberAlbum } from '../gallery/media-sources';

export async function listMediaIds(
  { database }: Context,
  caller: MemberCaller,
  knownRevision?: number,
) {
  // Read before the ids, so that the revision never covers an item that the list lacks.
  const [album] = await database.select().from(albums).where(eq(albums.eventId, caller.event.id));
  if (!album) throw new NotFoundError();
  const { revision } = album;
  if (revision === knownRevision) return { revision, mediaIds: null };

  const rows = await database
    .select({ id: media.id })
    .from(media)
    .where(isInMemberAlbum(caller))
    .orderBy(desc(media.capturedAt), desc(media.id));
  return { revision, mediaIds: rows.map(({ id }) => id) };
}
