import { parseInviteLink } from '@everyroll/contract/rules/invite-code';

import type { Device } from '@/device/device';
import type { Unsubscribe } from '@/device/system';
import { pendingInviteStore } from '@/stores/pending-invite-store';

const STORAGE_KEY = 'pending-invite';

function logFailure(error: unknown) {
  console.warn('Failed to read or write the pending invite', error);
}

/**
 * Puts the code of each opened invite link in `pendingInviteStore`. The code is persisted, because
 * the system may end the app while its user fetches a sign-in code from their mail.
 */
export function trackInviteLinks({
  links,
  storage,
}: Pick<Device, 'links' | 'storage'>): Unsubscribe {
  function handleUrl(url: string | null) {
    const inviteCode = parseInviteLink(url ?? '');
    if (inviteCode) pendingInviteStore.setState({ inviteCode });
  }

  async function restoreInvite() {
    const [initialUrl, storedCode] = await Promise.all([
      links.getInitialUrl(),
      storage.getItem(STORAGE_KEY),
    ]);
    const inviteCode = parseInviteLink(initialUrl ?? '') ?? storedCode;
    if (inviteCode) pendingInviteStore.setState({ inviteCode });
  }

  const unsubscribeFromStore = pendingInviteStore.subscribe(({ inviteCode }) => {
    const write = inviteCode
      ? storage.setItem(STORAGE_KEY, inviteCode)
      : storage.removeItem(STORAGE_KEY);
    write.catch(logFailure);
  });
  const unsubscribeFromLinks = links.subscribe(handleUrl);
  restoreInvite().catch(logFailure);

  return () => {
    unsubscribeFromStore();
    unsubscribeFromLinks();
  };
}
