import { pendingUploadEndpoints } from '@everyroll/contract/pending-uploads';

import type { Context } from '../../context';
import { countPendingUploads, savePendingUploadReport } from '../../services/pending-uploads';
import type { Router } from '../router';

export function registerPendingUploadRoutes(router: Router, context: Context) {
  router.addRoute(pendingUploadEndpoints.getPendingUploads, ({ caller }) =>
    countPendingUploads(context, caller),
  );
  router.addRoute(pendingUploadEndpoints.reportPendingUploads, ({ caller, body }) =>
    savePendingUploadReport(context, caller, body),
  );
}
