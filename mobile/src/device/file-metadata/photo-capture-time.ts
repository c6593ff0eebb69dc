import { parseExifCaptureTime, type ExifTimeTags } from '@everyroll/contract/rules/capture-time';
import { attemptAsync } from 'es-toolkit';
import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, png, tiff, webp } from 'exifreader/formats';
import { DateTimeOriginal, OffsetTimeOriginal } from 'exifreader/tags/exif';

import type { ByteSource } from './byte-source';

/** JPEG and most HEIC files hold their EXIF data within this prefix. */
const HEADER_BYTES = 256 * 1024;
/** WebP, PNG and some HEIC files hold it after the pixels. */
const MAX_READ_BYTES = 48 * 1024 ** 2;

const exifReader = createReader({
  formats: [avif, heic, jpeg, png, tiff, webp],
  tags: [DateTimeOriginal, OffsetTimeOriginal],
});

async function readTimeTags(file: ByteSource, byteCount: number): Promise<ExifTimeTags> {
  const buffer = await file.slice(0, byteCount).arrayBuffer();
  const [, tags] = await attemptAsync(() => exifReader.load(buffer));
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
