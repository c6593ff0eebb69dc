import { inviteEndpoints } from '@everyroll/contract/invites';
import { membershipEndpoints } from '@everyroll/contract/memberships';

import type { Context } from '../../context';
import { getInvitePreview, renewInvite } from '../../services/events/invites';
import { joinEvent } from '../../services/events/joining';
import { leaveEvent } from '../../services/events/leaving';
import { listMembers, removeMember, updateMemberRole } from '../../services/events/members';
import { updateConsent, updatePreferences } from '../../services/events/memberships';
import type { Router } from '../router';

export function registerMembershipRoutes(router: Router, context: Context) {
  router.addRoute(inviteEndpoints.getInvitePreview, ({ params, request, reply }) => {
    reply.header('cache-control', 'no-store');
    return getInvitePreview(context, params.code, request.ip);
  });
  router.addRoute(inviteEndpoints.renewInvite, ({ caller }) => renewInvite(context, caller));

  router.addRoute(membershipEndpoints.joinEvent, ({ caller, params, body, request }) =>
    joinEvent(context, caller, { ...body, inviteText: params.code, clientAddress: request.ip }),
  );
  router.addRoute(membershipEndpoints.updateMembership, ({ caller, body }) =>
    updatePreferences(context, caller, body),
  );
  router.addRoute(membershipEndpoints.updateConsent, ({ caller, body }) =>
    updateConsent(context, caller, body),
  );
  router.addRoute(membershipEndpoints.leaveEvent, ({ caller }) => leaveEvent(context, caller));

  router.addRoute(membershipEndpoints.listMembers, async ({ caller }) => ({
    items: await listMembers(context, caller),
  }));
  router.addRoute(membershipEndpoints.updateMemberRole, ({ caller, params, body }) =>
    updateMemberRole(context, caller, params.userId, body.role),
  );
  router.addRoute(membershipEndpoints.removeMember, ({ caller, params }) =>
    removeMember(context, caller, params.userId),
  );
}
