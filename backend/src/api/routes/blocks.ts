import { blockEndpoints } from '@everyroll/contract/blocks';

import type { Context } from '../../context';
import { serializeUser } from '../../services/accounts/user-serializer';
import { blockUser, listBlockedUsers, unblockUser } from '../../services/blocks/blocks';
import type { Router } from '../router';

export function registerBlockRoutes(router: Router, context: Context) {
  router.addRoute(blockEndpoints.listBlockedUsers, async ({ caller }) => {
    const blockedUsers = await listBlockedUsers(context.database, caller.userId);
    return { items: blockedUsers.map((user) => serializeUser(context, caller, user)) };
  });
  router.addRoute(blockEndpoints.blockUser, ({ caller, params }) =>
    blockUser(context, caller.userId, params.id),
  );
  router.addRoute(blockEndpoints.unblockUser, ({ caller, params }) =>
    unblockUser(context, caller.userId, params.id),
  );
}
