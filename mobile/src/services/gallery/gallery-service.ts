import type { AccountScope, AccountService } from '@/services/session/account-scope';

// TODO(gallery): implement this service.
export function startGalleryService(_scope: AccountScope): Promise<AccountService> {
  return Promise.resolve({ stop: () => Promise.resolve() });
}
