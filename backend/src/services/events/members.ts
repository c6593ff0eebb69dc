import { MAX_COHOST_COUNT } from '@everyroll/contract/limits';
import type { Member } from '@everyroll/contract/memberships';
import { canManageMember, type Role } from '@everyroll/contract/rules/roles';
import { and, eq, ne } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { memberships } from '../../db/schema/events';
import type { MemberCaller } from '../access';
import { serializeUser } from '../accounts/user-serializer';
import { ForbiddenError, NotFoundError, ValidationError } from '../errors';
import { publishResourceChange, publishToUser } from '../live-updates';
import { isMembershipOf } from './conditions';
import { withEventLock } from './event-lock';
import { deleteMembership } from './leaving';

export async function listMembers(context: Context, caller: MemberCaller): Promise<Member[]> {
  const rows = await context.database
    .select({ user: users, role: memberships.role, joinedAt: memberships.joinedAt })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.eventId, caller.event.id))
    .orderBy(memberships.joinedAt, memberships.userId);
  return rows.map(({ user, role, joinedAt }) => ({
    ...serializeUser(context, caller, user),
    role,
    joinedAt: joinedAt.toISOString(),
  }));
}

async function assertCanManage(transaction: Transaction, caller: MemberCaller, userId: string) {
  const [member] = await transaction
    .select({ role: memberships.role })
    .from(memberships)
    .where(isMembershipOf(caller.event.id, userId));
  if (!member) throw new NotFoundError('This person is no longer a member.');
  if (!canManageMember(caller.membership.role, member.role)) {
    throw new ForbiddenError('The host cannot be removed or given another role.');
  }
}

async function assertBelowCohostLimit(transaction: Transaction, eventId: string, userId: string) {
  const otherCohostCount = await transaction.$count(
    memberships,
    and(
      eq(memberships.eventId, eventId),
      eq(memberships.role, 'cohost'),
      ne(memberships.userId, userId),
    ),
  );
  if (otherCohostCount >= MAX_COHOST_COUNT) {
    throw new ValidationError(
      `An event can have ${MAX_COHOST_COUNT} co-hosts at most.`,
      'too_many_cohosts',
    );
  }
}

export function updateMemberRole(
  context: Context,
  caller: MemberCaller,
  userId: string,
  role: Exclude<Role, 'host'>,
): Promise<void> {
  const eventId = caller.event.id;
  return withEventLock(context, caller, 'cohost', async (transaction, currentCaller) => {
    await assertCanManage(transaction, currentCaller, userId);
    if (role === 'cohost') await assertBelowCohostLimit(transaction, eventId, userId);
    await transaction.update(memberships).set({ role }).where(isMembershipOf(eventId, userId));
    await publishResourceChange(transaction, eventId, 'members');
    await publishToUser(transaction, userId, {
      type: 'resource.changed',
      eventId,
      resource: 'details',
    });
  });
}

export function removeMember(
  context: Context,
  caller: MemberCaller,
  userId: string,
): Promise<void> {
  const eventId = caller.event.id;
  return withEventLock(context, caller, 'cohost', async (transaction, currentCaller) => {
    await assertCanManage(transaction, currentCaller, userId);
    if (userId === caller.userId) {
      throw new ValidationError('You cannot remove yourself. Leave the event instead.');
    }
    await deleteMembership(transaction, eventId, userId, { isRemoved: true });
  });
}
