import { eventEndpoints } from '@everyroll/contract/events';

import type { Context } from '../../context';
import { createEvent } from '../../services/events/event-creation';
import { getEvent, listEvents } from '../../services/events/event-queries';
import type { Router } from '../router';

export function registerEventRoutes(router: Router, context: Context) {
  router.addRoute(eventEndpoints.createEvent, ({ caller, body }) =>
    createEvent(context, caller, body),
  );
  router.addRoute(eventEndpoints.listEvents, async ({ caller }) => ({
    items: await listEvents(context, caller),
  }));
  router.addRoute(eventEndpoints.getEvent, ({ caller }) =>
    getEvent(context, caller, caller.event.id),
  );
}
