import type { Queue } from '../../jobs/job-types';
import type { MediaJobPayload } from '../media/processing-queues';

/**
 * Suggests hashtags for a visible item, and gives it a quality score. Jobs need no retries, because
 * `reconcileScores` enqueues every visible item that still has no score.
 */
export const taggingQueue: Queue<MediaJobPayload> = {
  name: 'tag-media',
  retryLimit: 0,
  retryDelaySeconds: 0,
};
