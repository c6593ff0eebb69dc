import { buffer } from 'node:stream/consumers';

import { addMinutes } from 'date-fns';
import { and, eq, inArray, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction, type Executor, type Transaction } from '../../db/database';
import { recapSegments } from '../../db/schema/recaps';
import { createFilmFormat } from '../../integrations/film/film-format';
import type { SceneSources } from '../../integrations/film/scenes';
import { getMediaKey } from '../media/storage-keys';
import { cancelStorageDeletion, scheduleStorageDeletion } from '../storage-deletions';
import { getSegmentLocation } from './recap-keys';
import type { Segment } from './recap-plans';
import { enqueueRecapBuild } from './recap-schedule';

const WRITE_TIMEOUT_MINUTES = 10;

function encodeSegment(context: Context, { content }: Segment, signal: AbortSignal) {
  const { settings, storage, filmEncoder } = context;
  const format = createFilmFormat(settings);
  if (content.type === 'soundtrack') return filmEncoder.encodeSoundtrack(content, format, signal);
  const sources: SceneSources = {
    readPreview: async (mediaId) =>
      buffer(await storage.readObject(getMediaKey(mediaId, 'preview'))),
    withVideoFile: (mediaId, operation) =>
      storage.withLocalFile(getMediaKey(mediaId, 'video'), operation),
  };
  return filmEncoder.encodeScene(content, format, sources, signal);
}

export async function createSegment(
  context: Context,
  eventId: string,
  segment: Segment,
  signal: AbortSignal,
): Promise<void> {
  const { database, storage, clock } = context;
  const body = await encodeSegment(context, segment, signal);
  const id = crypto.randomUUID();
  const { prefix, key } = getSegmentLocation(eventId, id);
  await scheduleStorageDeletion(
    database,
    [prefix],
    addMinutes(clock.getDate(), WRITE_TIMEOUT_MINUTES),
  );
  await storage.writeObject(key, body);
  await runTransaction(database, async (transaction) => {
    await transaction.insert(recapSegments).values({ id, eventId, hash: segment.hash });
    await cancelStorageDeletion(transaction, prefix);
  });
}

/** Maps each of `hashes` whose segment is stored to its storage key. */
export async function findSegmentKeys(
  executor: Executor,
  eventId: string,
  hashes: string[],
): Promise<Map<string, string>> {
  const rows = await executor
    .select()
    .from(recapSegments)
    .where(and(eq(recapSegments.eventId, eventId), inArray(recapSegments.hash, hashes)));
  return new Map(rows.map(({ id, hash }) => [hash, getSegmentLocation(eventId, id).key]));
}

/** Has segments whose files are lost, as after restoring an older backup, encoded again. */
export async function invalidateLostSegments(context: Context, eventId: string): Promise<void> {
  const { database, storage } = context;
  const rows = await database
    .select()
    .from(recapSegments)
    .where(eq(recapSegments.eventId, eventId));
  for (const { id } of rows) {
    if ((await storage.getObjectSize(getSegmentLocation(eventId, id).key)) !== null) continue;
    await runTransaction(database, async (transaction) => {
      await transaction.delete(recapSegments).where(eq(recapSegments.id, id));
      await enqueueRecapBuild(context, transaction, eventId);
    });
  }
}

export async function deleteUnusedSegments(
  context: Context,
  transaction: Transaction,
  eventId: string,
  usedHashes: string[],
): Promise<void> {
  const rows = await transaction
    .delete(recapSegments)
    .where(
      and(
        eq(recapSegments.eventId, eventId),
        sql`${recapSegments.hash} <> all(${sql.param(usedHashes)})`,
      ),
    )
    .returning();
  const prefixes = rows.map(({ id }) => getSegmentLocation(eventId, id).prefix);
  await scheduleStorageDeletion(transaction, prefixes, context.clock.getDate());
}
