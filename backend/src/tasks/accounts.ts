import type { TaskGroup } from '../jobs/job-types';

export const accountTasks: TaskGroup = { jobHandlers: [], sweeps: [] };
