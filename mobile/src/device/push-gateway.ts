import type { LocalNotification } from './notifications';
import type { Unsubscribe } from './system';

/** The account's alerts from the backend, each announced once on this installation. */
export interface AlertFeed {
  installationId: string;
  subscribe: (listener: (alert: LocalNotification) => Promise<void>) => Unsubscribe;
}

export interface PushGateway {
  /** Asks for permission, and resolves to this device's token, or to null if the user refuses. */
  register: () => Promise<string | null>;
  /** Raises a system notification for each alert, then passes the alert to `handler`. */
  onAlert: (handler: (alert: LocalNotification) => void) => Unsubscribe;
}

export type PushGatewayFactory = (feed: AlertFeed) => PushGateway;
