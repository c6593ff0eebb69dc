import { open, readFile, stat } from 'node:fs/promises';

import { DNG_MIME_TYPE, readFileSample } from './format-detection';
import { listFileBoxes } from './iso-boxes';
import { parseJpegImage } from './jpeg-segments';

const INDEX_BOX_TYPES = ['meta', 'moov'];
const ESSENTIAL_BOX_TYPES = [...INDEX_BOX_TYPES, 'moof', 'mdat'];
const JPEG_END = Buffer.of(0xff, 0xd9);
const PNG_END_CHUNK = Buffer.from('0000000049454e44ae426082', 'hex');
/** The terminator of the last data block, then the trailer. */
const GIF_END = Buffer.of(0x00, 0x3b);
const GIF_END_SEARCH_BYTES = 32;
const RIFF_HEADER_BYTES = 8;
const MATROSKA_SEGMENT_ID = Buffer.of(0x18, 0x53, 0x80, 0x67);

async function readFileEnd(filePath: string, byteCount: number): Promise<Buffer> {
  const file = await open(filePath);
  try {
    const position = Math.max(0, (await file.stat()).size - byteCount);
    const { buffer, bytesRead } = await file.read({ buffer: Buffer.alloc(byteCount), position });
    return buffer.subarray(0, bytesRead);
  } finally {
    await file.close();
  }
}

export async function endsWithJpegEndMarker(filePath: string): Promise<boolean> {
  return JPEG_END.equals(await readFileEnd(filePath, JPEG_END.length));
}

async function isJpegTruncated(filePath: string): Promise<boolean> {
  // Only a file with a trailer, such as a motion clip, has to be read whole.
  if (await endsWithJpegEndMarker(filePath)) return false;
  return parseJpegImage(await readFile(filePath)) === null;
}

async function isBoxFileTruncated(filePath: string): Promise<boolean> {
  const boxes = await listFileBoxes(filePath);
  // Some cameras append data that is not a box, so only an essential box counts as cut short.
  return (
    boxes.some((box) => box.isTruncated && ESSENTIAL_BOX_TYPES.includes(box.type)) ||
    !boxes.some((box) => INDEX_BOX_TYPES.includes(box.type))
  );
}

async function isMatroskaTruncated(filePath: string): Promise<boolean> {
  const header = await readFileSample(filePath);
  const segmentOffset = header.indexOf(MATROSKA_SEGMENT_ID);
  const sizeOffset = segmentOffset + MATROSKA_SEGMENT_ID.length;
  const contentOffset = sizeOffset + 8;
  if (segmentOffset === -1 || contentOffset > header.length) return true;
  // A finished file has an 8-byte size that starts with 01 00. A live recording has no size.
  if (header.readUInt16BE(sizeOffset) !== 0x0100) return false;
  return contentOffset + header.readUIntBE(sizeOffset + 2, 6) > (await stat(filePath)).size;
}

async function isWebpTruncated(filePath: string): Promise<boolean> {
  const contentBytes = (await readFileSample(filePath)).readUInt32LE(4);
  return RIFF_HEADER_BYTES + contentBytes > (await stat(filePath)).size;
}

/** Tells from the container's structure, without decoding, whether the end of a file is missing. */
export async function isFileTruncated(filePath: string, mimeType: string): Promise<boolean> {
  switch (mimeType) {
    case 'image/jpeg':
      return isJpegTruncated(filePath);
    case 'image/png':
      return (await readFile(filePath)).lastIndexOf(PNG_END_CHUNK) === -1;
    case 'image/gif':
      return !(await readFileEnd(filePath, GIF_END_SEARCH_BYTES)).includes(GIF_END);
    case 'image/webp':
      return isWebpTruncated(filePath);
    case DNG_MIME_TYPE:
      // The format has neither a total length nor an end marker.
      return false;
    case 'video/webm':
      return isMatroskaTruncated(filePath);
    default:
      return isBoxFileTruncated(filePath);
  }
}
