import { debounce } from 'es-toolkit';
import {
  addListener,
  presentPermissionsPickerAsync,
  type Subscription,
} from 'expo-media-library/legacy';
import { Platform } from 'react-native';

import type { LibraryPermission, PhotoLibrary } from '@/device/library';

import { openAsset } from './asset-files';
import { listAssets } from './asset-listing';
import { getLibraryPermission, requestLibraryPermission } from './permission';
import { saveFile } from './saving';

/** An iOS app adds an asset to its album, which reveals the origin, just after it saves it. */
const ALBUM_ASSIGNMENT_DELAY_MS = 2000;

export function createPhoneLibrary(): PhotoLibrary {
  const listeners = new Set<() => void>();
  const notifyListeners = () => listeners.forEach((listener) => listener());
  // Android suspends timers while the app is in the background, but still reports changes.
  const handleChange =
    Platform.OS === 'ios' ? debounce(notifyListeners, ALBUM_ASSIGNMENT_DELAY_MS) : notifyListeners;
  let subscription: Subscription | null = null;
  let isGranted = false;

  /** Observing without the permission makes iOS show its prompt, and older Android throw. */
  function updateSubscription() {
    if (isGranted && listeners.size > 0) {
      subscription ??= addListener(() => handleChange());
    } else {
      subscription?.remove();
      subscription = null;
    }
  }

  function recordPermission(permission: LibraryPermission): LibraryPermission {
    isGranted = permission.status === 'granted';
    updateSubscription();
    return permission;
  }

  const getPermission = () => getLibraryPermission().then(recordPermission);

  return {
    getPermission,
    requestPermission: () => requestLibraryPermission().then(recordPermission),
    presentLimitedPicker: () => presentPermissionsPickerAsync(),
    listAssets,
    openAsset,
    saveFile,
    subscribe(listener) {
      listeners.add(listener);
      void getPermission();
      return () => {
        listeners.delete(listener);
        updateSubscription();
      };
    },
  };
}
