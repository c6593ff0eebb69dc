import type { LiveUpdate } from '@everyroll/contract/live';

import type { LocalNotification } from './notifications';
import type { Unsubscribe } from './system';

/** The account's alerts from the backend, each announced once on this installation. */
export interface AlertFeed {
  installationId: string;
  sessionToken: string;
  /** Reads the feed if `update` may mean new alerts. The app's own socket already calls this. */
  handleLiveUpdate: (update: LiveUpdate) => void;
  subscribe: (listener: (alert: LocalNotification) => Promise<void>) => Unsubscribe;
}

export interface PushGateway {
  /** Asks for permission, and resolves to this device's token, or to null if the user refuses. */
  register: () => Promise<string | null>;
  /** Raises a system notification for each alert, then passes the alert to `handler`. */
  onAlert: (handler: (alert: LocalNotification) => void) => Unsubscribe;
}

export type PushGatewayFactory = (feed: AlertFeed) => PushGateway;
