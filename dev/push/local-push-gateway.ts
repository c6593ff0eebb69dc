import { liveEndpoints, type LiveUpdate } from '@everyroll/contract/live';
import { noop } from 'es-toolkit';

import type { Device } from '@/device/device';
import { createFeedPushGateway } from '@/device/feed-push-gateway';
import type { Notifier } from '@/device/notifications';
import type { AlertFeed, PushGateway } from '@/device/push-gateway';
import type { AppLifecycle } from '@/device/system';
import { openReconnectingSocket } from '@/services/api/reconnecting-socket';

/** A push service's connection belongs to the system, so the app's lifecycle does not close it. */
const SYSTEM_LIFECYCLE: AppLifecycle = { isForeground: () => true, subscribe: () => noop };

/** Fires alerts from the backend's events, also while the app is in the background. */
export function createLocalPushGateway(
  connection: Pick<Device, 'serverUrl' | 'openSocket' | 'network'>,
  notifier: Notifier,
  feed: AlertFeed,
): PushGateway {
  const feedGateway = createFeedPushGateway(notifier, feed);
  return {
    register: feedGateway.register,
    onAlert(handler) {
      const unsubscribe = feedGateway.onAlert(handler);
      const socket = openReconnectingSocket<LiveUpdate>({
        device: { ...connection, lifecycle: SYSTEM_LIFECYCLE },
        path: liveEndpoints.openLiveSocket.path,
        token: feed.sessionToken,
        onFrame: feed.handleLiveUpdate,
      });
      return () => {
        socket.close();
        unsubscribe();
      };
    },
  };
}
