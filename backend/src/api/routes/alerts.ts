import { alertEndpoints } from '@everyroll/contract/alerts';

import type { Context } from '../../context';
import { listAlerts, markAlertsRead } from '../../services/alerts/alert-feed';
import type { Router } from '../router';

export function registerAlertRoutes(router: Router, context: Context) {
  router.addRoute(alertEndpoints.listAlerts, async ({ caller }) => ({
    items: await listAlerts(context, caller.userId),
  }));
  router.addRoute(alertEndpoints.markAlertsRead, ({ caller, body }) =>
    markAlertsRead(context, caller.userId, body.ids),
  );
}
