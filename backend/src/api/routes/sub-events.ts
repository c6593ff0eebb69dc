import { subEventEndpoints } from '@everyroll/contract/sub-events';

import type { Context } from '../../context';
import {
  createSubEvent,
  deleteSubEvent,
  updateSubEvent,
} from '../../services/events/sub-event-editing';
import { listSubEvents } from '../../services/events/sub-event-queries';
import type { Router } from '../router';

export function registerSubEventRoutes(router: Router, context: Context) {
  router.addRoute(subEventEndpoints.listSubEvents, async ({ caller }) => ({
    items: await listSubEvents(context, caller),
  }));
  router.addRoute(subEventEndpoints.createSubEvent, ({ caller, body }) =>
    createSubEvent(context, caller, body),
  );
  router.addRoute(subEventEndpoints.updateSubEvent, ({ caller, params, body }) =>
    updateSubEvent(context, caller, params.subEventId, body),
  );
  router.addRoute(subEventEndpoints.deleteSubEvent, ({ caller, params }) =>
    deleteSubEvent(context, caller, params.subEventId),
  );
}
