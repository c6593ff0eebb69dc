import { sumBy } from 'es-toolkit';

import { getBoxContent, listBoxes, type Box } from './iso-boxes';

// The layouts read here are those of ISO/IEC 14496-12 section 8.11 and ISO/IEC 23008-12.

const VERSION_AND_FLAGS_BYTES = 4;
const ITEM_DATA_CONSTRUCTION_METHOD = 1;

export interface HeifItem {
  /** Such as `hvc1`, `av01` or `grid`. */
  type: string;
  data: Buffer;
  /** In the order in which they apply. */
  properties: Box[];
}

/** Reads a box that starts with a version and flags, as consecutive big-endian integers. */
function openFullBox(content: Buffer) {
  let offset = VERSION_AND_FLAGS_BYTES;
  function readInteger(byteCount: number): number {
    let value = 0;
    for (let index = 0; index < byteCount; index++)
      value = value * 256 + content.readUInt8(offset++);
    return value;
  }
  return {
    version: content.readUInt8(0),
    flags: content.readUIntBE(1, 3),
    readInteger,
    readRemainder: () => content.subarray(offset),
  };
}

function readItemTypes(metaBoxes: Box[]): Map<number, string> {
  const list = openFullBox(getBoxContent(metaBoxes, 'iinf'));
  const entryCount = list.readInteger(list.version === 0 ? 2 : 4);
  const types = new Map<number, string>();
  for (const { content } of listBoxes(list.readRemainder()).slice(0, entryCount)) {
    const { version, readInteger, readRemainder } = openFullBox(content);
    const itemId = readInteger(version < 3 ? 2 : 4);
    types.set(itemId, readRemainder().toString('latin1', 2, 6));
  }
  return types;
}

function readItemExtents(file: Buffer, metaBoxes: Box[]): Map<number, Buffer[]> {
  const { version, readInteger } = openFullBox(getBoxContent(metaBoxes, 'iloc'));
  const fieldSizes = readInteger(2);
  const offsetBytes = fieldSizes >> 12;
  const lengthBytes = (fieldSizes >> 8) & 0xf;
  const baseOffsetBytes = (fieldSizes >> 4) & 0xf;
  const extentIndexBytes = version > 0 ? fieldSizes & 0xf : 0;
  const idBytes = version < 2 ? 2 : 4;
  if (lengthBytes === 0) throw new Error('Item extents without a length are not supported');

  const extentsByItem = new Map<number, Buffer[]>();
  for (let itemCount = readInteger(idBytes); itemCount > 0; itemCount--) {
    const itemId = readInteger(idBytes);
    const isInItemData = version > 0 && readInteger(2) === ITEM_DATA_CONSTRUCTION_METHOD;
    const source = isInItemData ? getBoxContent(metaBoxes, 'idat') : file;
    const isInThisFile = readInteger(2) === 0;
    const baseOffset = readInteger(baseOffsetBytes);
    const extents = Array.from({ length: readInteger(2) }, () => {
      readInteger(extentIndexBytes);
      const start = baseOffset + readInteger(offsetBytes);
      return source.subarray(start, start + readInteger(lengthBytes));
    });
    if (isInThisFile) extentsByItem.set(itemId, extents);
  }
  return extentsByItem;
}

function readItemProperties(metaBoxes: Box[]): Map<number, Box[]> {
  const propertyBoxes = listBoxes(getBoxContent(metaBoxes, 'iprp'));
  const properties = listBoxes(getBoxContent(propertyBoxes, 'ipco'));
  const { version, flags, readInteger } = openFullBox(getBoxContent(propertyBoxes, 'ipma'));
  // An index starts at 1, and its highest bit marks the property as essential.
  const readIndex = () => (flags & 1 ? readInteger(2) & 0x7fff : readInteger(1) & 0x7f) - 1;

  const propertiesByItem = new Map<number, Box[]>();
  for (let entryCount = readInteger(4); entryCount > 0; entryCount--) {
    const itemId = readInteger(version === 0 ? 2 : 4);
    const indexes = Array.from({ length: readInteger(1) }, readIndex);
    propertiesByItem.set(
      itemId,
      indexes.flatMap((index) => properties[index] ?? []),
    );
  }
  return propertiesByItem;
}

function readTileIds(metaBoxes: Box[], gridId: number): number[] {
  const { version, readRemainder } = openFullBox(getBoxContent(metaBoxes, 'iref'));
  const idBytes = version === 0 ? 2 : 4;
  const gridReferences = listBoxes(readRemainder()).filter(
    ({ content }) => content.readUIntBE(0, idBytes) === gridId,
  );
  const tileList = getBoxContent(gridReferences, 'dimg').subarray(idBytes);
  return Array.from({ length: tileList.readUInt16BE(0) }, (_, index) =>
    tileList.readUIntBE(2 + index * idBytes, idBytes),
  );
}

/** Returns the primary image and its coded tiles in row order. An untiled image is its own tile. */
export function readPrimaryImage(file: Buffer): { image: HeifItem; tiles: HeifItem[] } {
  const metaBoxes = listBoxes(openFullBox(getBoxContent(listBoxes(file), 'meta')).readRemainder());
  const types = readItemTypes(metaBoxes);
  const extents = readItemExtents(file, metaBoxes);
  const properties = readItemProperties(metaBoxes);
  let unreadBytes = file.length;

  function readItem(itemId: number): HeifItem {
    const itemExtents = extents.get(itemId) ?? [];
    // Extents may overlap, so a small file could otherwise describe any amount of data.
    unreadBytes -= sumBy(itemExtents, (extent) => extent.length);
    if (unreadBytes < 0) throw new Error('The item extents are larger than the file');
    return {
      type: types.get(itemId) ?? '',
      data: Buffer.concat(itemExtents),
      properties: properties.get(itemId) ?? [],
    };
  }

  const primaryBox = openFullBox(getBoxContent(metaBoxes, 'pitm'));
  const imageId = primaryBox.readInteger(primaryBox.version === 0 ? 2 : 4);
  const image = readItem(imageId);
  const tiles = image.type === 'grid' ? readTileIds(metaBoxes, imageId).map(readItem) : [image];
  return { image, tiles };
}
