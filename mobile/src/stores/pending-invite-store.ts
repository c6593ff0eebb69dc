import { createStore } from 'zustand/vanilla';

/** The code of an invite link that was opened and has not yet reached the Join screen. */
export const pendingInviteStore = createStore<{ inviteCode: string | null }>(() => ({
  inviteCode: null,
}));
