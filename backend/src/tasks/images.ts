import type { TaskGroup } from '../jobs/job-types';
import { imageModerationQueue, moderateImage } from '../services/images/image-moderation';

export const imageTasks: TaskGroup = {
  jobHandlers: [{ queue: imageModerationQueue, concurrency: 2, handleJob: moderateImage }],
  sweeps: [],
};
