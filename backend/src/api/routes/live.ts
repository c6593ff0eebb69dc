import { liveEndpoints } from '@everyroll/contract/live';

import type { Context } from '../../context';
import { subscribeToUserUpdates } from '../../services/live-subscription';
import type { Router } from '../router';

export function registerLiveRoutes(router: Router, context: Context) {
  router.addSocket(liveEndpoints.openLiveSocket, async (connection, { caller }) => {
    const unsubscribe = await subscribeToUserUpdates(context, {
      userId: caller.userId,
      sendUpdate: connection.sendFrame,
      onError: connection.abort,
    });
    connection.onClose(unsubscribe);
    connection.sendFrame({ type: 'ready' });
  });
}
