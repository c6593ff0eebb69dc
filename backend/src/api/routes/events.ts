import { eventEndpoints } from '@everyroll/contract/events';

import type { Context } from '../../context';
import { createEvent } from '../../services/events/event-creation';
import { deleteEvent } from '../../services/events/event-deletion';
import { countItemsOutsideWindow, updateEvent } from '../../services/events/event-editing';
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
  router.addRoute(eventEndpoints.updateEvent, ({ caller, body }) =>
    updateEvent(context, caller, body),
  );
  router.addRoute(eventEndpoints.previewWindowChange, async ({ caller, query }) => ({
    hiddenCount: await countItemsOutsideWindow(context, caller.event.id, query),
  }));
  router.addRoute(eventEndpoints.deleteEvent, ({ caller }) => deleteEvent(context, caller));
}
