import type { TaskGroup } from '../jobs/job-types';
import { reconcileScores } from '../services/tagging/score-reconciliation';
import { tagItem } from '../services/tagging/tagging-job';
import { taggingQueue } from '../services/tagging/tagging-queue';

export const taggingTasks: TaskGroup = {
  jobHandlers: [{ queue: taggingQueue, concurrency: 1, handleJob: tagItem }],
  sweeps: [{ name: 'reconcile-scores', intervalMs: 5000, runSweep: reconcileScores }],
};
