import { attemptAsync } from 'es-toolkit';
import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, png, tiff, webp } from 'exifreader/formats';
import { DateTimeOriginal, Model, OffsetTimeOriginal } from 'exifreader/tags/exif';

import type { ByteSource } from './byte-source';

/** JPEG and most HEIC files hold their EXIF data within this prefix. */
const HEADER_BYTES = 256 * 1024;
/** WebP, PNG and some HEIC files hold it after the pixels. */
const MAX_READ_BYTES = 48 * 1024 ** 2;

type ExifTags = Partial<Record<'DateTimeOriginal' | 'Model' | 'OffsetTimeOriginal', string>>;

const exifReader = createReader({
  formats: [avif, heic, jpeg, png, tiff, webp],
  tags: [DateTimeOriginal, Model, OffsetTimeOriginal],
});

async function parsePrefix(file: ByteSource, byteCount: number): Promise<ExifTags> {
  const buffer = await file.slice(0, byteCount).arrayBuffer();
  const [, tags] = await attemptAsync(() => exifReader.load(buffer));
  return {
    DateTimeOriginal: tags?.exif?.DateTimeOriginal?.description,
    Model: tags?.exif?.Model?.description,
    OffsetTimeOriginal: tags?.exif?.OffsetTimeOriginal?.description,
  };
}

/** Reads beyond the file's header only if the header lacks `requiredTag`. */
export async function readExifTags(
  file: ByteSource,
  requiredTag: keyof ExifTags,
): Promise<ExifTags> {
  const headerTags = await parsePrefix(file, HEADER_BYTES);
  const isComplete = headerTags[requiredTag] !== undefined || file.size <= HEADER_BYTES;
  return isComplete ? headerTags : parsePrefix(file, MAX_READ_BYTES);
}
