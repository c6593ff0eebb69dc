import { accountEndpoints } from '@everyroll/contract/accounts';

import type { Context } from '../../context';
import { logIn, signUp } from '../../services/accounts/password-login';
import { revokeOwnSession } from '../../services/accounts/sessions';
import { serializeAccount } from '../../services/accounts/user-serializer';
import { getUser } from '../../services/accounts/users';
import type { Router } from '../router';

export function registerAccountRoutes(router: Router, context: Context) {
  router.addRoute(accountEndpoints.signUp, ({ body }) => signUp(context, body));
  router.addRoute(accountEndpoints.logIn, ({ body }) => logIn(context, body));
  router.addRoute(accountEndpoints.logOut, ({ caller }) =>
    revokeOwnSession(context.database, caller),
  );
  router.addRoute(accountEndpoints.getAccount, async ({ caller }) =>
    serializeAccount(context, caller, await getUser(context.database, caller.userId)),
  );
}
