import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';

import pLimit from 'p-limit';

import { resolveThreadPath } from '../../paths';
import { DecoderInterruptedError } from '../undecodable-media-error';
import type { Imaging } from './imaging';
import { deserializeError, type ImagingCall, type ImagingReply } from './imaging-messages';

const CALL_TIMEOUT_MS = 5 * 60_000;

const SUBPROCESS_VARIABLES = {
  // sharp occupies a pool thread per photo, and inspections must not wait behind those.
  UV_THREADPOOL_SIZE: String(2 * availableParallelism() + 2),
  // glibc otherwise keeps the freed memory of every thread in an arena of its own.
  MALLOC_ARENA_MAX: '2',
};

function startSubprocess(modulePath: string) {
  const subprocess = fork(modulePath, {
    serialization: 'advanced',
    env: { ...process.env, ...SUBPROCESS_VARIABLES },
  });
  const replyHandlers = new Map<number, (reply: ImagingReply) => void>();
  let nextId = 0;
  const killSubprocess = () => subprocess.kill('SIGKILL');

  subprocess.on('message', (reply: ImagingReply) => replyHandlers.get(reply.id)?.(reply));
  subprocess.on('error', killSubprocess);
  const closed = new Promise<void>((resolve) => {
    subprocess.once('close', (exitCode, signal) => {
      const cause = new Error(`The imaging process ended with ${signal ?? `status ${exitCode}`}`);
      // An exit status means that the process could not start, which no file is to blame for.
      const reason = signal ? 'interrupted' : undefined;
      for (const [id, handleReply] of replyHandlers) handleReply({ id, error: { cause, reason } });
      resolve();
    });
  });

  return {
    isRunning: () => subprocess.connected,
    async sendCall(call: ImagingCall): Promise<unknown> {
      const id = nextId++;
      subprocess.send({ ...call, id });
      const timer = setTimeout(killSubprocess, CALL_TIMEOUT_MS);
      const reply = await new Promise<ImagingReply>((resolve) => replyHandlers.set(id, resolve));
      clearTimeout(timer);
      replyHandlers.delete(id);
      if ('error' in reply) throw deserializeError(reply.error);
      return reply.result;
    },
    async stop() {
      killSubprocess();
      await closed;
    },
  };
}

/**
 * Decodes photos in one child process, which starts on first use. A decoder that crashes or hangs
 * cannot end the server, and decoding takes neither the server's thread pool nor its CPU priority.
 */
export function createImagingProcess(modulePath = resolveThreadPath('imaging')): Imaging {
  const runExclusively = pLimit(1);
  let sharedSubprocess: ReturnType<typeof startSubprocess> | undefined;

  async function runInOwnSubprocess(call: ImagingCall): Promise<unknown> {
    const subprocess = startSubprocess(modulePath);
    try {
      return await subprocess.sendCall(call);
    } finally {
      await subprocess.stop();
    }
  }

  async function runCall<Result>(call: ImagingCall): Promise<Result> {
    if (!sharedSubprocess?.isRunning()) sharedSubprocess = startSubprocess(modulePath);
    try {
      return (await sharedSubprocess.sendCall(call)) as Result;
    } catch (error) {
      if (!(error instanceof DecoderInterruptedError)) throw error;
      // A crash ends every call in flight. Run alone, only the file that caused it fails again.
      return (await runExclusively(runInOwnSubprocess, call)) as Result;
    }
  }

  return {
    inspectPhoto: (filePath) => runCall({ operation: 'inspectPhoto', filePath }),
    renderPhoto: (filePath) => runCall({ operation: 'renderPhoto', filePath }),
    renderImage: (filePath, size) => runCall({ operation: 'renderImage', filePath, size }),
    close: async () => sharedSubprocess?.stop(),
  };
}
