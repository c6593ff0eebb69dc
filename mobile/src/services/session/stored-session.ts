import type { Account, Session } from '@everyroll/contract/accounts';
import { attempt } from 'es-toolkit';

import type { Device } from '@/device/device';

const TOKEN_SECRET_NAME = 'session-token';
const USER_STORAGE_KEY = 'session-user';

type SessionStores = Pick<Device, 'storage' | 'secrets'>;

/** Resolves to null if the session is missing or damaged, so that the user can sign in again. */
export async function readStoredSession({
  storage,
  secrets,
}: SessionStores): Promise<Session | null> {
  const serializedUser = await storage.getItem(USER_STORAGE_KEY);
  if (serializedUser === null) return null;
  const token = await secrets.readSecret(TOKEN_SECRET_NAME);
  // Not validated in full, because a field that an update adds must not sign anyone out.
  const [, user] = attempt(() => JSON.parse(serializedUser) as Account | null);
  return token !== null && user?.id ? { token, user } : null;
}

export async function writeStoredSession({ storage, secrets }: SessionStores, session: Session) {
  // The user is written last, so that a crash can never pair one account with another's token.
  await storage.removeItem(USER_STORAGE_KEY);
  await secrets.writeSecret(TOKEN_SECRET_NAME, session.token);
  await storage.setItem(USER_STORAGE_KEY, JSON.stringify(session.user));
}

export async function deleteStoredSession({ storage, secrets }: SessionStores) {
  await storage.removeItem(USER_STORAGE_KEY);
  await secrets.deleteSecret(TOKEN_SECRET_NAME);
}
