import { execaNode } from 'execa';
import pLimit from 'p-limit';

import type { InferenceReply } from './inference-server';

const DEFAULT_REQUEST_TIMEOUT_MS = 60_000;

interface InferenceProcessOptions {
  /** A module that calls `serveInference`. */
  modulePath: string;
  moduleArguments?: string[];
  /** Ends the process, which frees all of its memory, after this long without a request. */
  idleTimeoutMs?: number;
  requestTimeoutMs?: number;
}

/**
 * Runs a model in a child process, one request at a time. The process starts on the first request,
 * and again after a crash or timeout. ONNX Runtime's binding is not safe in worker threads, and a
 * native crash in a thread would end the server.
 */
export function createInferenceProcess<Input extends object, Output>(
  options: InferenceProcessOptions,
) {
  const { idleTimeoutMs, requestTimeoutMs = DEFAULT_REQUEST_TIMEOUT_MS } = options;
  const runExclusively = pLimit(1);
  let subprocess: ReturnType<typeof startSubprocess> | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function startSubprocess() {
    return execaNode(options.modulePath, options.moduleArguments ?? [], {
      stdio: ['ignore', 'inherit', 'inherit'],
      ipc: true,
      buffer: false,
      reject: false,
    });
  }

  async function stopSubprocess() {
    const stoppingSubprocess = subprocess;
    subprocess = undefined;
    clearTimeout(idleTimer);
    stoppingSubprocess?.kill('SIGKILL');
    await stoppingSubprocess;
  }

  async function sendRequest(input: Input): Promise<InferenceReply<Output>> {
    clearTimeout(idleTimer);
    if (!subprocess?.connected) subprocess = startSubprocess();
    const requestTimer = setTimeout(() => void stopSubprocess(), requestTimeoutMs);
    try {
      const [reply] = await Promise.all([
        subprocess.getOneMessage(),
        subprocess.sendMessage(input),
      ]);
      if (idleTimeoutMs) idleTimer = setTimeout(() => void stopSubprocess(), idleTimeoutMs);
      return reply as InferenceReply<Output>;
    } catch (cause) {
      await stopSubprocess();
      throw new Error(`Inference process ${options.modulePath} exited or timed out`, { cause });
    } finally {
      clearTimeout(requestTimer);
    }
  }

  async function runInference(input: Input): Promise<Output> {
    const reply = await runExclusively(sendRequest, input);
    if ('error' in reply) throw new Error('Inference failed', { cause: reply.error });
    return reply.output;
  }

  return { runInference, close: () => runExclusively(stopSubprocess) };
}
