import { existsSync } from 'node:fs';
import path from 'node:path';

import { StartupError } from '../startup-error';

const DEFAULT_MEMORY_LIMIT_BYTES = 3 * 1024 ** 3;
const BACKGROUND_NICENESS = 15;

const isLinux = process.platform === 'linux';

const PACKAGES_BY_PROGRAM = {
  ffmpeg: 'ffmpeg',
  ffprobe: 'ffmpeg',
  perl: 'Perl',
  ...(isLinux && { setpriv: 'util-linux', prlimit: 'util-linux' }),
};

export interface ProcessLimits {
  memoryLimitBytes?: number;
  /** Added to this process's nice value. The default leaves the CPU to requests and photos. */
  niceness?: number;
}

/**
 * Wraps `command` so that it runs at a low priority. On Linux, the kernel also enforces the memory
 * limit, and kills the program when this process dies.
 */
export function createLimitedCommand(command: string[], limits: ProcessLimits) {
  const { memoryLimitBytes = DEFAULT_MEMORY_LIMIT_BYTES, niceness = BACKGROUND_NICENESS } = limits;
  const linuxWrappers = isLinux
    ? ['setpriv', '--pdeathsig=KILL', 'prlimit', `--data=${memoryLimitBytes}`, '--core=0']
    : [];
  return {
    program: 'nice',
    programArguments: ['-n', String(niceness), ...linuxWrappers, ...command],
  };
}

export function assertProgramsInstalled(searchPath = process.env.PATH ?? ''): void {
  const directories = searchPath.split(path.delimiter);
  for (const [program, packageName] of Object.entries(PACKAGES_BY_PROGRAM)) {
    if (!directories.some((directory) => existsSync(path.join(directory, program)))) {
      throw new StartupError(`Cannot find ${program} on PATH: install ${packageName}.`);
    }
  }
}
