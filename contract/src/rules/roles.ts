/** In ascending order of rights. */
export const ROLES = ['guest', 'cohost', 'host'] as const;
export type Role = (typeof ROLES)[number];

export function hasRole(role: Role, minimumRole: Role): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(minimumRole);
}

/** `role` is null for a former member, who can still delete their own items. */
export function canDeleteMedia(
  caller: { userId: string; role: Role | null },
  item: { uploaderId: string },
): boolean {
  if (item.uploaderId === caller.userId) return true;
  return caller.role !== null && hasRole(caller.role, 'cohost');
}

/** Whether a member may remove another or change their role. Nobody can do that to the host. */
export function canManageMember(callerRole: Role, memberRole: Role): boolean {
  return hasRole(callerRole, 'cohost') && memberRole !== 'host';
}
