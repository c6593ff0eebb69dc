import { open } from 'node:fs/promises';

import { UndecodableMediaError } from '../undecodable-media-error';

/** A box of the ISO base media file format, on which MP4, MOV, HEIF and AVIF are built. */
export interface Box {
  type: string;
  start: number;
  end: number;
  content: Buffer;
}

/** A top-level box of a file that is too large to read whole. */
export interface FileBox extends Omit<Box, 'content'> {
  headerBytes: number;
  /** Whether `end` is past the end of the file. */
  isTruncated: boolean;
}

export const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;
/** A fragmented recording has two boxes for each second or so. */
const MAX_FILE_BOX_COUNT = 100_000;

/** `remainingBytes` counts from the start of `header` to the end of the enclosing box or file. */
function parseBoxHeader(header: Buffer, remainingBytes: number) {
  if (header.length < BOX_HEADER_BYTES) return null;
  const compactSize = header.readUInt32BE(0);
  const headerBytes = compactSize === 1 ? LARGE_BOX_HEADER_BYTES : BOX_HEADER_BYTES;
  if (header.length < headerBytes) return null;
  // Size 1 means that a 64-bit size follows the type, and size 0 that the box takes all the rest.
  const size =
    compactSize === 1 ? Number(header.readBigUInt64BE(8)) : compactSize || remainingBytes;
  return size < headerBytes ? null : { type: header.toString('latin1', 4, 8), size, headerBytes };
}

/** Lists the consecutive boxes at the start of `data`, up to the first that is incomplete. */
export function listBoxes(data: Buffer): Box[] {
  const boxes: Box[] = [];
  for (let start = 0; start < data.length;) {
    const header = parseBoxHeader(data.subarray(start), data.length - start);
    if (!header || start + header.size > data.length) break;
    const end = start + header.size;
    boxes.push({
      type: header.type,
      start,
      end,
      content: data.subarray(start + header.headerBytes, end),
    });
    start = end;
  }
  return boxes;
}

export async function listFileBoxes(filePath: string): Promise<FileBox[]> {
  const file = await open(filePath);
  try {
    const { size: fileBytes } = await file.stat();
    const boxes: FileBox[] = [];
    for (let start = 0; start < fileBytes;) {
      if (boxes.length === MAX_FILE_BOX_COUNT) throw new UndecodableMediaError('unsupported');
      const { buffer, bytesRead } = await file.read({
        buffer: Buffer.alloc(LARGE_BOX_HEADER_BYTES),
        position: start,
      });
      const header = parseBoxHeader(buffer.subarray(0, bytesRead), fileBytes - start);
      if (!header) break;
      const end = start + header.size;
      boxes.push({ ...header, start, end, isTruncated: end > fileBytes });
      start = end;
    }
    return boxes;
  } finally {
    await file.close();
  }
}

/** Makes readers skip the box that starts `data`. */
export function renameToFreeBox(data: Buffer): void {
  data.write('free', 4, 'latin1');
}

/** Blanks one of the boxes of `data` in place, which keeps every offset in the file valid. */
export function eraseBox(data: Buffer, box: Box): void {
  renameToFreeBox(data.subarray(box.start));
  box.content.fill(0);
}

export function getBoxContent(boxes: Box[], type: string): Buffer {
  const box = boxes.find((candidate) => candidate.type === type);
  if (!box) throw new Error(`Required box "${type}" is missing`);
  return box.content;
}

export function createBox(type: string, content: Uint8Array): Buffer {
  const header = Buffer.alloc(BOX_HEADER_BYTES);
  header.writeUInt32BE(BOX_HEADER_BYTES + content.length);
  header.write(type, 4, 'latin1');
  return Buffer.concat([header, content]);
}
