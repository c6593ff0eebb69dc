import { createFeedPushGateway } from '@/device/feed-push-gateway';
import type { PushGatewayFactory } from '@/device/push-gateway';

import type { StandInNotifier } from '../stand-ins/notifier';

/** Fires the backend's alerts as banners on the simulated phone. */
export function createLocalPushGatewayFactory(notifier: StandInNotifier): PushGatewayFactory {
  return (feed) => createFeedPushGateway(notifier, feed);
}
