import { MAX_PHOTO_PIXELS } from '@everyroll/contract/limits';
import sharp, { type Metadata, type SharpOptions } from 'sharp';

import { detectMediaFormat, DNG_MIME_TYPE, readFileSample } from '../formats/format-detection';
import { isFileTruncated } from '../formats/truncation';
import { UndecodableMediaError } from '../undecodable-media-error';
import { findDngPreview } from './dng-preview';
import type { Size } from './imaging';

export interface PhotoSource {
  filePath: string;
  mimeType: string;
  /** The options with which sharp opens the picture that `metadata` describes. */
  inputOptions: SharpOptions;
  metadata: Metadata;
}

/** `openPhoto` applies the pixel limit itself, to tell it apart from other failures. */
const INPUT_OPTIONS: SharpOptions = { limitInputPixels: false };
/** EXIF orientations from this one on turn the picture by a quarter. */
const FIRST_TRANSPOSED_ORIENTATION = 5;

export async function detectPhotoType(filePath: string): Promise<string> {
  const format = await detectMediaFormat(await readFileSample(filePath));
  if (format?.kind !== 'photo') throw new UndecodableMediaError('unsupported');
  return format.mimeType;
}

export async function openPhoto(filePath: string, mimeType: string): Promise<PhotoSource> {
  const metadata = await sharp(filePath, INPUT_OPTIONS)
    .metadata()
    .catch((cause: unknown) => {
      throw new UndecodableMediaError('damaged', { cause });
    });
  const file = { filePath, mimeType, inputOptions: INPUT_OPTIONS, metadata };
  const source = mimeType === DNG_MIME_TYPE ? await findDngPreview(file) : file;
  if (source.metadata.width * source.metadata.height > MAX_PHOTO_PIXELS) {
    throw new UndecodableMediaError('photo_too_large');
  }
  return source;
}

export async function inspectPhoto(filePath: string): Promise<Size> {
  const mimeType = await detectPhotoType(filePath);
  if (await isFileTruncated(filePath, mimeType)) throw new UndecodableMediaError('truncated');
  const { width, height, orientation = 1 } = (await openPhoto(filePath, mimeType)).metadata;
  return orientation < FIRST_TRANSPOSED_ORIENTATION
    ? { width, height }
    : { width: height, height: width };
}
