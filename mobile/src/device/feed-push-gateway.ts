import type { Notifier } from './notifications';
import type { AlertFeed, PushGateway } from './push-gateway';

/** A gateway without a push vendor: it turns the backend's alert feed into local notifications. */
export function createFeedPushGateway(notifier: Notifier, feed: AlertFeed): PushGateway {
  return {
    async register() {
      const { status } = await notifier.requestPermission();
      return status === 'granted' ? `feed:${feed.installationId}` : null;
    },
    onAlert: (handler) =>
      feed.subscribe(async (alert) => {
        await notifier.postNotification(alert);
        handler(alert);
      }),
  };
}
