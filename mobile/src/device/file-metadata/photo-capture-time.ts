import { parseExifCaptureTime } from '@everyroll/contract/rules/capture-time';

import type { ByteSource } from './byte-source';
import { readExifTags } from './exif-tags';

export async function readPhotoCaptureTime(
  file: ByteSource,
  timeZone: string,
): Promise<number | null> {
  return parseExifCaptureTime(await readExifTags(file, 'DateTimeOriginal'), timeZone);
}
