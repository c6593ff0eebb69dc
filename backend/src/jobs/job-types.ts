import type { Context } from '../context';

/** A durable queue. Services import it to enqueue jobs, and a task handles them. */
export interface Queue<Payload extends object = object> {
  name: string;
  /** Retries after a failure or a worker crash. */
  retryLimit: number;
  retryDelaySeconds: number;
  /** Doubles the delay with each retry. */
  hasRetryBackoff?: boolean;
  /** Carries the payload type; never set at run time. */
  payloadType?: Payload;
}

/** The largest value that pg-boss can store. */
export const UNLIMITED_RETRIES = 2 ** 31 - 1;

export interface JobAttempt {
  retryCount: number;
  /** Aborts when the worker shuts down; the job is then retried. */
  signal: AbortSignal;
}

/** A job runs at least once, so `handleJob` must be idempotent. */
export interface JobHandler<Payload extends object = object> {
  queue: Queue<Payload>;
  /** Jobs of this queue that one process runs at the same time. */
  concurrency: number;
  handleJob(context: Context, payload: Payload, attempt: JobAttempt): Promise<void>;
}

/**
 * Periodically acts on the deadlines that are due by `context.clock`. Several workers may run the
 * same sweep concurrently, so it must claim its rows atomically.
 */
export interface Sweep {
  name: string;
  intervalMs: number;
  runSweep: (context: Context) => Promise<void>;
}

export interface TaskGroup {
  jobHandlers: JobHandler[];
  sweeps: Sweep[];
}
