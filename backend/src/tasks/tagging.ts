import type { TaskGroup } from '../jobs/job-types';

export const taggingTasks: TaskGroup = { jobHandlers: [], sweeps: [] };
