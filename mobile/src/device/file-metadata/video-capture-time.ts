import { isValid, parseISO } from 'date-fns';

import type { ByteSource } from './byte-source';

const QUICKTIME_EPOCH = Date.UTC(1904, 0, 1);
const APPLE_CREATION_DATE_KEY = 'com.apple.quicktime.creationdate';
/** Bounds the work that a corrupt or fragmented file can cause. */
const MAX_BOX_COUNT = 256;
const MAX_TEXT_BYTES = 256;

/** An ISO base media (MP4, MOV) box. `content` is a lazy slice, so no media data is read. */
interface Box {
  type: string;
  /** The type as an integer: in an `ilst` box, the 1-based index of the item's key. */
  typeCode: number;
  content: ByteSource;
}

async function readView(source: ByteSource, offset: number, byteCount: number) {
  return new DataView(await source.slice(offset, offset + byteCount).arrayBuffer());
}

async function listBoxes(container: ByteSource | undefined): Promise<Box[]> {
  const boxes: Box[] = [];
  let offset = 0;
  while (container && offset + 8 <= container.size && boxes.length < MAX_BOX_COUNT) {
    const header = await readView(container, offset, 16);
    const sizeField = header.getUint32(0);
    // A size of 1 announces a 64-bit size, and 0 means "to the end of the container".
    const isLarge = sizeField === 1 && header.byteLength === 16;
    const headerBytes = isLarge ? 16 : 8;
    const size = isLarge ? Number(header.getBigUint64(8)) : sizeField || container.size - offset;
    if (size < headerBytes) break;
    boxes.push({
      type: String.fromCharCode(...new Uint8Array(header.buffer, 4, 4)),
      typeCode: header.getUint32(4),
      content: container.slice(offset + headerBytes, offset + size),
    });
    offset += size;
  }
  return boxes;
}

function findContent(boxes: Box[], type: string): ByteSource | undefined {
  return boxes.find((box) => box.type === type)?.content;
}

async function readAppleCreationTime(movieBoxes: Box[]): Promise<number | null> {
  const metadataBoxes = await listBoxes(findContent(movieBoxes, 'meta'));
  // The payloads of `keys` and `data` each follow eight bytes of flags.
  const keys = await listBoxes(findContent(metadataBoxes, 'keys')?.slice(8));
  const keyNames = await Promise.all(
    keys.map((key) => key.content.slice(0, MAX_TEXT_BYTES).text()),
  );
  const items = await listBoxes(findContent(metadataBoxes, 'ilst'));
  const item = items.find(({ typeCode }) => keyNames[typeCode - 1] === APPLE_CREATION_DATE_KEY);
  const data = findContent(await listBoxes(item?.content), 'data');
  if (!data) return null;
  const date = parseISO(await data.slice(8, MAX_TEXT_BYTES).text());
  return isValid(date) ? date.getTime() : null;
}

async function readMovieHeaderTime(movieBoxes: Box[]): Promise<number | null> {
  const content = findContent(movieBoxes, 'mvhd');
  if (!content || content.size < 12) return null;
  const header = await readView(content, 0, 12);
  const seconds = header.getUint8(0) === 1 ? Number(header.getBigUint64(4)) : header.getUint32(4);
  const timestamp = QUICKTIME_EPOCH + seconds * 1000;
  // Encoders without a clock write the start of the QuickTime or the Unix epoch.
  return timestamp > 0 && isValid(timestamp) ? timestamp : null;
}

/** Prefers Apple's creation date, because an iPhone resets the movie header's time on export. */
export async function readVideoCaptureTime(file: ByteSource): Promise<number | null> {
  const movieBoxes = await listBoxes(findContent(await listBoxes(file), 'moov'));
  return (await readAppleCreationTime(movieBoxes)) ?? readMovieHeaderTime(movieBoxes);
}
