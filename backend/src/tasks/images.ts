import type { TaskGroup } from '../jobs/job-types';

export const imageTasks: TaskGroup = { jobHandlers: [], sweeps: [] };
