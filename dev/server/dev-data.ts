import { createHash } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { dropDatabase, ensureDatabase, hasDatabase } from './local-database';

export const DATA_DIRECTORY = path.resolve(import.meta.dirname, '../../data/dev');
const STATE_PATH = path.join(DATA_DIRECTORY, 'state.json');
/** Each clone has its own media directory, so it needs its own database. */
const DATABASE_NAME = `everyroll_dev_${createHash('sha256').update(DATA_DIRECTORY).digest('hex').slice(0, 8)}`;

/** It is first written when the seed has finished. */
export interface DevState {
  datasetId: string;
  clockOffsetMs: number;
}

export async function writeDevState(state: DevState) {
  await writeFile(`${STATE_PATH}.tmp`, JSON.stringify(state));
  await rename(`${STATE_PATH}.tmp`, STATE_PATH);
}

async function readDevState(): Promise<DevState | null> {
  try {
    return JSON.parse(await readFile(STATE_PATH, 'utf8')) as DevState;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

/** Keeps the data of an earlier run if it is complete. `state` is null if the data is empty. */
export async function prepareDevData({ shouldReset }: { shouldReset: boolean }) {
  const state = !shouldReset && (await hasDatabase(DATABASE_NAME)) ? await readDevState() : null;
  if (!state) {
    await rm(DATA_DIRECTORY, { recursive: true, force: true });
    await dropDatabase(DATABASE_NAME);
    await mkdir(DATA_DIRECTORY, { recursive: true });
  }
  return { state, databaseUrl: await ensureDatabase(DATABASE_NAME) };
}
