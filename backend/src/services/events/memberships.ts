import type { ParsedRequest } from '@everyroll/contract/endpoint';
import type { Membership, membershipEndpoints } from '@everyroll/contract/memberships';
import type { TimeRange } from '@everyroll/contract/rules/time-range';
import { isEqual, omit } from 'es-toolkit';

import type { Context } from '../../context';
import { runTransaction } from '../../db/database';
import { memberships, type MembershipRow } from '../../db/schema/events';
import type { MemberCaller } from '../access';
import { NotFoundError } from '../errors';
import { publishToUser } from '../live-updates';
import { isMembershipOf } from './conditions';
import { toConsentColumns } from './time-ranges';

type PreferenceChanges = ParsedRequest<typeof membershipEndpoints.updateMembership>['body'];

export function serializeMembership(membership: MembershipRow): Membership {
  return {
    ...membership,
    joinedAt: membership.joinedAt.toISOString(),
    lastScanAt: membership.lastScanAt?.toISOString() ?? null,
    consentStartAt: membership.consentStartAt.toISOString(),
    consentEndAt: membership.consentEndAt.toISOString(),
  };
}

function updateMembership(
  context: Context,
  caller: MemberCaller,
  changes: Partial<MembershipRow>,
): Promise<Membership> {
  const { eventId, userId } = caller.membership;
  return runTransaction(context.database, async (transaction) => {
    const [membership] = await transaction
      .update(memberships)
      // `userId` keeps the statement valid when `changes` is empty.
      .set({ ...changes, userId })
      .where(isMembershipOf(eventId, userId))
      .returning();
    if (!membership) throw new NotFoundError();
    // A phone scans when its event changes, so announcing `lastScanAt` would cause a loop.
    if (!isEqual(omit(membership, ['lastScanAt']), omit(caller.membership, ['lastScanAt']))) {
      await publishToUser(transaction, userId, {
        type: 'resource.changed',
        eventId,
        resource: 'details',
      });
    }
    return serializeMembership(membership);
  });
}

export function updatePreferences(
  context: Context,
  caller: MemberCaller,
  { lastScanAt, ...changes }: PreferenceChanges,
): Promise<Membership> {
  return updateMembership(context, caller, {
    ...changes,
    lastScanAt: typeof lastScanAt === 'string' ? new Date(lastScanAt) : lastScanAt,
  });
}

export function updateConsent(
  context: Context,
  caller: MemberCaller,
  range: TimeRange,
): Promise<Membership> {
  return updateMembership(context, caller, toConsentColumns(range));
}
