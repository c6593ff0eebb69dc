import { accountEndpoints } from '@everyroll/contract/accounts';

import type { Context } from '../../context';
import { deleteAccount } from '../../services/accounts/account-deletion';
import {
  confirmEmail,
  requestEmailConfirmation,
  updateAccount,
} from '../../services/accounts/profile';
import { getStatistics } from '../../services/accounts/statistics';
import { serializeAccount } from '../../services/accounts/user-serializer';
import { getUser } from '../../services/accounts/users';
import type { Router } from '../router';

export function registerAccountRoutes(router: Router, context: Context) {
  router.addRoute(accountEndpoints.getAccount, async ({ caller }) =>
    serializeAccount(context, caller, await getUser(context.database, caller.userId)),
  );
  router.addRoute(accountEndpoints.updateAccount, ({ caller, body }) =>
    updateAccount(context, caller, body),
  );
  router.addRoute(accountEndpoints.deleteAccount, ({ caller }) =>
    deleteAccount(context, caller.userId),
  );
  router.addRoute(accountEndpoints.getStatistics, ({ caller }) => getStatistics(context, caller));
  router.addRoute(accountEndpoints.requestEmailConfirmation, ({ caller, body }) =>
    requestEmailConfirmation(context, caller, body.email),
  );
  router.addRoute(accountEndpoints.confirmEmail, ({ caller, body }) =>
    confirmEmail(context, caller, body),
  );
}
