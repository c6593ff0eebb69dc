import type { Logger } from 'pino';

import type { Database } from './db/database';
import type { MessageBus } from './db/message-bus';
import type { Integrations } from './integrations/integrations';
import type { JobQueue } from './jobs/job-queue';
import type { Settings } from './settings/settings';

/** The dependencies of every route, service and task. */
export interface Context extends Integrations {
  settings: Settings;
  logger: Logger;
  database: Database;
  messageBus: MessageBus;
  jobQueue: JobQueue;
  signingKey: Buffer;
}
