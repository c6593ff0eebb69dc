import { MINUTE_MS } from '@everyroll/contract/limits';

import { removeAbandonedDirectories } from '../integrations/temporary-directories';
import type { Sweep, TaskGroup } from '../jobs/job-types';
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

/** These act on the local machine, which may run no worker, so every process runs them. */
export const localSweeps: Sweep[] = [
  {
    name: 'remove-temporary-directories',
    intervalMs: MINUTE_MS,
    runSweep: removeAbandonedDirectories,
  },
];
