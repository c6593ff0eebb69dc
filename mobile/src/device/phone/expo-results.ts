import type { PermissionResponse } from 'expo';

import type { Permission } from '@/device/system';

export function toPermission({ status, canAskAgain }: PermissionResponse): Permission {
  return { status, canAskAgain };
}

/** Expo derives `code` from the name of the native exception's class. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
