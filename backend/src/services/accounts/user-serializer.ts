import type { Account, User } from '@everyroll/contract/accounts';

import type { Context } from '../../context';
import type { UserRow } from '../../db/schema/accounts';
import type { Caller } from '../access';
import { signPath } from '../signed-links';

export function serializeUser(context: Context, caller: Caller, user: UserRow): User {
  return {
    id: user.id,
    displayName: user.displayName,
    avatarUrl:
      user.avatarImageId &&
      signPath(context, caller, `/users/${user.id}/avatars/${user.avatarImageId}`),
    createdAt: user.createdAt.toISOString(),
  };
}

export function serializeAccount(context: Context, caller: Caller, user: UserRow): Account {
  return {
    ...serializeUser(context, caller, user),
    email: user.email,
    isEmailConfirmed: user.emailConfirmedAt !== null,
    facesEnabled: user.facesEnabled,
    pushToken: user.pushToken,
  };
}
