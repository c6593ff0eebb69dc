import { inboxEndpoints } from '@everyroll/contract/inbox';

import type { Context } from '../../context';
import { getInbox } from '../../services/inbox/inbox-query';
import { dismissReport, reportMedia, reportMessage } from '../../services/inbox/reports';
import { decideReview, requestReview } from '../../services/inbox/reviews';
import type { Router } from '../router';

export function registerInboxRoutes(router: Router, context: Context) {
  router.addRoute(inboxEndpoints.getInbox, ({ caller }) => getInbox(context, caller));
  router.addRoute(inboxEndpoints.dismissReport, ({ params }) =>
    dismissReport(context, params.id, params.reportId),
  );
  router.addRoute(inboxEndpoints.reportMessage, ({ caller, params, body }) =>
    reportMessage(context, caller, params.messageId, body),
  );
  router.addRoute(inboxEndpoints.reportMedia, ({ caller, body }) =>
    reportMedia(context, caller, body),
  );
  router.addRoute(inboxEndpoints.requestReview, ({ caller }) => requestReview(context, caller));
  router.addRoute(inboxEndpoints.decideReview, ({ caller, body }) =>
    decideReview(context, caller, body.decision),
  );
}
