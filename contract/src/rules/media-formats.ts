import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

import type { MediaKind } from '../media';
import { toTimestamp, type Instant } from './time-range';

export interface MediaFormat {
  mimeType: string;
  kind: MediaKind;
  extension: string;
}

/** Starts the name of every file that is saved from an album. */
export const SAVED_FILE_PREFIX = 'Everyroll-';

const MEDIA_FORMATS: MediaFormat[] = [
  { mimeType: 'image/jpeg', kind: 'photo', extension: 'jpg' },
  { mimeType: 'image/heic', kind: 'photo', extension: 'heic' },
  { mimeType: 'image/heif', kind: 'photo', extension: 'heif' },
  { mimeType: 'image/avif', kind: 'photo', extension: 'avif' },
  { mimeType: 'image/png', kind: 'photo', extension: 'png' },
  { mimeType: 'image/webp', kind: 'photo', extension: 'webp' },
  { mimeType: 'image/gif', kind: 'photo', extension: 'gif' },
  { mimeType: 'image/x-adobe-dng', kind: 'photo', extension: 'dng' },
  { mimeType: 'video/mp4', kind: 'video', extension: 'mp4' },
  { mimeType: 'video/quicktime', kind: 'video', extension: 'mov' },
  { mimeType: 'video/webm', kind: 'video', extension: 'webm' },
];

export function findMediaFormat(mimeType: string): MediaFormat | undefined {
  return MEDIA_FORMATS.find((mediaFormat) => mediaFormat.mimeType === mimeType);
}

/** A name such as `Everyroll-20270612-143005-1f0c9a2b.jpg`, which sorts by local capture time. */
export function getDownloadFileName(
  item: { id: string; capturedAt: Instant; mimeType: string },
  timeZone: string,
): string {
  const localTime = format(toTimestamp(item.capturedAt), 'yyyyMMdd-HHmmss', { in: tz(timeZone) });
  const extension = findMediaFormat(item.mimeType)?.extension ?? 'bin';
  return `${SAVED_FILE_PREFIX}${localTime}-${item.id.slice(0, 8)}.${extension}`;
}
