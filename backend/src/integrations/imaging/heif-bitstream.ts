import type { HeifItem } from '../formats/heif-items';
import { getBoxContent } from '../formats/iso-boxes';

const START_CODE = Buffer.of(0, 0, 0, 1);
/** Offsets in the HEVCDecoderConfigurationRecord of ISO/IEC 14496-15. */
const LENGTH_SIZE_OFFSET = 21;
const PARAMETER_SET_ARRAYS_OFFSET = 22;

const AV1_TEMPORAL_DELIMITER = Buffer.of(0x12, 0x00);
const AV1_CONFIGURATION_HEADER_BYTES = 4;

function listParameterSets(configuration: Buffer): Buffer[] {
  const units: Buffer[] = [];
  let offset = PARAMETER_SET_ARRAYS_OFFSET;
  for (let arrayCount = configuration.readUInt8(offset++); arrayCount > 0; arrayCount--) {
    const unitCount = configuration.readUInt16BE(offset + 1);
    offset += 3;
    for (let index = 0; index < unitCount; index++) {
      const end = offset + 2 + configuration.readUInt16BE(offset);
      units.push(configuration.subarray(offset + 2, end));
      offset = end;
    }
  }
  return units;
}

/** Replaces the length before each NAL unit with the start code that a raw stream has. */
function listHevcChunks({ data, properties }: HeifItem): Buffer[] {
  const configuration = getBoxContent(properties, 'hvcC');
  const lengthBytes = (configuration.readUInt8(LENGTH_SIZE_OFFSET) & 0b11) + 1;
  const units = listParameterSets(configuration);
  for (let offset = 0; offset < data.length;) {
    const end = offset + lengthBytes + data.readUIntBE(offset, lengthBytes);
    units.push(data.subarray(offset + lengthBytes, end));
    offset = end;
  }
  return units.flatMap((unit) => [START_CODE, unit]);
}

function listAv1Chunks({ data, properties }: HeifItem): Buffer[] {
  const sequenceHeader = getBoxContent(properties, 'av1C').subarray(AV1_CONFIGURATION_HEADER_BYTES);
  const hasDelimiter = data.subarray(0, 2).equals(AV1_TEMPORAL_DELIMITER);
  return [AV1_TEMPORAL_DELIMITER, sequenceHeader, hasDelimiter ? data.subarray(2) : data];
}

/** Joins the tiles into a raw video stream with one frame per tile. */
export function createTileStream(tiles: HeifItem[]): { demuxer: string; stream: Buffer } {
  return tiles.every((tile) => tile.type === 'av01')
    ? { demuxer: 'obu', stream: Buffer.concat(tiles.flatMap(listAv1Chunks)) }
    : { demuxer: 'hevc', stream: Buffer.concat(tiles.flatMap(listHevcChunks)) };
}
