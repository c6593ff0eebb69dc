import { UNLIMITED_RETRIES, type Queue } from '../../jobs/job-types';

/** Suggests hashtags for an item whose preview is stored, and gives it a quality score. */
export const taggingQueue: Queue<{ mediaId: string }> = {
  name: 'tag-media',
  retryLimit: UNLIMITED_RETRIES,
  retryDelaySeconds: 5,
};
