import type { AccessLevel } from '@everyroll/contract/endpoint';
import { idSchema } from '@everyroll/contract/fields';
import { hasRole, type Role } from '@everyroll/contract/rules/roles';
import { and, eq, ne, sql } from 'drizzle-orm';

import { definePreparedQuery, type Executor } from '../db/database';
import { userBlocks } from '../db/schema/blocks';
import { events, memberships, type EventRow, type MembershipRow } from '../db/schema/events';
import { media, type MediaRow } from '../db/schema/media';
import { ForbiddenError, NotFoundError } from './errors';

export interface Caller {
  userId: string;
  sessionId: string;
}

export interface MemberCaller extends Caller {
  event: EventRow;
  membership: MembershipRow;
}

export interface MediaCaller extends Caller {
  item: MediaRow;
  /** Null when a former member accesses their own item. */
  role: Role | null;
}

export interface CallerByAccessLevel {
  anyone: null;
  user: Caller;
  member: MemberCaller;
  cohost: MemberCaller;
  host: MemberCaller;
  media: MediaCaller;
}

export const EVENT_NOT_FOUND_MESSAGE = 'This event is no longer available.';
const MEDIA_NOT_FOUND_MESSAGE = 'This photo or video is no longer available.';

const getMembershipQuery = definePreparedQuery((executor) =>
  executor
    .select({ event: events, membership: memberships })
    .from(memberships)
    .innerJoin(events, eq(events.id, memberships.eventId))
    .where(
      and(
        eq(memberships.eventId, sql.placeholder('eventId')),
        eq(memberships.userId, sql.placeholder('userId')),
      ),
    )
    .prepare('select_membership'),
);

const getMediaAccessQuery = definePreparedQuery((executor) =>
  executor
    .select({ item: media, role: memberships.role, blockedId: userBlocks.blockedId })
    .from(media)
    .leftJoin(
      memberships,
      and(
        eq(memberships.eventId, media.eventId),
        eq(memberships.userId, sql.placeholder('userId')),
      ),
    )
    .leftJoin(
      userBlocks,
      and(
        eq(userBlocks.blockerId, sql.placeholder('userId')),
        eq(userBlocks.blockedId, media.uploaderId),
      ),
    )
    .where(and(eq(media.id, sql.placeholder('mediaId')), ne(media.state, 'deleted')))
    .prepare('select_media_access'),
);

export async function authorizeMember(
  executor: Executor,
  caller: Caller,
  eventId: string,
  minimumRole: Role = 'guest',
): Promise<MemberCaller> {
  const [row] = await getMembershipQuery(executor).execute({ eventId, userId: caller.userId });
  if (!row) throw new NotFoundError(EVENT_NOT_FOUND_MESSAGE);
  if (!hasRole(row.membership.role, minimumRole)) {
    throw new ForbiddenError(
      minimumRole === 'host' ? 'Only the host can do this.' : 'Only hosts can do this.',
    );
  }
  return { ...caller, ...row };
}

function canReadOthersItem(item: MediaRow, role: Role | null, isUploaderBlocked: boolean): boolean {
  if (role === null) return false;
  // Hosts handle reports about every member, including those whom they have blocked.
  if (hasRole(role, 'cohost')) return item.state === 'visible' || item.review === 'requested';
  return item.state === 'visible' && !isUploaderBlocked;
}

async function authorizeMedia(
  executor: Executor,
  caller: Caller,
  mediaId: string,
): Promise<MediaCaller> {
  const [row] = await getMediaAccessQuery(executor).execute({ mediaId, userId: caller.userId });
  if (!row) throw new NotFoundError(MEDIA_NOT_FOUND_MESSAGE);
  const { item, role, blockedId } = row;
  if (item.uploaderId !== caller.userId && !canReadOthersItem(item, role, blockedId !== null)) {
    throw new NotFoundError(MEDIA_NOT_FOUND_MESSAGE);
  }
  return { ...caller, item, role };
}

/** The access gate. A resource that the caller may not see is reported as missing. */
export async function authorizeCaller(
  executor: Executor,
  caller: Caller,
  accessLevel: Exclude<AccessLevel, 'anyone'>,
  resourceId: string | undefined,
): Promise<Caller> {
  if (accessLevel === 'user') return caller;
  const { data: id } = idSchema.safeParse(resourceId);
  if (!id) throw new NotFoundError();
  if (accessLevel === 'media') return authorizeMedia(executor, caller, id);
  return authorizeMember(executor, caller, id, accessLevel === 'member' ? 'guest' : accessLevel);
}
