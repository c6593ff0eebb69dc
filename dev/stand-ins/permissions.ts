import type { Permission } from '@/device/system';

import type { PermissionAnswer, PermissionName, PermissionStatus, PhoneStore } from './phone-state';

export function setPermission(store: PhoneStore, name: PermissionName, status: PermissionStatus) {
  store.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status } }));
}

/** Behaves as iOS does: the system asks once, and after that only its settings change the answer. */
export function createStandInPermissions(
  store: PhoneStore,
  showPrompt?: (name: PermissionName) => Promise<PermissionAnswer>,
) {
  function getPermission(name: PermissionName): Promise<Permission> {
    const status = store.getState().permissions[name];
    return Promise.resolve({
      status: status === 'limited' ? 'granted' : status,
      canAskAgain: status !== 'denied',
    });
  }

  async function requestPermission(name: PermissionName): Promise<Permission> {
    const { permissions, promptAnswer } = store.getState();
    if (permissions[name] === 'undetermined') {
      const answer = promptAnswer === 'ask' ? await showPrompt?.(name) : promptAnswer;
      setPermission(store, name, answer ?? 'denied');
    }
    return getPermission(name);
  }

  return { getPermission, requestPermission };
}

export type StandInPermissions = ReturnType<typeof createStandInPermissions>;
