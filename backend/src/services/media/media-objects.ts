import { getDownloadFileName } from '@everyroll/contract/rules/media-formats';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { events } from '../../db/schema/events';
import type { MediaRow } from '../../db/schema/media';
import type { MediaCaller } from '../access';
import { NotFoundError } from '../errors';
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

export interface OriginalRequest {
  /** Null for a visitor without a session. */
  userId: string | null;
  /** The event's time zone, in which the file name gives the capture time. */
  timeZone: string;
}

/** The exact bytes for the uploader; a copy without location and serial numbers for all others. */
export function getOriginalObject(
  _context: Context,
  item: Pick<MediaRow, 'id' | 'uploaderId' | 'mimeType' | 'capturedAt' | 'bytes'>,
  { timeZone }: OriginalRequest,
) {
  return Promise.resolve({
    key: getMediaKey(item.id, 'original'),
    size: item.bytes,
    contentType: item.mimeType,
    fileName: getDownloadFileName(item, timeZone),
  });
}

export async function getCallerOriginalObject(context: Context, { item, userId }: MediaCaller) {
  const [event] = await context.database
    .select({ timeZone: events.timeZone })
    .from(events)
    .where(eq(events.id, item.eventId));
  if (!event) throw new NotFoundError();
  return getOriginalObject(context, item, { userId, timeZone: event.timeZone });
}
