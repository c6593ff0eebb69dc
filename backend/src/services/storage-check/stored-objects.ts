import { setTimeout as delay } from 'node:timers/promises';

import { idSchema } from '@everyroll/contract/fields';
import { inArray, sql } from 'drizzle-orm';
import { chunk, uniq } from 'es-toolkit';

import { runTransaction, type Executor } from '../../db/database';
import { storageDeletions } from '../../db/schema/system';
import { BATCH_SIZE, OBJECT_SOURCES } from './object-sources';
import type { CheckContext, CheckedBatch } from './storage-problem';

/** The temporary file of a write in progress grows or disappears within this time. */
const CONFIRMATION_DELAY_MS = 2000;

/** For `a/b/c`, returns `a`, `a/b` and `a/b/c`. */
function listPrefixes(key: string): string[] {
  const segments = key.split('/');
  return segments.map((_segment, index) => segments.slice(0, index + 1).join('/'));
}

async function listOwnedKeys(executor: Executor, keys: string[]): Promise<string[]> {
  const segments = uniq(keys.flatMap((key) => key.split('/')));
  const ids = segments.filter((segment) => idSchema.safeParse(segment).success);
  const ownedKeys = [];
  for (const idBatch of chunk(ids, BATCH_SIZE)) {
    for (const source of OBJECT_SOURCES) {
      const objects = await source.listObjects(executor, inArray(source.idColumn, idBatch));
      ownedKeys.push(...objects.map((object) => object.key));
    }
  }
  return ownedKeys;
}

/** Returns those of `keys` that no row owns and no scheduled deletion covers. */
function selectUnreferencedKeys({ database }: CheckContext, keys: string[]): Promise<string[]> {
  return runTransaction(database, async (transaction) => {
    // One snapshot, because a commit can pass an object between its row and a scheduled deletion.
    await transaction.execute(sql`set transaction isolation level repeatable read, read only`);
    const deletions = await transaction
      .select()
      .from(storageDeletions)
      .where(inArray(storageDeletions.prefix, uniq(keys.flatMap(listPrefixes))));
    const references = new Set([
      ...deletions.map((deletion) => deletion.prefix),
      ...(await listOwnedKeys(transaction, keys)),
    ]);
    return keys.filter((key) => !listPrefixes(key).some((prefix) => references.has(prefix)));
  });
}

async function checkBatch(context: CheckContext, keys: string[]): Promise<CheckedBatch> {
  const unreferencedKeys = await selectUnreferencedKeys(context, keys);
  const getSizes = () =>
    Promise.all(unreferencedKeys.map((key) => context.storage.getObjectSize(key)));
  const initialSizes = await getSizes();
  if (initialSizes.some((size) => size !== null)) await delay(CONFIRMATION_DELAY_MS);
  const finalSizes = await getSizes();
  const orphanKeys = unreferencedKeys.filter(
    (_key, index) => finalSizes[index] !== null && finalSizes[index] === initialSizes[index],
  );
  return { objectCount: keys.length, problems: orphanKeys.map((key) => ({ kind: 'orphan', key })) };
}

/** Checks that the database accounts for every stored object. */
export async function* checkStoredObjects(context: CheckContext): AsyncGenerator<CheckedBatch> {
  const keys: string[] = [];
  for await (const key of context.storage.listKeys('')) {
    keys.push(key);
    if (keys.length === BATCH_SIZE) yield await checkBatch(context, keys.splice(0));
  }
  if (keys.length > 0) yield await checkBatch(context, keys);
}
