import { liveEndpoints } from '@everyroll/contract/live';

import type { Context } from '../../context';
import { subscribeToUserUpdates } from '../../services/live-subscription';
import type { Router } from '../router';

export function registerLiveRoutes(router: Router, context: Context) {
  router.addSocket(liveEndpoints.openLiveSocket, async (connection, { caller }) => {
    connection.onClose(await subscribeToUserUpdates(context, caller.userId, connection.sendFrame));
    connection.sendFrame({ type: 'ready' });
  });
}
