import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useDevice } from '@/hooks/use-runtime';
import { trackInviteLinks } from '@/services/events/pending-invite';
import { pendingInviteStore } from '@/stores/pending-invite-store';

import { useRootNavigation } from './root-stack';

export function useInviteLinkListener() {
  const device = useDevice();
  useEffect(() => trackInviteLinks(device), [device]);
}

/** Opens the Join screen for the pending invite. Call this only while signed in. */
export function usePendingInviteRouting() {
  const navigation = useRootNavigation();
  const { inviteCode } = useStore(pendingInviteStore);
  useEffect(() => {
    if (!inviteCode) return;
    navigation.navigate('Join', { code: inviteCode });
    pendingInviteStore.setState({ inviteCode: null });
  }, [inviteCode, navigation]);
}
