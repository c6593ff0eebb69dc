import type { TaskGroup } from '../jobs/job-types';

export const alertTasks: TaskGroup = { jobHandlers: [], sweeps: [] };
