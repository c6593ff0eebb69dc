import { mkdtemp, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { HOUR_MS } from '@everyroll/contract/limits';

const NAME_PREFIX = 'everyroll-work-';
/** Covers directories whose process id has been reused, as it always is in a container. */
const MAX_IDLE_MS = 12 * HOUR_MS;

/** Gives `operation` an empty private directory, which is removed once it settles. */
export async function withTemporaryDirectory<T>(
  operation: (directory: string) => Promise<T>,
): Promise<T> {
  const directory = await mkdtemp(path.join(tmpdir(), `${NAME_PREFIX}${process.pid}-`));
  try {
    return await operation(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Gives `operation` a file with `content`, alone in a directory that is removed once it settles. */
export function withTemporaryFile<T>(
  content: Uint8Array | AsyncIterable<Uint8Array>,
  operation: (filePath: string) => Promise<T>,
): Promise<T> {
  return withTemporaryDirectory(async (directory) => {
    const filePath = path.join(directory, 'file');
    await writeFile(filePath, content);
    return operation(filePath);
  });
}

function isProcessRunning(processId: number): boolean {
  try {
    return process.kill(processId, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code !== 'ESRCH';
  }
}

/** A long encode appends to one file, which does not change the time of its directory. */
async function isIdle(directory: string): Promise<boolean> {
  for (const name of ['.', ...(await readdir(directory).catch(() => []))]) {
    const stats = await stat(path.join(directory, name)).catch(() => null);
    if (stats && Date.now() - stats.mtimeMs < MAX_IDLE_MS) return false;
  }
  return true;
}

/** Removes the directories that killed processes of this user left on this machine. */
export async function removeAbandonedDirectories(): Promise<void> {
  const names = (await readdir(tmpdir())).filter((name) => name.startsWith(NAME_PREFIX));
  for (const name of names) {
    const directory = path.join(tmpdir(), name);
    const stats = await stat(directory).catch(() => null);
    if (!stats || stats.uid !== process.getuid?.()) continue;
    const processId = Number.parseInt(name.slice(NAME_PREFIX.length));
    if (!isProcessRunning(processId) || (await isIdle(directory))) {
      await rm(directory, { recursive: true, force: true });
    }
  }
}
