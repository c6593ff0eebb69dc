import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { UndecodableMediaError } from '../undecodable-media-error';
import { writeCleanMp4 } from './mp4-cleaning';

/** An MP4 file starts with the 4-byte size of its `ftyp` box. */
const BOX_SIZE_BYTES = 4;

/**
 * Finds a motion photo's clip in `trailer`, the bytes after its picture, and resolves to a copy
 * without metadata. Resolves to null if there is no clip that can be read.
 */
export async function extractCleanClip(
  trailer: Buffer,
  workDirectory: string,
): Promise<Buffer | null> {
  const clipOffset = trailer.indexOf('ftyp') - BOX_SIZE_BYTES;
  if (clipOffset < 0) return null;
  const filePath = path.join(workDirectory, 'source-clip');
  const outputPath = path.join(workDirectory, 'clean-clip');
  await writeFile(filePath, trailer.subarray(clipOffset));
  try {
    await writeCleanMp4(filePath, outputPath);
    return await readFile(outputPath);
  } catch (error) {
    if (error instanceof UndecodableMediaError) return null;
    throw error;
  }
}
