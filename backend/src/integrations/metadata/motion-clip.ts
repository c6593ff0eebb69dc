import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { findMotionClip } from '../formats/moving-pictures';
import { UndecodableMediaError } from '../undecodable-media-error';
import { writeCleanMp4 } from './mp4-cleaning';

/**
 * Finds a motion photo's clip in `trailer`, the bytes after its picture, and resolves to a copy
 * without metadata. Resolves to null if there is no clip that can be read.
 */
export async function extractCleanClip(
  trailer: Buffer,
  workDirectory: string,
): Promise<Buffer | null> {
  const clip = findMotionClip(trailer);
  if (!clip) return null;
  const filePath = path.join(workDirectory, 'source-clip');
  const outputPath = path.join(workDirectory, 'clean-clip');
  await writeFile(filePath, clip);
  try {
    await writeCleanMp4(filePath, outputPath);
    return await readFile(outputPath);
  } catch (error) {
    if (error instanceof UndecodableMediaError) return null;
    throw error;
  }
}
