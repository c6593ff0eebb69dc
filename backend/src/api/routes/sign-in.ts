import { accountEndpoints } from '@everyroll/contract/accounts';
import { MINUTE_MS } from '@everyroll/contract/limits';
import {
  AUTHORIZATION_RETURN_URL,
  platformSignInEndpoints,
} from '@everyroll/contract/platform-sign-in';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../../context';
import {
  logInWithCode,
  requestRecoveryCode,
  resetPassword,
} from '../../services/accounts/account-recovery';
import { signUpAsGuest } from '../../services/accounts/guest-accounts';
import { createIdentityProviders } from '../../services/accounts/identity-providers';
import { logIn, signUp } from '../../services/accounts/password-login';
import { logInWithPlatform } from '../../services/accounts/platform-login';
import { revokeOwnSession } from '../../services/accounts/sessions';
import { limitFailures } from '../../services/rate-limits';
import type { Router } from '../router';

/** All guests of an event share one address, so only failures count, and generously. */
const ADDRESS_FAILURE_LIMIT = { name: 'sign-in-failure', maxCount: 2500, windowMs: 15 * MINUTE_MS };

export function registerSignInRoutes(router: Router, context: Context) {
  const providers = createIdentityProviders(context);

  function limitByAddress<T>(request: FastifyRequest, operation: () => Promise<T>): Promise<T> {
    return limitFailures(context, ADDRESS_FAILURE_LIMIT, request.ip, operation);
  }

  router.addRoute(accountEndpoints.signUp, ({ request, body }) =>
    limitByAddress(request, () => signUp(context, body)),
  );
  router.addRoute(accountEndpoints.signUpAsGuest, ({ request, body }) =>
    signUpAsGuest(context, body, request.ip),
  );
  router.addRoute(accountEndpoints.logIn, ({ request, body }) =>
    limitByAddress(request, () => logIn(context, body)),
  );
  router.addRoute(accountEndpoints.requestCode, ({ body }) =>
    requestRecoveryCode(context, body.email, body.purpose),
  );
  router.addRoute(accountEndpoints.logInWithCode, ({ request, body }) =>
    limitByAddress(request, () => logInWithCode(context, body)),
  );
  router.addRoute(accountEndpoints.resetPassword, ({ request, body }) =>
    limitByAddress(request, () => resetPassword(context, body, body.password)),
  );
  router.addRoute(accountEndpoints.logOut, ({ caller }) =>
    revokeOwnSession(context.database, caller),
  );

  router.addRoute(platformSignInEndpoints.listProviders, () => ({
    items: providers.configuredProviders,
  }));
  router.addRoute(platformSignInEndpoints.logInWithPlatform, ({ request, body }) =>
    limitByAddress(request, async () =>
      logInWithPlatform(context, body, await providers.verifyCredential(body)),
    ),
  );
  router.addRoute(platformSignInEndpoints.startGoogleAuthorization, async ({ query, reply }) => {
    await reply.redirect(await providers.buildGoogleAuthorizationUrl(query.verifierHash));
  });
  router.addRoute(platformSignInEndpoints.finishGoogleAuthorization, async ({ query, reply }) => {
    await reply.redirect(`${AUTHORIZATION_RETURN_URL}?${new URLSearchParams(query).toString()}`);
  });
}
