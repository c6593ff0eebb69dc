import { AppState } from 'react-native';

import type { AppLifecycle } from '@/device/system';

/** An iOS app is `inactive`, but still visible, under a permission or Face ID prompt. */
function isForeground(): boolean {
  return AppState.currentState === 'active' || AppState.currentState === 'inactive';
}

export const phoneLifecycle: AppLifecycle = {
  isForeground,
  subscribe(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() === wasForeground) return;
      wasForeground = isForeground();
      listener(wasForeground);
    });
    return () => subscription.remove();
  },
};
