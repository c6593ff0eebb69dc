import type { ParsedRequest } from '@everyroll/contract/endpoint';
import type { Member, Membership, membershipEndpoints } from '@everyroll/contract/memberships';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { events, memberships, type MembershipRow } from '../../db/schema/events';
import { authorizeMember, type Caller, type MemberCaller } from '../access';
import { serializeUser } from '../accounts/user-serializer';
import { NotFoundError } from '../errors';
import { publishResourceChange, publishToUser } from '../live-updates';

type JoinOptions = ParsedRequest<typeof membershipEndpoints.joinEvent>['body'];

export function serializeMembership(membership: MembershipRow): Membership {
  return {
    ...membership,
    joinedAt: membership.joinedAt.toISOString(),
    lastScanAt: membership.lastScanAt?.toISOString() ?? null,
    consentStartAt: membership.consentStartAt.toISOString(),
    consentEndAt: membership.consentEndAt.toISOString(),
  };
}

export async function joinEvent(
  context: Context,
  caller: Caller,
  inviteCode: string,
  options: JoinOptions,
): Promise<Membership> {
  return runTransaction(context.database, async (transaction) => {
    const [event] = await transaction
      .select()
      .from(events)
      .where(eq(events.inviteCode, inviteCode));
    if (!event) throw new NotFoundError('This invite is not valid. Ask the host for a new one.');
    const consentedRange = options.consentedRange ?? event;
    await transaction
      .insert(memberships)
      .values({
        eventId: event.id,
        userId: caller.userId,
        role: 'guest',
        autoSend: options.autoSend,
        wifiOnly: options.wifiOnly,
        consentStartAt: new Date(consentedRange.startAt),
        consentEndAt: new Date(consentedRange.endAt),
        joinedAt: context.clock.getDate(),
      })
      .onConflictDoNothing();
    await publishToUser(transaction, caller.userId, {
      type: 'membership.started',
      eventId: event.id,
    });
    await publishResourceChange(transaction, event.id, 'members');
    const { membership } = await authorizeMember(transaction, caller, event.id);
    return serializeMembership(membership);
  });
}

export async function updateMembership(
  context: Context,
  caller: MemberCaller,
  changes: Partial<MembershipRow>,
): Promise<Membership> {
  const [membership] = await context.database
    .update(memberships)
    .set({ ...changes, userId: caller.userId })
    .where(and(eq(memberships.eventId, caller.event.id), eq(memberships.userId, caller.userId)))
    .returning();
  if (!membership) throw new NotFoundError();
  return serializeMembership(membership);
}

export async function listMembers(context: Context, caller: MemberCaller): Promise<Member[]> {
  const rows = await context.database
    .select({ user: users, role: memberships.role, joinedAt: memberships.joinedAt })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.eventId, caller.event.id))
    .orderBy(memberships.joinedAt);
  return rows.map(({ user, role, joinedAt }) => ({
    ...serializeUser(context, caller, user),
    role,
    joinedAt: joinedAt.toISOString(),
  }));
}
