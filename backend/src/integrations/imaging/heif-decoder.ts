import { readFile } from 'node:fs/promises';

import { runFfmpeg, throwDecodingError } from '../ffmpeg/ffmpeg';
import { TONE_MAPPING_FILTERS } from '../ffmpeg/tone-mapping';
import { readPrimaryImage, type HeifItem } from '../formats/heif-items';
import { getBoxContent, type Box } from '../formats/iso-boxes';
import { UndecodableMediaError } from '../undecodable-media-error';
import { createTileStream } from './heif-bitstream';
import type { Size } from './imaging';
import type { PhotoSource } from './photo-source';

const DECODING_TIMEOUT_MS = 4 * 60_000;

/** Code points of ITU-T H.273, which HEIF and ffmpeg share. */
const UNSPECIFIED = 2;
const WIDE_GAMUT_PRIMARIES = [9, 11, 12];
const HDR_TRANSFERS = [16, 18];
const SRGB_TRANSFER = 13;
const BT601_MATRIX = 6;

/** Indexed by the number of anticlockwise quarter turns. */
const ROTATION_FILTERS = [[], ['transpose=cclock'], ['hflip', 'vflip'], ['transpose=clock']];

function listAssemblyFilters(image: HeifItem, tileCount: number): string[] {
  const extent = getBoxContent(image.properties, 'ispe');
  const cropFilter = `crop=${extent.readUInt32BE(4)}:${extent.readUInt32BE(8)}:0:0:exact=1`;
  if (image.type !== 'grid') return [cropFilter];
  const rowCount = image.data.readUInt8(2) + 1;
  const columnCount = image.data.readUInt8(3) + 1;
  if (rowCount * columnCount !== tileCount) {
    throw new Error(`A ${columnCount}x${rowCount} grid has ${tileCount} tiles`);
  }
  return [`tile=${columnCount}x${rowCount}`, cropFilter];
}

function listTransformFilters({ type, content }: Box): string[] {
  if (type === 'irot') return ROTATION_FILTERS[content.readUInt8(0) & 0b11] ?? [];
  if (type === 'imir') return [content.readUInt8(0) & 1 ? 'hflip' : 'vflip'];
  if (type !== 'clap') return [];
  // Four fractions: the size of the clean aperture, then its offset from the centre.
  const [width, height, x, y] = [0, 8, 16, 24].map(
    (offset) => content.readInt32BE(offset) / content.readUInt32BE(offset + 4),
  );
  return [`crop=${width}:${height}:(iw-ow)/2+(${x}):(ih-oh)/2+(${y}):exact=1`];
}

/** Returns the filters that label the decoded frames, and those that convert them to sRGB. */
function listColorFilters(properties: Box[], hasIccProfile: boolean) {
  const description = properties.find(
    ({ type, content }) => type === 'colr' && content.toString('latin1', 0, 4) === 'nclx',
  )?.content;
  if (!description) return { labelFilters: [], conversionFilters: [] };
  const readCodePoint = (offset: number, defaultValue: number) =>
    description.readUInt16BE(offset) === UNSPECIFIED
      ? defaultValue
      : description.readUInt16BE(offset);
  const primaries = description.readUInt16BE(4);
  const transfer = readCodePoint(6, SRGB_TRANSFER);
  const matrix = readCodePoint(8, BT601_MATRIX);
  const range = description.readUInt8(10) & 0x80 ? 'full' : 'limited';

  const labelFilters = [
    `setparams=color_primaries=${primaries}:color_trc=${transfer}:colorspace=${matrix}:range=${range}`,
  ];
  const isHdr = HDR_TRANSFERS.includes(transfer);
  // With an ICC profile, the profile describes the colours and stays attached to the pixels.
  if (hasIccProfile || (!isHdr && !WIDE_GAMUT_PRIMARIES.includes(primaries))) {
    return { labelFilters, conversionFilters: [] };
  }
  const srgbFilters = ['zscale=primaries=bt709:transfer=iec61966-2-1', 'format=gbrp'];
  return {
    labelFilters,
    conversionFilters: [...(isHdr ? TONE_MAPPING_FILTERS : []), ...srgbFilters],
  };
}

function planDecoding(file: Buffer, size: Size, hasIccProfile: boolean) {
  try {
    const { image, tiles } = readPrimaryImage(file);
    const properties = [...image.properties, ...(tiles[0]?.properties ?? [])];
    const { labelFilters, conversionFilters } = listColorFilters(properties, hasIccProfile);
    const filters = [
      ...labelFilters,
      ...listAssemblyFilters(image, tiles.length),
      ...image.properties.flatMap(listTransformFilters),
      `scale=${size.width}:${size.height}:flags=bicubic+accurate_rnd+full_chroma_int`,
      ...conversionFilters,
      'format=rgb24',
    ];
    return { ...createTileStream(tiles), filters };
  } catch (cause) {
    throw new UndecodableMediaError('damaged', { cause });
  }
}

/**
 * Decodes the primary image of a HEIF or AVIF file to upright, packed 8-bit RGB of `size`.
 * sharp has no HEVC decoder and no tone mapping, and ffmpeg before 8 does not assemble tiles.
 */
export async function decodeHeif({ filePath, metadata }: PhotoSource, size: Size): Promise<Buffer> {
  const file = await readFile(filePath);
  const { demuxer, stream, filters } = planDecoding(file, size, metadata.icc !== undefined);
  // Halving the size removes the block edges that the loop filter would.
  const skippedLoopFilter = metadata.width >= 2 * size.width ? 'all' : 'none';
  const pixels = await runFfmpeg(
    [
      ...[
        '-xerror',
        '-filter_threads',
        '1',
        '-threads',
        '1',
        '-skip_loop_filter',
        skippedLoopFilter,
      ],
      ...['-probesize', '32', '-protocol_whitelist', 'pipe', '-f', demuxer, '-i', 'pipe:0'],
      ...['-vf', filters.join(), '-frames:v', '1', '-threads', '1', '-f', 'rawvideo', 'pipe:1'],
    ],
    { input: stream, timeoutMs: DECODING_TIMEOUT_MS, niceness: 0 },
  ).catch(throwDecodingError);
  if (pixels.length !== size.width * size.height * 3) throw new UndecodableMediaError('damaged');
  return pixels;
}
