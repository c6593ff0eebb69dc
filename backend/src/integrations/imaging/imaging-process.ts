import { availableParallelism } from 'node:os';

import { MINUTE_MS } from '@everyroll/contract/limits';

import { resolveSubprocessPath } from '../../paths';
import { createSubprocessClient, SubprocessExitError } from '../subprocess/subprocess-client';
import { DecoderInterruptedError } from '../undecodable-media-error';
import type { Imaging } from './imaging';
import { getReplyResult, type ImagingCall, type ImagingReply } from './imaging-messages';

const SUBPROCESS_OPTIONS = {
  requestTimeoutMs: 5 * MINUTE_MS,
  // Below requests, and above video and recap encoding.
  niceness: 5,
  environmentVariables: {
    // sharp occupies a pool thread per photo, and inspections must not wait behind those.
    UV_THREADPOOL_SIZE: String(availableParallelism() + 2),
    // glibc otherwise keeps freed pixel buffers, in an arena for each thread.
    MALLOC_ARENA_MAX: '1',
    MALLOC_MMAP_THRESHOLD_: String(128 * 1024),
  },
};
const ISOLATED_IDLE_TIMEOUT_MS = 1000;

/** An exit without a signal means that the process could not start, which no file has caused. */
function isCrash(error: unknown): boolean {
  return error instanceof SubprocessExitError && error.signal !== null;
}

/**
 * Decodes photos in a child process, which starts on first use. A decoder that crashes or hangs
 * cannot end the server, and decoding takes neither the server's thread pool nor its CPU priority.
 */
export function createImagingProcess(modulePath = resolveSubprocessPath('imaging')): Imaging {
  const createClient = createSubprocessClient<ImagingCall, ImagingReply>;
  const sharedClient = createClient({ ...SUBPROCESS_OPTIONS, modulePath, concurrency: Infinity });
  const isolatedClient = createClient({
    ...SUBPROCESS_OPTIONS,
    modulePath,
    idleTimeoutMs: ISOLATED_IDLE_TIMEOUT_MS,
  });

  async function runCall<Result>(call: ImagingCall): Promise<Result> {
    const reply = await sharedClient
      .sendRequest(call)
      .catch((error: unknown) => {
        if (!isCrash(error)) throw error;
        // A crash ends every call in flight. Run alone, only the file that caused it fails again.
        return isolatedClient.sendRequest(call);
      })
      .catch((cause: unknown) => {
        throw isCrash(cause) ? new DecoderInterruptedError({ cause }) : cause;
      });
    return getReplyResult(reply) as Result;
  }

  return {
    inspectPhoto: (filePath) => runCall({ operation: 'inspectPhoto', filePath }),
    renderPhoto: (filePath) => runCall({ operation: 'renderPhoto', filePath }),
    renderImage: (filePath, size) => runCall({ operation: 'renderImage', filePath, size }),
    sampleAnimation: (filePath) => runCall({ operation: 'sampleAnimation', filePath }),
    async close() {
      await sharedClient.close();
      await isolatedClient.close();
    },
  };
}
