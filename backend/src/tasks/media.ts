import { availableParallelism } from 'node:os';

import type { TaskGroup } from '../jobs/job-types';
import { processMedia } from '../services/media/media-processing';
import { photoQueue, videoQueue } from '../services/media/processing-queues';

export const mediaTasks: TaskGroup = {
  jobHandlers: [
    { queue: photoQueue, concurrency: availableParallelism(), handleJob: processMedia },
    { queue: videoQueue, concurrency: 1, handleJob: processMedia },
  ],
  sweeps: [],
};
