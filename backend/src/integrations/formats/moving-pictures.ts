import { readFile } from 'node:fs/promises';

import type { Demuxer } from '../ffmpeg/ffmpeg';
import { HEIF_MIME_TYPES, type MediaFile } from './format-detection';
import { listBoxes, renameToFreeBox, type Box } from './iso-boxes';
import { parseJpegImage } from './jpeg-segments';
import { endsWithJpegEndMarker } from './truncation';

export const HEIF_PICTURE_BOX_TYPES = ['ftyp', 'meta', 'moov', 'mdat'];
/** An MP4 file starts with the 4-byte size of its `ftyp` box. */
const BOX_SIZE_BYTES = 4;
/** The length and type of the chunk that makes a PNG an animation. */
const ANIMATION_CONTROL_CHUNK_HEADER = '\0\0\0\x08acTL';

/** Lists the boxes of a HEIF file that are neither a vendor's nor those of an appended clip. */
export function listHeifPictureBoxes(file: Buffer): Box[] {
  const boxes = listBoxes(file);
  const clipStart = boxes.find((box) => box.type === 'ftyp' && box.start > 0)?.start ?? file.length;
  return boxes.filter((box) => box.end <= clipStart && HEIF_PICTURE_BOX_TYPES.includes(box.type));
}

/** Finds a motion photo's MP4 clip in `trailer`, the bytes after its picture. */
export function findMotionClip(trailer: Buffer): Buffer | null {
  const clipOffset = trailer.indexOf('ftyp') - BOX_SIZE_BYTES;
  return clipOffset < 0 ? null : trailer.subarray(clipOffset);
}

export async function readMotionClip({ filePath, mimeType }: MediaFile): Promise<Buffer | null> {
  const isJpeg = mimeType === 'image/jpeg';
  // A clip is the last part of its file, so a plain JPEG does not have to be read.
  const canHaveClip = isJpeg
    ? !(await endsWithJpegEndMarker(filePath))
    : HEIF_MIME_TYPES.includes(mimeType);
  if (!canHaveClip) return null;
  const file = await readFile(filePath);
  const picture = isJpeg ? parseJpegImage(file) : listHeifPictureBoxes(file).at(-1);
  return picture ? findMotionClip(file.subarray(picture.end)) : null;
}

/** Reads an animated PNG or a HEIF image sequence as ffmpeg's input. Other files give null. */
export async function readAnimation({
  filePath,
  mimeType,
}: MediaFile): Promise<{ content: Buffer; demuxer: Demuxer } | null> {
  if (mimeType !== 'image/png' && !HEIF_MIME_TYPES.includes(mimeType)) return null;
  const content = await readFile(filePath);
  if (mimeType === 'image/png') {
    return content.includes(ANIMATION_CONTROL_CHUNK_HEADER) ? { content, demuxer: 'apng' } : null;
  }
  if (!listHeifPictureBoxes(content).some((box) => box.type === 'moov')) return null;
  // ffmpeg ignores the sequence if the leading `ftyp` box declares a still picture.
  renameToFreeBox(content);
  return { content, demuxer: 'mov' };
}
