import type { AccountScope, AccountService } from '@/services/session/account-scope';

// TODO(autosend): implement this service.
export function startAutoSendService(_scope: AccountScope): Promise<AccountService> {
  return Promise.resolve({ stop: () => Promise.resolve() });
}
