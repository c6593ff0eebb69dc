import { PICTURE_SIZE } from './test-picture';

const TAGS = {
  NewSubfileType: 254,
  ImageWidth: 256,
  ImageLength: 257,
  BitsPerSample: 258,
  Compression: 259,
  PhotometricInterpretation: 262,
  StripOffsets: 273,
  Orientation: 274,
  SamplesPerPixel: 277,
  RowsPerStrip: 278,
  StripByteCounts: 279,
  SubIFDs: 330,
  DNGVersion: 50706,
};
const LONG_TAGS = ['NewSubfileType', 'StripOffsets', 'StripByteCounts', 'SubIFDs'];
const FIELD_TYPES = { byte: 1, short: 3, long: 4 };

const FIRST_DIRECTORY_OFFSET = 8;
const RAW_DIRECTORY_OFFSET = 200;
const PREVIEW_DIRECTORY_OFFSET = 400;
const SUBDIRECTORY_LIST_OFFSET = 600;
const THUMBNAIL_OFFSET = 608;
const THUMBNAIL_EDGE = 8;

type Directory = Partial<Record<keyof typeof TAGS, number>>;

function getFieldLayout(name: string) {
  if (name === 'DNGVersion') return { type: FIELD_TYPES.byte, count: 4 };
  const type = LONG_TAGS.includes(name) ? FIELD_TYPES.long : FIELD_TYPES.short;
  return { type, count: name === 'SubIFDs' ? 2 : 1 };
}

function writeDirectory(file: Buffer, offset: number, directory: Directory) {
  const tags = Object.entries(TAGS).filter(([name]) => name in directory);
  let position = file.writeUInt16LE(tags.length, offset);
  for (const [name, id] of tags) {
    const { type, count } = getFieldLayout(name);
    position = file.writeUInt16LE(id, position);
    position = file.writeUInt16LE(type, position);
    position = file.writeUInt32LE(count, position);
    position = file.writeUInt32LE(directory[name as keyof Directory] ?? 0, position);
  }
}

/** Builds a DNG as cameras do: a black thumbnail first, then sensor data and `previewJpeg`. */
export function assembleDng(previewJpeg: Buffer, orientation = 1): Buffer {
  const { width, height } = PICTURE_SIZE;
  const rawOffset = THUMBNAIL_OFFSET + THUMBNAIL_EDGE ** 2 * 3;
  const previewOffset = rawOffset + width * height * 2;
  const fullSize = { ImageWidth: width, ImageLength: height, RowsPerStrip: height };
  const developedImage = { NewSubfileType: 1, BitsPerSample: 8, SamplesPerPixel: 3 };

  const file = Buffer.concat([Buffer.alloc(previewOffset), previewJpeg]);
  file.write('II*\0');
  file.writeUInt32LE(FIRST_DIRECTORY_OFFSET, 4);
  file.writeUInt32LE(RAW_DIRECTORY_OFFSET, SUBDIRECTORY_LIST_OFFSET);
  file.writeUInt32LE(PREVIEW_DIRECTORY_OFFSET, SUBDIRECTORY_LIST_OFFSET + 4);
  writeDirectory(file, FIRST_DIRECTORY_OFFSET, {
    ...developedImage,
    ImageWidth: THUMBNAIL_EDGE,
    ImageLength: THUMBNAIL_EDGE,
    RowsPerStrip: THUMBNAIL_EDGE,
    Compression: 1,
    PhotometricInterpretation: 2,
    StripOffsets: THUMBNAIL_OFFSET,
    StripByteCounts: rawOffset - THUMBNAIL_OFFSET,
    Orientation: orientation,
    SubIFDs: SUBDIRECTORY_LIST_OFFSET,
    DNGVersion: 0x0401,
  });
  writeDirectory(file, RAW_DIRECTORY_OFFSET, {
    ...fullSize,
    NewSubfileType: 0,
    BitsPerSample: 16,
    SamplesPerPixel: 1,
    Compression: 1,
    PhotometricInterpretation: 32803,
    StripOffsets: rawOffset,
    StripByteCounts: previewOffset - rawOffset,
  });
  writeDirectory(file, PREVIEW_DIRECTORY_OFFSET, {
    ...developedImage,
    ...fullSize,
    Compression: 7,
    PhotometricInterpretation: 6,
    StripOffsets: previewOffset,
    StripByteCounts: previewJpeg.length,
  });
  return file;
}
