// TODO(events): store the code of each opened invite link in pendingInviteStore, and persist it.
export function useInviteLinkListener() {}

// TODO(events): open the Join screen for the pending invite.
export function usePendingInviteRouting() {}
