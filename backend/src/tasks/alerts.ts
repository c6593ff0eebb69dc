import { HOUR_MS } from '@everyroll/contract/limits';

import type { TaskGroup } from '../jobs/job-types';
import { sendDueBatches } from '../services/alerts/alert-batches';
import { deleteExpiredAlerts } from '../services/alerts/alert-feed';

export const alertTasks: TaskGroup = {
  jobHandlers: [],
  sweeps: [
    { name: 'send-alert-batches', intervalMs: 2000, runSweep: sendDueBatches },
    { name: 'expire-alerts', intervalMs: HOUR_MS, runSweep: deleteExpiredAlerts },
  ],
};
