import { buildPath } from '@everyroll/contract/endpoint';
import { pageEndpoints } from '@everyroll/contract/pages';
import {
  wallEndpoints,
  type Wall,
  type WallFields,
  type WallPlaylist,
} from '@everyroll/contract/wall';
import { and, desc, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { getSingleRow, type Executor } from '../../db/database';
import { events } from '../../db/schema/events';
import { media } from '../../db/schema/media';
import { walls } from '../../db/schema/sharing';
import type { MemberCaller } from '../access';
import { NotFoundError } from '../errors';
import { generatePublicSlug } from '../events/access-codes';
import { withEventLock } from '../events/event-lock';
import { publishResourceChange } from '../live-updates';
import { isShareableIn } from './shareable-items';
import { createInviteDisplay } from './invite-display';

const PLAYLIST_PHOTO_COUNT = 200;

function serializeWall(context: Context, { slug, showsInvite }: typeof walls.$inferSelect): Wall {
  const path = buildPath(pageEndpoints.getWallPage.path, { slug });
  return { url: context.settings.PUBLIC_URL + path, showsInvite };
}

async function publishWallChange(executor: Executor, eventId: string): Promise<void> {
  await publishResourceChange(executor, eventId, 'wall');
  await publishResourceChange(executor, eventId, 'details');
}

export async function findWall(context: Context, { event }: MemberCaller): Promise<Wall | null> {
  const [wall] = await context.database.select().from(walls).where(eq(walls.eventId, event.id));
  return wall ? serializeWall(context, wall) : null;
}

export function saveWall(context: Context, caller: MemberCaller, fields: WallFields) {
  return withEventLock(context, caller, 'cohost', async (transaction, { event }) => {
    const wall = await transaction
      .insert(walls)
      .values({ ...fields, eventId: event.id, slug: generatePublicSlug() })
      .onConflictDoUpdate({ target: walls.eventId, set: fields })
      .returning()
      .then(getSingleRow);
    await publishWallChange(transaction, event.id);
    return serializeWall(context, wall);
  });
}

export function deleteWall(context: Context, caller: MemberCaller): Promise<void> {
  return withEventLock(context, caller, 'cohost', async (transaction, { event }) => {
    await transaction.delete(walls).where(eq(walls.eventId, event.id));
    await publishWallChange(transaction, event.id);
  });
}

export async function getWallBySlug({ database }: Context, slug: string) {
  const [wall] = await database
    .select({ event: events, showsInvite: walls.showsInvite })
    .from(walls)
    .innerJoin(events, eq(events.id, walls.eventId))
    .where(eq(walls.slug, slug));
  if (!wall) throw new NotFoundError('This wall has ended. Ask the host for a new link.');
  return wall;
}

/** The whole state, not a change, so a wall that missed any number of requests recovers with one. */
export async function getWallPlaylist(context: Context, slug: string): Promise<WallPlaylist> {
  const { event, showsInvite } = await getWallBySlug(context, slug);
  const photos = await context.database
    .select({ mediaId: media.id })
    .from(media)
    .where(and(isShareableIn(event.id), eq(media.kind, 'photo')))
    .orderBy(desc(media.createdAt))
    .limit(PLAYLIST_PHOTO_COUNT);
  return {
    title: event.title,
    photoUrls: photos.map((photo) =>
      buildPath(wallEndpoints.getWallPhoto.path, { slug, ...photo }),
    ),
    invite: showsInvite ? await createInviteDisplay(context, event) : null,
  };
}
