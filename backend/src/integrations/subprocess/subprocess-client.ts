import { spawn } from 'node:child_process';

import pLimit from 'p-limit';

import type { SubprocessReply } from './subprocess-server';

const DEFAULT_REQUEST_TIMEOUT_MS = 60_000;
/** A subprocess allocates large buffers and few objects, so a small heap frees them sooner. */
const NODE_ARGUMENTS = [...process.execArgv, '--max-semi-space-size=1'];

interface SubprocessOptions {
  /** A module that calls `serveRequests`. */
  modulePath: string;
  moduleArguments?: string[];
  environmentVariables?: Record<string, string>;
  /** Added to this process's nice value. */
  niceness?: number;
  /** The number of requests in flight. The default is 1. */
  concurrency?: number;
  /** Ends the process, which frees all of its memory, after this long without a request. */
  idleTimeoutMs?: number;
  /** Kills the process when one request has taken this long. */
  requestTimeoutMs?: number;
}

export class SubprocessExitError extends Error {
  override name = 'SubprocessExitError';

  constructor(
    modulePath: string,
    readonly signal: NodeJS.Signals | null,
  ) {
    super(`Subprocess ${modulePath} exited or timed out (signal: ${signal ?? 'none'})`);
  }
}

function startSubprocess<Output>(options: SubprocessOptions) {
  const {
    modulePath,
    moduleArguments = [],
    niceness = 0,
    requestTimeoutMs = DEFAULT_REQUEST_TIMEOUT_MS,
  } = options;
  const command = [process.execPath, ...NODE_ARGUMENTS, modulePath, ...moduleArguments];
  // Linux has a priority per thread, so it must be set before Node.js starts its thread pool.
  const subprocess = spawn('nice', ['-n', String(niceness), ...command], {
    serialization: 'advanced',
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    env: { ...process.env, ...options.environmentVariables },
  });
  const pendingRequests = new Map<
    number,
    { resolve: (output: Output) => void; reject: (error: Error) => void }
  >();
  let nextId = 0;
  const killSubprocess = () => subprocess.kill('SIGKILL');
  // Only the timer of a pending request keeps this process alive.
  subprocess.unref();
  subprocess.channel?.unref();

  subprocess.on('error', killSubprocess);
  subprocess.on('message', (reply: SubprocessReply<Output>) => {
    const request = pendingRequests.get(reply.id);
    if ('output' in reply) request?.resolve(reply.output);
    else request?.reject(new Error(`Request to ${modulePath} failed`, { cause: reply.error }));
  });
  const closed = new Promise<void>((resolve) => {
    subprocess.once('close', (_exitCode, signal) => {
      for (const { reject } of pendingRequests.values())
        reject(new SubprocessExitError(modulePath, signal));
      resolve();
    });
  });

  return {
    isRunning: () => subprocess.connected && !subprocess.killed && subprocess.signalCode === null,
    sendRequest(input: object): Promise<Output> {
      const id = nextId++;
      subprocess.send({ id, input });
      const requestTimer = setTimeout(killSubprocess, requestTimeoutMs);
      return new Promise<Output>((resolve, reject) =>
        pendingRequests.set(id, { resolve, reject }),
      ).finally(() => {
        clearTimeout(requestTimer);
        pendingRequests.delete(id);
      });
    },
    async stop() {
      subprocess.ref();
      killSubprocess();
      await closed;
    },
  };
}

/**
 * Runs a module in a child process, which starts on the first request and again after a crash or
 * timeout. Native code runs there and not in a worker thread, where a crash would end the server.
 */
export function createSubprocessClient<Input extends object, Output>(options: SubprocessOptions) {
  const limitConcurrency = pLimit(options.concurrency ?? 1);
  let subprocess: ReturnType<typeof startSubprocess<Output>> | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  async function close() {
    clearTimeout(idleTimer);
    await subprocess?.stop();
  }

  async function sendRequest(input: Input): Promise<Output> {
    clearTimeout(idleTimer);
    if (!subprocess?.isRunning()) subprocess = startSubprocess(options);
    try {
      return await subprocess.sendRequest(input);
    } finally {
      if (options.idleTimeoutMs && limitConcurrency.activeCount === 1 && subprocess.isRunning()) {
        idleTimer = setTimeout(() => void close(), options.idleTimeoutMs);
      }
    }
  }

  return { sendRequest: (input: Input) => limitConcurrency(sendRequest, input), close };
}
