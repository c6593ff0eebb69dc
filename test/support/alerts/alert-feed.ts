import { alertEndpoints, type AlertKind } from '@everyroll/contract/alerts';

import type { TestUser } from '../fixtures';

/** Lists the user's alerts of one kind, oldest first. */
export async function listAlerts(user: TestUser, kind: AlertKind) {
  const { items } = await user.callEndpoint(alertEndpoints.listAlerts);
  return items.filter((alert) => alert.kind === kind).reverse();
}
