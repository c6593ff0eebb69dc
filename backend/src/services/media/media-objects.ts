import { findMediaFormat, getDownloadFileName } from '@everyroll/contract/rules/media-formats';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { events } from '../../db/schema/events';
import type { MediaRow } from '../../db/schema/media';
import { UndecodableMediaError } from '../../integrations/undecodable-media-error';
import type { MediaCaller } from '../access';
import { NotFoundError, RequestError } from '../errors';
import { findItemOrPurgeFiles } from './media-deletion';
import { getMediaKey } from './storage-keys';

const RENDITION_CONTENT_TYPES = {
  thumbnail: 'image/jpeg',
  preview: 'image/jpeg',
  video: 'video/mp4',
};

export type Rendition = keyof typeof RENDITION_CONTENT_TYPES;

/** Renditions carry no metadata, so everyone who may see the item gets the same object. */
export function getRenditionObject(mediaId: string, rendition: Rendition) {
  return { key: getMediaKey(mediaId, rendition), contentType: RENDITION_CONTENT_TYPES[rendition] };
}

interface OriginalRequest {
  userId: string;
  /** The event's time zone, in which the file name gives the capture time. */
  timeZone: string;
}

function getExactOriginal(item: MediaRow) {
  return { key: getMediaKey(item.id, 'original'), size: item.bytes };
}

async function storeCleanOriginal(context: Context, item: MediaRow, targetKey: string) {
  const format = findMediaFormat(item.mimeType);
  if (!format) throw new NotFoundError();
  const request = {
    storage: context.storage,
    sourceKey: getExactOriginal(item).key,
    targetKey,
    format,
    keepsClip: item.hasModeratedClip,
  };
  try {
    return await context.metadataRemover.storeCleanCopy(request);
  } catch (error) {
    if (!(error instanceof UndecodableMediaError)) throw error;
    context.logger.warn({ err: error, mediaId: item.id }, 'Failed to clean an original');
    throw new RequestError(
      409,
      'original_unavailable',
      'The location could not be removed from this file, so only its sender can download the original.',
    );
  }
}

async function getCleanOriginal(context: Context, item: MediaRow) {
  const key = getMediaKey(item.id, 'clean-original');
  const storedSize = await context.storage.getObjectSize(key);
  if (storedSize !== null) return { key, size: storedSize };

  const isCopyStored = await storeCleanOriginal(context, item, key);
  if (!isCopyStored) return getExactOriginal(item);
  await findItemOrPurgeFiles(context, item.id);
  const size = await context.storage.getObjectSize(key);
  if (size === null) throw new NotFoundError();
  return { key, size };
}

/** The exact bytes for the uploader; a copy without location and serial numbers for all others. */
export async function getOriginalObject(
  context: Context,
  item: MediaRow,
  { userId, timeZone }: OriginalRequest,
) {
  const object =
    userId === item.uploaderId ? getExactOriginal(item) : await getCleanOriginal(context, item);
  return { ...object, contentType: item.mimeType, fileName: getDownloadFileName(item, timeZone) };
}

export async function getCallerOriginalObject(context: Context, { item, userId }: MediaCaller) {
  const [event] = await context.database
    .select({ timeZone: events.timeZone })
    .from(events)
    .where(eq(events.id, item.eventId));
  if (!event) throw new NotFoundError();
  return getOriginalObject(context, item, { userId, timeZone: event.timeZone });
}
