import { tz } from '@date-fns/tz';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

const EXIF_TIME_FORMAT = 'yyyy:MM:dd HH:mm:ss';
const UTC_OFFSET_PATTERN = /^[+-]\d\d:\d\d$/;

/** Unparsed EXIF tag values. `OffsetTime` is left out: it belongs to the time of the last edit. */
export interface ExifTimeTags {
  DateTimeOriginal?: string;
  OffsetTimeOriginal?: string;
}

/** Returns the capture timestamp, reading a time without an offset in `timeZone`, or null. */
export function parseExifCaptureTime(tags: ExifTimeTags, timeZone: string): number | null {
  const localTime = tags.DateTimeOriginal?.trim() ?? '';
  const offset = tags.OffsetTimeOriginal?.trim() ?? '';
  const date = UTC_OFFSET_PATTERN.test(offset)
    ? parse(localTime + offset, `${EXIF_TIME_FORMAT}xxx`, 0)
    : parse(localTime, EXIF_TIME_FORMAT, 0, { in: tz(timeZone) });
  return isValid(date) ? date.getTime() : null;
}
