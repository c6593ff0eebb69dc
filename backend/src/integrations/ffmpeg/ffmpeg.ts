import { execa, ExecaError } from 'execa';

const DEFAULT_MEMORY_LIMIT_BYTES = 3 * 1024 ** 3;
const LOWEST_PRIORITY_NICENESS = 19;
const MAX_OUTPUT_BYTES = 256 * 1024 ** 2;

export interface FfmpegOptions {
  timeoutMs: number;
  signal?: AbortSignal;
  /** The content of `pipe:0`. */
  input?: Uint8Array;
  memoryLimitBytes?: number;
  /** Added to this process's nice value. The default leaves the CPU to all other work. */
  niceness?: number;
}

/** On Linux, the kernel enforces the memory limit and kills the child when this process dies. */
function createLimitCommand(memoryLimitBytes: number): string[] {
  if (process.platform !== 'linux') return [];
  return ['setpriv', '--pdeathsig=KILL', 'prlimit', `--data=${memoryLimitBytes}`, '--core=0'];
}

async function runProgram(
  program: 'ffmpeg' | 'ffprobe',
  programArguments: string[],
  options: FfmpegOptions,
): Promise<Buffer> {
  const { memoryLimitBytes = DEFAULT_MEMORY_LIMIT_BYTES, niceness = LOWEST_PRIORITY_NICENESS } =
    options;
  const { stdout } = await execa(
    'nice',
    [
      ...['-n', String(niceness)],
      ...createLimitCommand(memoryLimitBytes),
      ...[program, '-hide_banner', '-loglevel', 'error', ...programArguments],
    ],
    {
      encoding: 'buffer',
      stripFinalNewline: false,
      stdin: options.input ?? 'ignore',
      maxBuffer: MAX_OUTPUT_BYTES,
      timeout: Math.ceil(options.timeoutMs),
      cancelSignal: options.signal,
      killSignal: 'SIGKILL',
    },
  );
  return Buffer.from(stdout.buffer, stdout.byteOffset, stdout.byteLength);
}

/** Resolves to ffmpeg's standard output. Rejects with an ExecaError that quotes its messages. */
export function runFfmpeg(ffmpegArguments: string[], options: FfmpegOptions): Promise<Buffer> {
  return runProgram('ffmpeg', ['-nostdin', '-y', ...ffmpegArguments], options);
}

/** Resolves to ffprobe's parsed JSON output. */
export async function runFfprobe(
  ffprobeArguments: string[],
  options: FfmpegOptions,
): Promise<unknown> {
  const output = await runProgram('ffprobe', ['-of', 'json', ...ffprobeArguments], options);
  return JSON.parse(output.toString());
}

/** Forces the demuxer, so that a file's content cannot make ffmpeg open other files or URLs. */
export function createInputArguments(filePath: string, demuxer: 'mov' | 'matroska'): string[] {
  return ['-protocol_whitelist', 'file', '-f', demuxer, '-i', `file:${filePath}`];
}

const CRASH_SIGNALS = ['SIGSEGV', 'SIGABRT', 'SIGBUS', 'SIGFPE', 'SIGILL'];
/** The wrapper could not start the program, or ffmpeg handled SIGINT or SIGTERM. */
const ENVIRONMENT_EXIT_CODES = [126, 127, 255];

/** Whether a run failed because of its input file, so that repeating it would fail again. */
export function isInputFailure(error: unknown): boolean {
  if (!(error instanceof ExecaError) || error.isCanceled) return false;
  if (/No space left on device|Disk quota exceeded|No such file/.test(error.message)) return false;
  if (error.signal) return CRASH_SIGNALS.includes(error.signal);
  return error.exitCode !== undefined && !ENVIRONMENT_EXIT_CODES.includes(error.exitCode);
}
