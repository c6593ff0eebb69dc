// The built server, with a storage and a moderator that fail while a flag file exists. It runs no
// model, since the models would take most of the CPU time and their results are not checked.
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';

import type * as IntegrationsModule from '@everyroll/backend/integrations/integrations';
import type { Moderator } from '@everyroll/backend/integrations/moderation/moderator';
import type { Storage } from '@everyroll/backend/integrations/storage/storage';
import type * as ServerProcessModule from '@everyroll/backend/server-process';

import { createFakeModerator, createFakeTagger } from '../fake-engines';

const STALL_POLL_INTERVAL_MS = 50;

/** The server sets `has-stalled`, and the fault run sets the others. */
export type FaultFlag = 'disk-full' | 'moderation-outage' | 'stalled-writes' | 'has-stalled';

type ObjectBody = Parameters<Storage['writeObject']>[1];

function getFlagPath(flag: FaultFlag): string {
  return path.join(process.env.FAULT_FLAG_DIRECTORY ?? '', flag);
}

function isFlagSet(flag: FaultFlag): boolean {
  return existsSync(getFlagPath(flag));
}

async function stallWrite() {
  writeFileSync(getFlagPath('has-stalled'), '');
  while (isFlagSet('stalled-writes')) await delay(STALL_POLL_INTERVAL_MS);
}

/** Interrupts a write after its first bytes have reached the storage. */
async function* injectWriteFaults(body: ObjectBody): AsyncGenerator<Uint8Array> {
  for await (const chunk of body instanceof Uint8Array ? [body] : body) {
    yield chunk;
    if (isFlagSet('stalled-writes')) await stallWrite();
    if (isFlagSet('disk-full')) {
      throw Object.assign(new Error('ENOSPC: no space left on device'), { code: 'ENOSPC' });
    }
  }
}

function createFaultyStorage(storage: Storage): Storage {
  return {
    ...storage,
    writeObject: (key, body) => storage.writeObject(key, injectWriteFaults(body)),
  };
}

function createFaultyModerator(moderator: Moderator): Moderator {
  return {
    ...moderator,
    async classifyImage(pixels) {
      if (isFlagSet('moderation-outage')) throw new Error('Moderation engine is unavailable');
      return moderator.classifyImage(pixels);
    },
  };
}

function importBuiltModule<Module>(fileName: string): Promise<Module> {
  return import(pathToFileURL(path.resolve('backend/dist', fileName)).href);
}

const { runServerProcess } =
  await importBuiltModule<typeof ServerProcessModule>('server-process.js');
const { createIntegrations } = await importBuiltModule<typeof IntegrationsModule>(
  'integrations/integrations.js',
);

await runServerProcess((settings) => {
  const integrations = createIntegrations(settings);
  return {
    ...integrations,
    storage: createFaultyStorage(integrations.storage),
    moderator: createFaultyModerator(createFakeModerator()),
    tagger: createFakeTagger(),
  };
});
