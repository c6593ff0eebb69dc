import { createBox } from '@everyroll/backend/integrations/formats/iso-boxes';
import { sumBy } from 'es-toolkit';
import sharp from 'sharp';

import { convertWithFfmpeg, describeVideo } from './media-tools';
import { HEVC_ARGUMENTS } from './video-files';

const GRID_ID = 1;
const ESSENTIAL_FLAG = 0x80;

export interface HeicTiles {
  width: number;
  height: number;
  tileEdge: number;
  decoderConfigurationBox: Buffer;
  tiles: Buffer[];
}

export function encodeIntegers(byteCount: number, values: number[]): Buffer {
  const bytes = Buffer.alloc(byteCount * values.length);
  for (const [index, value] of values.entries())
    bytes.writeIntBE(value, index * byteCount, byteCount);
  return bytes;
}

function createFullBox(type: string, parts: Uint8Array[], version = 0): Buffer {
  return createBox(type, Buffer.concat([Buffer.of(version, 0, 0, 0), ...parts]));
}

/** Cuts `image` into square HEVC tiles, padded at its right and bottom as a phone's are. */
export async function encodeHeicTiles(
  image: Buffer,
  tileEdge: number,
  constantRateFactor = 18,
): Promise<HeicTiles> {
  const { width, height } = await sharp(image).metadata();
  const columnCount = Math.ceil(width / tileEdge);
  const rowCount = Math.ceil(height / tileEdge);
  const filters = `pad=${columnCount * tileEdge}:${rowCount * tileEdge},untile=${columnCount}x${rowCount}`;
  const video = await convertWithFfmpeg(
    image,
    `-vf ${filters} -pix_fmt yuvj420p ${HEVC_ARGUMENTS} -crf ${constantRateFactor} -tag:v hvc1 -f mp4`,
  );
  const { packets } = await describeVideo(video);
  const boxOffset = video.lastIndexOf('hvcC') - 4;
  return {
    width,
    height,
    tileEdge,
    decoderConfigurationBox: video.subarray(boxOffset, boxOffset + video.readUInt32BE(boxOffset)),
    tiles: packets.map(({ pos, size }) => video.subarray(Number(pos), Number(pos) + Number(size))),
  };
}

function createPropertiesBox(picture: HeicTiles, tileIds: number[], extraProperties: Buffer[]) {
  const properties = [
    picture.decoderConfigurationBox,
    createFullBox('ispe', [encodeIntegers(4, [picture.tileEdge, picture.tileEdge])]),
    createFullBox('ispe', [encodeIntegers(4, [picture.width, picture.height])]),
    ...extraProperties,
  ];
  const indexes = properties.map((_, index) => ESSENTIAL_FLAG + index + 1);
  const createAssociation = (itemId: number, itemIndexes: number[]) =>
    Buffer.concat([encodeIntegers(2, [itemId]), Buffer.of(itemIndexes.length, ...itemIndexes)]);
  const associationsBox = createFullBox('ipma', [
    encodeIntegers(4, [tileIds.length + 1]),
    createAssociation(GRID_ID, indexes.slice(2)),
    ...tileIds.map((tileId) => createAssociation(tileId, indexes.slice(0, 2))),
  ]);
  return createBox(
    'iprp',
    Buffer.concat([createBox('ipco', Buffer.concat(properties)), associationsBox]),
  );
}

/** Builds a HEIC file whose primary image is a grid with `extraProperties`, such as `irot`. */
export function assembleHeic(picture: HeicTiles, extraProperties: Buffer[] = []): Buffer {
  const { width, height, tileEdge, tiles } = picture;
  const lastTileIndexes = [height, width].map((length) => Math.ceil(length / tileEdge) - 1);
  const grid = Buffer.concat([
    Buffer.of(0, 0, ...lastTileIndexes),
    encodeIntegers(2, [width, height]),
  ]);
  const items = [grid, ...tiles];
  const tileIds = tiles.map((_, index) => GRID_ID + 1 + index);
  const itemCount = encodeIntegers(2, [items.length]);
  const fileTypeBox = createBox('ftyp', Buffer.from('heic\0\0\0\0mif1heic'));

  const itemEntries = items.map((item, index) =>
    createFullBox(
      'infe',
      [encodeIntegers(2, [GRID_ID + index, 0]), Buffer.from(item === grid ? 'grid\0' : 'hvc1\0')],
      2,
    ),
  );
  const createMetaBox = (dataOffset: number) =>
    createFullBox('meta', [
      createFullBox('hdlr', [Buffer.from('\0\0\0\0pict'), Buffer.alloc(13)]),
      createFullBox('pitm', [encodeIntegers(2, [GRID_ID])]),
      createFullBox('iinf', [itemCount, ...itemEntries]),
      createFullBox('iref', [
        createBox('dimg', encodeIntegers(2, [GRID_ID, tiles.length, ...tileIds])),
      ]),
      createPropertiesBox(picture, tileIds, extraProperties),
      createFullBox('iloc', [
        Buffer.of(0x44, 0),
        itemCount,
        ...items.flatMap((item, index) => [
          encodeIntegers(2, [GRID_ID + index, 0, 1]),
          encodeIntegers(4, [
            dataOffset + sumBy(items.slice(0, index), (data) => data.length),
            item.length,
          ]),
        ]),
      ]),
    ]);
  const dataOffset = fileTypeBox.length + createMetaBox(0).length + 8;
  return Buffer.concat([
    fileTypeBox,
    createMetaBox(dataOffset),
    createBox('mdat', Buffer.concat(items)),
  ]);
}
