import { parseExifCaptureTime, type ExifTimeTags } from '@everyroll/contract/rules/capture-time';
import { attempt } from 'es-toolkit';
import ExifReader from 'exifreader';

import type { ByteSource } from './byte-source';

/** JPEG and most HEIC files hold their EXIF data within this prefix. */
const HEADER_BYTES = 256 * 1024;
/** WebP, PNG and some HEIC files hold it after the pixels. */
const MAX_READ_BYTES = 48 * 1024 ** 2;

async function readTimeTags(file: ByteSource, byteCount: number): Promise<ExifTimeTags> {
  const buffer = await file.slice(0, byteCount).arrayBuffer();
  const [, tags] = attempt(() =>
    ExifReader.load(buffer, { expanded: true, includeTags: { exif: true } }),
  );
  return {
    DateTimeOriginal: tags?.exif?.DateTimeOriginal?.description,
    OffsetTimeOriginal: tags?.exif?.OffsetTimeOriginal?.description,
  };
}

export async function readPhotoCaptureTime(
  file: ByteSource,
  timeZone: string,
): Promise<number | null> {
  const headerTags = await readTimeTags(file, HEADER_BYTES);
  const isComplete = headerTags.DateTimeOriginal !== undefined || file.size <= HEADER_BYTES;
  const tags = isComplete ? headerTags : await readTimeTags(file, MAX_READ_BYTES);
  return parseExifCaptureTime(tags, timeZone);
}
