import type { LocalNotification, NotificationTarget, Notifier } from '@/device/notifications';

import { getPhoneTime } from './clock';
import type { StandInPermissions } from './permissions';
import type { PhoneStore } from './phone-state';

export interface StandInNotifier extends Notifier {
  /** Lists the notifications that are showing, without those scheduled for later. */
  listDelivered: () => LocalNotification[];
  /** Dismisses a delivered notification and brings the app to the foreground with its target. */
  tapNotification: (id: string) => void;
}

export function createStandInNotifier(
  store: PhoneStore,
  permissions: StandInPermissions,
): StandInNotifier {
  const tapListeners = new Set<(target: NotificationTarget) => void>();
  let launchTarget: NotificationTarget | null = null;

  function removeNotification(id: string) {
    store.setState(({ notifications }) => ({
      notifications: notifications.filter((notification) => notification.id !== id),
    }));
  }

  function listDelivered() {
    const time = getPhoneTime(store);
    return store.getState().notifications.filter(({ scheduledAt = time }) => scheduledAt <= time);
  }

  return {
    getPermission: () => permissions.getPermission('notifications'),
    requestPermission: () => permissions.requestPermission('notifications'),
    postNotification(notification) {
      if (store.getState().permissions.notifications === 'granted') {
        removeNotification(notification.id);
        store.setState((state) => ({ notifications: [...state.notifications, notification] }));
      }
      return Promise.resolve();
    },
    cancelNotification: (id) => Promise.resolve(removeNotification(id)),
    clearNotifications: () => Promise.resolve(store.setState({ notifications: [] })),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      const target = launchTarget;
      launchTarget = null;
      if (target) queueMicrotask(() => listener(target));
      return () => void tapListeners.delete(listener);
    },
    listDelivered,
    tapNotification(id) {
      const notification = listDelivered().find((delivered) => delivered.id === id);
      if (!notification) throw new Error(`No delivered notification has id "${id}"`);
      removeNotification(id);
      if (tapListeners.size === 0) launchTarget = notification.target;
      store.setState({ isForeground: true });
      for (const listener of tapListeners) listener(notification.target);
    },
  };
}
