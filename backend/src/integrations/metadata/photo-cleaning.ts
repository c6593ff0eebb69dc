import { appendFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DNG_MIME_TYPE, HEIF_MIME_TYPES, type MediaFile } from '../formats/format-detection';
import { BOX_HEADER_BYTES, createBox, eraseBox, listBoxes } from '../formats/iso-boxes';
import { findJpegImages, SEGMENT_HEADER_BYTES } from '../formats/jpeg-segments';
import { HEIF_PICTURE_BOX_TYPES, listHeifPictureBoxes } from '../formats/moving-pictures';
import { UndecodableMediaError } from '../undecodable-media-error';
import { createContainerXmp } from './container-directory';
import { cleanJpeg, isEssentialSegment, type CleaningOptions } from './jpeg-cleaning';
import { extractCleanClip } from './motion-clip';

interface CleaningTask extends CleaningOptions {
  file: Buffer;
  mimeType: string;
  outputPath: string;
}

/** An embedded preview has EXIF of its own. Zeroing it keeps every offset in the file valid. */
function eraseEmbeddedJpegMetadata(file: Buffer): void {
  for (const { segments } of findJpegImages(file)) {
    for (const segment of segments) {
      if (!isEssentialSegment(segment)) segment.fill(0, SEGMENT_HEADER_BYTES);
    }
  }
}

/** Erases the vendor boxes among those of the picture, and returns the offset where those end. */
function eraseVendorBoxes(file: Buffer): number {
  const pictureEnd = listHeifPictureBoxes(file).at(-1)?.end ?? 0;
  for (const box of listBoxes(file)) {
    if (box.end <= pictureEnd && !HEIF_PICTURE_BOX_TYPES.includes(box.type)) eraseBox(file, box);
  }
  return pictureEnd;
}

async function writeCleanHeif({ file, mimeType, outputPath, tagEditor, keepsClip }: CleaningTask) {
  const workDirectory = path.dirname(outputPath);
  const picture = file.subarray(0, eraseVendorBoxes(file));
  eraseEmbeddedJpegMetadata(picture);
  await writeFile(outputPath, picture);
  const clip = keepsClip && (await extractCleanClip(file.subarray(picture.length), workDirectory));
  if (!clip) return tagEditor.stripTags(outputPath);

  const xmpPath = path.join(workDirectory, 'container.xmp');
  await writeFile(
    xmpPath,
    createContainerXmp({ mimeType, paddingBytes: BOX_HEADER_BYTES, clipBytes: clip.length }),
  );
  await tagEditor.stripTags(outputPath, xmpPath);
  await appendFile(outputPath, createBox('mpvd', clip));
}

async function writeStrippedCopy({ file, mimeType, outputPath, tagEditor }: CleaningTask) {
  if (mimeType === DNG_MIME_TYPE) eraseEmbeddedJpegMetadata(file);
  await writeFile(outputPath, file);
  await tagEditor.stripTags(outputPath);
}

/** Resolves to false if the copy at `outputPath` would not differ from the photo. */
export async function writeCleanPhoto(
  { filePath, mimeType }: MediaFile,
  outputPath: string,
  options: CleaningOptions,
): Promise<boolean> {
  const file = await readFile(filePath);
  if (mimeType === 'image/jpeg') {
    const cleanFile = await cleanJpeg(file, path.dirname(outputPath), options);
    if (cleanFile.equals(file)) return false;
    await writeFile(outputPath, cleanFile);
    return true;
  }

  // These formats are edited, not rebuilt, so the result is checked before anyone receives it.
  const task = { ...options, file, mimeType, outputPath };
  await (HEIF_MIME_TYPES.includes(mimeType) ? writeCleanHeif(task) : writeStrippedCopy(task));
  const privateTags = await options.tagEditor.listPrivateTags(outputPath);
  if (privateTags.length > 0) {
    const cause = new Error(`Private tags remain after cleaning: ${privateTags.join(', ')}`);
    throw new UndecodableMediaError('unsupported', { cause });
  }
  return true;
}
