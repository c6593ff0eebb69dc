import type { JobHandler, TaskGroup } from '../jobs/job-types';
import { buildRecaps } from '../services/recaps/recap-builder';
import { enqueueDueRecapBuilds, recapQueue } from '../services/recaps/recap-schedule';

const buildHandler: JobHandler<{ eventId: string }> = {
  queue: recapQueue,
  concurrency: 1,
  handleJob: (context, { eventId }, { signal }) => buildRecaps(context, eventId, signal),
};

export const recapTasks: TaskGroup = {
  jobHandlers: [buildHandler],
  sweeps: [{ name: 'schedule-recaps', intervalMs: 2000, runSweep: enqueueDueRecapBuilds }],
};
