import { availableParallelism } from 'node:os';

import { MINUTE_MS } from '@everyroll/contract/limits';

import type { TaskGroup } from '../jobs/job-types';
import { processMedia } from '../services/media/media-processing';
import { photoQueue, videoQueue } from '../services/media/processing-queues';
import { deleteExpiredUploads } from '../services/uploads/resumable-uploads';

/** More jobs than cores, because a job also waits for the storage and the database. */
const PHOTO_CONCURRENCY = Math.ceil(availableParallelism() * 1.5);
/** At least two, so that one long video does not hold up the short ones. */
const VIDEO_CONCURRENCY = Math.max(2, Math.floor(availableParallelism() / 4));

export const mediaTasks: TaskGroup = {
  jobHandlers: [
    { queue: photoQueue, concurrency: PHOTO_CONCURRENCY, handleJob: processMedia },
    { queue: videoQueue, concurrency: VIDEO_CONCURRENCY, handleJob: processMedia },
  ],
  sweeps: [{ name: 'expire-uploads', intervalMs: MINUTE_MS, runSweep: deleteExpiredUploads }],
};
