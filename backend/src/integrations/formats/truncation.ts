import { open, type FileHandle } from 'node:fs/promises';

import { LARGE_BOX_HEADER_BYTES, parseBoxHeader } from './iso-boxes';
import { parseJpegImage } from './jpeg-segments';

const ESSENTIAL_BOX_TYPES = ['meta', 'moov', 'moof', 'mdat'];
const MAX_TOP_LEVEL_BOX_COUNT = 50_000;
const PNG_END_CHUNK = Buffer.from('0000000049454e44ae426082', 'hex');
/** The terminator of the last data block, then the trailer. */
const GIF_END = Buffer.of(0x00, 0x3b);
const GIF_END_SEARCH_BYTES = 32;
const MATROSKA_SEGMENT_ID = Buffer.of(0x18, 0x53, 0x80, 0x67);
const MATROSKA_HEADER_BYTES = 256;

type TruncationCheck = (file: FileHandle, fileBytes: number) => Promise<boolean>;

async function readRange(file: FileHandle, position: number, length: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, position);
  return buffer.subarray(0, bytesRead);
}

const isBoxFileTruncated: TruncationCheck = async (file, fileBytes) => {
  const types: string[] = [];
  for (let offset = 0; offset < fileBytes && types.length < MAX_TOP_LEVEL_BOX_COUNT;) {
    const header = await readRange(file, offset, LARGE_BOX_HEADER_BYTES);
    const box = parseBoxHeader(header, fileBytes - offset);
    if (!box) break;
    offset += box.size;
    // Some cameras append data that is not a box, so only an essential box counts as cut short.
    if (offset > fileBytes && ESSENTIAL_BOX_TYPES.includes(box.type)) return true;
    types.push(box.type);
  }
  return !types.includes('moov') && !types.includes('meta');
};

const isMatroskaTruncated: TruncationCheck = async (file, fileBytes) => {
  const header = await readRange(file, 0, MATROSKA_HEADER_BYTES);
  const segmentOffset = header.indexOf(MATROSKA_SEGMENT_ID);
  const sizeOffset = segmentOffset + MATROSKA_SEGMENT_ID.length;
  const contentOffset = sizeOffset + 8;
  if (segmentOffset === -1 || contentOffset > header.length) return true;
  // A finished file has an 8-byte size that starts with 01 00. A live recording has no size.
  if (header.readUInt16BE(sizeOffset) !== 0x0100) return false;
  return contentOffset + header.readUIntBE(sizeOffset + 2, 6) > fileBytes;
};

/** A DNG file has neither a total length nor an end marker. */
const CHECKS_BY_MIME_TYPE: Record<string, TruncationCheck> = {
  'image/jpeg': async (file) => parseJpegImage(await file.readFile()) === null,
  'image/png': async (file) => (await file.readFile()).lastIndexOf(PNG_END_CHUNK) === -1,
  'image/gif': async (file) =>
    !(await file.readFile()).subarray(-GIF_END_SEARCH_BYTES).includes(GIF_END),
  'image/webp': async (file, fileBytes) =>
    (await readRange(file, 0, 8)).readUInt32LE(4) + 8 > fileBytes,
  'image/heic': isBoxFileTruncated,
  'image/heif': isBoxFileTruncated,
  'image/avif': isBoxFileTruncated,
  'video/mp4': isBoxFileTruncated,
  'video/quicktime': isBoxFileTruncated,
  'video/webm': isMatroskaTruncated,
};

/** Tells from the container's structure, without decoding, whether the end of a file is missing. */
export async function isFileTruncated(filePath: string, mimeType: string): Promise<boolean> {
  const file = await open(filePath);
  try {
    const { size } = await file.stat();
    return (await CHECKS_BY_MIME_TYPE[mimeType]?.(file, size)) ?? false;
  } finally {
    await file.close();
  }
}
