import {
  getPermissionsAsync,
  requestPermissionsAsync,
  type GranularPermission,
  type PermissionResponse,
} from 'expo-media-library/legacy';

import { PermissionDeniedError } from '@/device/files';
import type { LibraryPermission } from '@/device/library';

import { toPermission } from '../expo-results';

/** iOS keeps the last value for all later calls, so write-only access would break a running scan. */
const IS_WRITE_ONLY = false;
const MEDIA_TYPES: GranularPermission[] = ['photo', 'video'];

function toLibraryPermission(response: PermissionResponse): LibraryPermission {
  return { ...toPermission(response), isLimited: response.accessPrivileges === 'limited' };
}

export async function getLibraryPermission(): Promise<LibraryPermission> {
  return toLibraryPermission(await getPermissionsAsync(IS_WRITE_ONLY, MEDIA_TYPES));
}

export async function requestLibraryPermission(): Promise<LibraryPermission> {
  const permission = await getLibraryPermission();
  // With limited access, Android would show its prompt on every request.
  if (permission.status === 'granted') return permission;
  return toLibraryPermission(await requestPermissionsAsync(IS_WRITE_ONLY, MEDIA_TYPES));
}

export function assertGranted({ status }: LibraryPermission) {
  if (status !== 'granted') throw new PermissionDeniedError(`Library permission is ${status}`);
}
