import type { TaskGroup } from '../jobs/job-types';

export const recapTasks: TaskGroup = { jobHandlers: [], sweeps: [] };
