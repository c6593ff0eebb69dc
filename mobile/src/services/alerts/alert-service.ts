import type { AccountScope, AccountService } from '@/services/session/account-scope';

// TODO(social): implement this service.
export function startAlertService(_scope: AccountScope): Promise<AccountService> {
  return Promise.resolve({ stop: () => Promise.resolve() });
}
