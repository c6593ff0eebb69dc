import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import type { Database, Executor } from '../db/database';
import { publishMessage } from '../db/message-bus';
import type { Queue } from './job-types';

/** A running job whose lease is not renewed for this long is retried by another worker. */
export const JOB_LEASE_SECONDS = 20;
const MAINTENANCE_INTERVAL_SECONDS = 5;
/** pg-boss drops jobs that wait longer than their retention, which must never happen. */
const RETENTION_DAYS = 3650;

interface EnqueueOptions {
  /** Higher values run first. */
  priority?: number;
  /** Skips the job if another with this key is still waiting for its first attempt. */
  deduplicationKey?: string;
}

interface JobCount {
  queue: string;
  state: 'created' | 'retry' | 'active';
  jobCount: number;
}

export interface JobQueue {
  boss: PgBoss;
  /** Pass a transaction as `executor` to commit the job with the rows that it belongs to. */
  enqueueJob: <Payload extends object>(
    executor: Executor,
    queue: Queue<Payload>,
    payload: Payload,
    options?: EnqueueOptions,
  ) => Promise<void>;
  renewLease: (queue: Queue, jobId: string) => Promise<void>;
  /** Makes a running job available to other workers at once, without counting the attempt. */
  releaseJob: (queue: Queue, jobId: string) => Promise<void>;
  countUnfinishedJobs: () => Promise<JobCount[]>;
  stop: () => Promise<void>;
}

export function getQueueTopic(queue: Queue): string {
  return `jobs:${queue.name}`;
}

function createBossDatabase(executor: Executor): PgBoss.Db {
  return { executeSql: (text, values) => executor.$client.query(text, values) };
}

export async function startJobQueue(
  database: Database,
  logger: Logger,
  queues: Queue[],
): Promise<JobQueue> {
  const boss = new PgBoss({
    db: createBossDatabase(database),
    schedule: false,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
    archiveCompletedAfterSeconds: 60,
    deleteAfterMinutes: 1,
  });
  boss.on('error', (error) => logger.warn({ err: error }, 'Job queue maintenance failed'));
  await boss.start();
  for (const { name } of queues) await boss.createQueue(name, { name, policy: 'short' });

  return {
    boss,
    async enqueueJob(executor, queue, payload, options = {}) {
      await boss.send(queue.name, payload, {
        db: createBossDatabase(executor),
        priority: options.priority ?? 0,
        singletonKey: options.deduplicationKey ?? crypto.randomUUID(),
        retryLimit: queue.retryLimit,
        retryDelay: queue.retryDelaySeconds,
        retryBackoff: queue.hasRetryBackoff ?? false,
        expireInSeconds: JOB_LEASE_SECONDS,
        retentionDays: RETENTION_DAYS,
      });
      await publishMessage(executor, getQueueTopic(queue));
    },
    // pg-boss 10 has no heartbeat. It expires a job at started_on + expire_in, so moving
    // started_on keeps a long job alive while a crashed worker's job is still retried promptly.
    async renewLease(queue, jobId) {
      await database.$client.query(
        `update pgboss.job set started_on = now() where name = $1 and id = $2 and state = 'active'`,
        [queue.name, jobId],
      );
    },
    // pg-boss counts a retry only when it fetches a job that has a started_on.
    async releaseJob(queue, jobId) {
      await database.$client.query(
        `update pgboss.job set state = 'retry', started_on = null
         where name = $1 and id = $2 and state = 'active'`,
        [queue.name, jobId],
      );
    },
    async countUnfinishedJobs() {
      const { rows } = await database.$client.query<JobCount>(
        `select name as queue, state, count(job.id)::int as "jobCount"
         from unnest($1::text[]) as queues (name)
         cross join unnest('{created,retry,active}'::pgboss.job_state[]) as states (state)
         left join pgboss.job using (name, state)
         group by name, state`,
        [queues.map((queue) => queue.name)],
      );
      return rows;
    },
    stop: () => boss.stop({ graceful: false }),
  };
}
