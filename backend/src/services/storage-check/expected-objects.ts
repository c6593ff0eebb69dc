import { createHash } from 'node:crypto';
import { pipeline } from 'node:stream/promises';

import { eq, gt } from 'drizzle-orm';
import { compact, mapAsync } from 'es-toolkit';

import type { Storage } from '../../integrations/storage/storage';
import { OBJECT_SOURCES, type ExpectedObject, type ObjectSource } from './object-sources';
import type { CheckContext, CheckedBatch, StorageProblem } from './storage-problem';

const READ_CONCURRENCY = 8;

async function hashObject(storage: Storage, key: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(await storage.readObject(key), hash);
  return hash.digest('hex');
}

async function inspectObject(
  storage: Storage,
  { key, bytes, contentHash }: ExpectedObject,
  verifiesHashes: boolean,
): Promise<StorageProblem['kind'] | null> {
  const storedBytes = await storage.getObjectSize(key);
  if (storedBytes === null) return 'missing';
  if (bytes === undefined ? storedBytes === 0 : storedBytes !== bytes) return 'wrong-size';
  if (!verifiesHashes || !contentHash) return null;
  const storedHash = await hashObject(storage, key).catch(() => null);
  if (storedHash === null) return 'unreadable';
  return storedHash === contentHash ? null : 'wrong-hash';
}

async function findProblem(
  { database, storage }: CheckContext,
  source: ObjectSource,
  object: ExpectedObject,
  verifiesHashes: boolean,
): Promise<StorageProblem | null> {
  const kind = await inspectObject(storage, object, verifiesHashes);
  if (!kind) return null;
  // A running server may have deleted the row and purged its objects since the row was read.
  const currentObjects = await source.listObjects(database, eq(source.idColumn, object.id));
  const isRequired = currentObjects.some(
    ({ key, isOptional }) => key === object.key && !isOptional,
  );
  return isRequired ? { kind, key: object.key } : null;
}

/** Checks that every object that the database requires is stored and intact. */
export async function* checkExpectedObjects(
  context: CheckContext,
  verifiesHashes: boolean,
): AsyncGenerator<CheckedBatch> {
  for (const source of OBJECT_SOURCES) {
    let lastId: string | undefined;
    do {
      const isAfterLastBatch = lastId ? gt(source.idColumn, lastId) : undefined;
      const objects = await source.listObjects(context.database, isAfterLastBatch);
      const problems = await mapAsync(
        objects.filter((object) => !object.isOptional),
        (object) => findProblem(context, source, object, verifiesHashes),
        { concurrency: READ_CONCURRENCY },
      );
      yield { objectCount: problems.length, problems: compact(problems) };
      lastId = objects.at(-1)?.id;
    } while (lastId);
  }
}
