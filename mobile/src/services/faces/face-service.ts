import type { AccountScope, AccountService } from '@/services/session/account-scope';

// TODO(faces): implement this service.
export function startFaceService(_scope: AccountScope): Promise<AccountService> {
  return Promise.resolve({ stop: () => Promise.resolve() });
}
