import type { JobHandler, TaskGroup } from '../jobs/job-types';
import { emailCodeQueue, sendEmailCode, type CodeRequest } from '../services/accounts/email-codes';

const emailCodeHandler: JobHandler<CodeRequest> = {
  queue: emailCodeQueue,
  concurrency: 2,
  handleJob: sendEmailCode,
};

export const accountTasks: TaskGroup = { jobHandlers: [emailCodeHandler], sweeps: [] };
