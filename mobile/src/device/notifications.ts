import type { Permission, Unsubscribe } from './system';

/** What a tap on a notification opens. */
export interface NotificationTarget {
  screen: 'event' | 'recap' | 'inbox' | 'uploads';
  eventId: string;
}

export interface LocalNotification {
  /** A notification replaces a scheduled one with the same id. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
  /** Epoch milliseconds. Without it, the notification shows at once. */
  scheduledAt?: number;
}

/** System notifications raised by this device, with no push service. */
export interface Notifier {
  getPermission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
  /** Does nothing without permission. */
  postNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Cancels scheduled notifications and dismisses delivered ones. */
  clearNotifications: () => Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps: (listener: (target: NotificationTarget) => void) => Unsubscribe;
}
