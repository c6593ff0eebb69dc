import type { TaskGroup } from '../jobs/job-types';

export const mediaTasks: TaskGroup = { jobHandlers: [], sweeps: [] };
