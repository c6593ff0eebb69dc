import { membershipEndpoints } from '@everyroll/contract/memberships';

import type { Context } from '../../context';
import { joinEvent, listMembers, updateMembership } from '../../services/events/memberships';
import type { Router } from '../router';

export function registerMembershipRoutes(router: Router, context: Context) {
  router.addRoute(membershipEndpoints.joinEvent, ({ caller, params, body }) =>
    joinEvent(context, caller, params.code, body),
  );
  router.addRoute(membershipEndpoints.updateMembership, ({ caller, body }) =>
    updateMembership(context, caller, {
      ...body,
      lastScanAt: body.lastScanAt ? new Date(body.lastScanAt) : undefined,
    }),
  );
  router.addRoute(membershipEndpoints.updateConsent, ({ caller, body }) =>
    updateMembership(context, caller, {
      consentStartAt: new Date(body.startAt),
      consentEndAt: new Date(body.endAt),
    }),
  );
  router.addRoute(membershipEndpoints.listMembers, async ({ caller }) => ({
    items: await listMembers(context, caller),
  }));
}
