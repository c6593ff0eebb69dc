import { execa, ExecaError } from 'execa';

import { createLimitedCommand, type ProcessLimits } from '../external-programs';
import { DecoderInterruptedError, UndecodableMediaError } from '../undecodable-media-error';

const MAX_OUTPUT_BYTES = 128 * 1024 ** 2;
const CRASH_SIGNALS = ['SIGSEGV', 'SIGABRT', 'SIGBUS', 'SIGFPE', 'SIGILL'];
/** A wrapper could not start the program, or ffmpeg handled SIGINT or SIGTERM. */
const ENVIRONMENT_EXIT_CODES = [126, 127, 255];
const ENVIRONMENT_ERROR_PATTERN = /No space left on device|Disk quota exceeded|No such file/;

export type Demuxer = 'mov' | 'matroska' | 'apng';

export interface FfmpegOptions extends ProcessLimits {
  timeoutMs: number;
  signal?: AbortSignal;
  /** The content of `pipe:0`. */
  input?: Uint8Array;
}

async function runProgram(command: string[], options: FfmpegOptions): Promise<Buffer> {
  const { program, programArguments } = createLimitedCommand(command, options);
  const { stdout } = await execa(program, programArguments, {
    encoding: 'buffer',
    stripFinalNewline: false,
    stdin: options.input ?? 'ignore',
    maxBuffer: MAX_OUTPUT_BYTES,
    timeout: Math.ceil(options.timeoutMs),
    cancelSignal: options.signal,
    killSignal: 'SIGKILL',
  });
  return Buffer.from(stdout.buffer, stdout.byteOffset, stdout.byteLength);
}

/** Resolves to ffmpeg's standard output. Rejects with an ExecaError that quotes its messages. */
export function runFfmpeg(ffmpegArguments: string[], options: FfmpegOptions): Promise<Buffer> {
  return runProgram(
    ['ffmpeg', '-loglevel', 'error', '-nostdin', '-y', ...ffmpegArguments],
    options,
  );
}

/** Resolves to ffprobe's parsed JSON output. */
export async function runFfprobe(
  ffprobeArguments: string[],
  options: FfmpegOptions,
): Promise<unknown> {
  const command = ['ffprobe', '-loglevel', 'error', '-of', 'json', ...ffprobeArguments];
  return JSON.parse(String(await runProgram(command, options)));
}

/** Forces the demuxer, so that a file's content cannot make ffmpeg open other files or URLs. */
export function createInputArguments(filePath: string, demuxer: Demuxer): string[] {
  return ['-protocol_whitelist', 'file', '-f', demuxer, '-i', `file:${filePath}`];
}

/** Whether a run failed because of its input file, so that repeating it would fail again. */
export function isInputFailure(error: unknown): boolean {
  if (!(error instanceof ExecaError) || error.isCanceled) return false;
  if (ENVIRONMENT_ERROR_PATTERN.test(error.message)) return false;
  if (error.signal) return CRASH_SIGNALS.includes(error.signal);
  return error.exitCode !== undefined && !ENVIRONMENT_EXIT_CODES.includes(error.exitCode);
}

/** Rethrows a failed run as the error type that tells a job whether to try again. */
export function throwDecodingError(cause: unknown): never {
  if (isInputFailure(cause)) throw new UndecodableMediaError('damaged', { cause });
  if (cause instanceof ExecaError && cause.signal === 'SIGKILL' && !cause.isCanceled) {
    throw new DecoderInterruptedError({ cause });
  }
  throw cause;
}
