import { readFile } from 'node:fs/promises';

import { maxBy, range } from 'es-toolkit';
import exifr from 'exifr';
import sharp from 'sharp';

import { UndecodableMediaError } from '../undecodable-media-error';
import type { PhotoSource } from './photo-source';

const MAX_SUBIMAGE_COUNT = 16;

async function hasDngVersion(filePath: string): Promise<boolean> {
  const file = await readFile(filePath);
  const tags: unknown = await exifr.parse(file, ['DNGVersion']).catch(() => undefined);
  return tags instanceof Object && 'DNGVersion' in tags;
}

async function openSubimage(file: PhotoSource, index: number): Promise<PhotoSource | null> {
  const inputOptions = { ...file.inputOptions, tiff: { subifd: index } };
  // Raw sensor data and masks use sample formats that sharp refuses to open.
  const metadata = await sharp(file.filePath, inputOptions)
    .metadata()
    .catch(() => null);
  // Only the first image has an orientation, which applies to all of them.
  const { orientation } = file.metadata;
  return metadata && { ...file, inputOptions, metadata: { ...metadata, orientation } };
}

/** Selects the largest of the developed RGB pictures that a DNG holds beside its sensor data. */
export async function findDngPreview(file: PhotoSource): Promise<PhotoSource> {
  if (!(await hasDngVersion(file.filePath))) throw new UndecodableMediaError('unsupported');
  const subimageCount = Math.min(file.metadata.subifds ?? 0, MAX_SUBIMAGE_COUNT);
  const subimages = await Promise.all(
    range(subimageCount).map((index) => openSubimage(file, index)),
  );
  const previews = [file, ...subimages]
    .filter((image) => image !== null)
    .filter(({ metadata }) => metadata.space === 'srgb' && metadata.channels === 3);
  const preview = maxBy(previews, ({ metadata }) => metadata.width * metadata.height);
  if (!preview) throw new UndecodableMediaError('unsupported');
  return preview;
}
