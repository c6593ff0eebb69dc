import { MINUTE_MS } from '@everyroll/contract/limits';

import type { TaskGroup } from '../jobs/job-types';
import { deleteExpiredExports } from '../services/exports/export-links';
import { deleteExpiredCounters } from '../services/rate-limits';
import { purgeDueObjects } from '../services/storage-deletions';

export const maintenanceTasks: TaskGroup = {
  jobHandlers: [],
  sweeps: [
    { name: 'purge-storage', intervalMs: 2000, runSweep: purgeDueObjects },
    { name: 'expire-rate-limits', intervalMs: MINUTE_MS, runSweep: deleteExpiredCounters },
    { name: 'expire-exports', intervalMs: MINUTE_MS, runSweep: deleteExpiredExports },
  ],
};
