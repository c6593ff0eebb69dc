import { useEffect, useState } from 'react';

import type { Camera } from '@/device/camera';
import type { Permission } from '@/device/system';
import { showErrorToast } from '@/stores/toast-store';

import { useDevice } from './use-runtime';

async function requestUndeterminedPermission(camera: Camera): Promise<Permission> {
  const permission = await camera.getPermission();
  return permission.status === 'undetermined' ? camera.requestPermission() : permission;
}

/** Asks on mount if the user was never asked, and reads again on return from the system settings. */
export function useCameraPermission(camera: Camera) {
  const { lifecycle } = useDevice();
  const [permission, setPermission] = useState<Permission>();

  useEffect(() => {
    requestUndeterminedPermission(camera).then(setPermission, showErrorToast);
    return lifecycle.subscribe((isForeground) => {
      if (isForeground) camera.getPermission().then(setPermission, showErrorToast);
    });
  }, [camera, lifecycle]);

  function requestPermission() {
    camera.requestPermission().then(setPermission, showErrorToast);
  }

  return { permission, requestPermission };
}
