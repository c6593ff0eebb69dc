import type { ByteSource } from './byte-source';

/** Bounds the work that a corrupt or fragmented file can cause. */
const MAX_BOX_COUNT = 256;
const MAX_TEXT_BYTES = 256;

/** An ISO base media (MP4, MOV) box. `content` is a lazy slice, so no media data is read. */
export interface Box {
  type: string;
  /** The type as an integer: in an `ilst` box, the 1-based index of the item's key. */
  typeCode: number;
  content: ByteSource;
}

export async function readView(source: ByteSource, offset: number, byteCount: number) {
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

export function findContent(boxes: Box[], type: string): ByteSource | undefined {
  return boxes.find((box) => box.type === type)?.content;
}

/** Lists the children of the `moov` box. A file that is no movie has none. */
export async function listMovieBoxes(file: ByteSource): Promise<Box[]> {
  return listBoxes(findContent(await listBoxes(file), 'moov'));
}

export async function readMetadataText(movieBoxes: Box[], keyName: string): Promise<string | null> {
  const metadataBoxes = await listBoxes(findContent(movieBoxes, 'meta'));
  // The payloads of `keys` and `data` each follow eight bytes of flags.
  const keys = await listBoxes(findContent(metadataBoxes, 'keys')?.slice(8));
  const keyNames = await Promise.all(
    keys.map((key) => key.content.slice(0, MAX_TEXT_BYTES).text()),
  );
  const items = await listBoxes(findContent(metadataBoxes, 'ilst'));
  const item = items.find(({ typeCode }) => keyNames[typeCode - 1] === keyName);
  const data = findContent(await listBoxes(item?.content), 'data');
  return data ? data.slice(8, MAX_TEXT_BYTES).text() : null;
}
