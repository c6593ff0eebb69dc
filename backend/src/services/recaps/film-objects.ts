import { addHours } from 'date-fns';
import pLimit from 'p-limit';

import type { Context } from '../../context';
import type { Film } from '../../db/schema/recaps';
import { joinFilm } from '../../integrations/film/film-joiner';
import { NotFoundError } from '../errors';
import { scheduleStorageDeletion } from '../storage-deletions';
import { getFilmLocation } from './recap-keys';
import { findSegmentKeys, invalidateLostSegments } from './segment-cache';

const RETENTION_HOURS = 12;
const limitJoins = pLimit(2);

async function writeFilmObject(context: Context, eventId: string, film: Film, key: string) {
  const keysByHash = await findSegmentKeys(context.database, eventId, film.segmentHashes);
  const [soundtrackKey, ...sceneKeys] = film.segmentHashes.flatMap(
    (hash) => keysByHash.get(hash) ?? [],
  );
  // The film was withdrawn while this request waited, or a lost segment is being encoded again.
  if (!soundtrackKey || sceneKeys.length + 1 < film.segmentHashes.length) throw new NotFoundError();
  await joinFilm({
    soundtrackKey,
    sceneKeys,
    readSegment: (segmentKey) => context.storage.readObject(segmentKey),
    consumeFilm: (body) => context.storage.writeObject(key, body),
  }).catch(async (error: unknown) => {
    await invalidateLostSegments(context, eventId);
    throw error;
  });
}

/**
 * Resolves to the film's stored file. The file is joined on the first request and purged some hours
 * after the last one, so that hundreds of personal recaps take no more space than their segments.
 */
export async function getFilmObject(context: Context, eventId: string, film: Film) {
  const { database, storage, clock } = context;
  const { prefix, key } = getFilmLocation(eventId, film.id);
  const isMissing = async () => (await storage.getObjectSize(key)) === null;
  const extendRetention = () =>
    scheduleStorageDeletion(database, [prefix], addHours(clock.getDate(), RETENTION_HOURS));

  await extendRetention();
  if (await isMissing()) {
    await limitJoins(async () => {
      if (await isMissing()) await writeFilmObject(context, eventId, film, key);
    });
    // If the film was withdrawn during the join, its purge may have run before the file existed.
    await extendRetention();
  }
  return { key, contentType: 'video/mp4' };
}
