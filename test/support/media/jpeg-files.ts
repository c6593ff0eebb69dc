import type { Size } from '@everyroll/backend/integrations/imaging/imaging';
import sharp from 'sharp';

const START_OF_FRAME = Buffer.of(0xff, 0xc0);
const UNIT_EDGE = 16;
/** With the standard Huffman tables, a mid-grey coded unit takes exactly this many bytes. */
const UNIT_BYTES = 4;
const END_MARKER_BYTES = 2;

/** Changes the size that the header declares, and leaves the coded data as it is. */
export function setJpegSize(jpeg: Buffer, { width, height }: Size): Buffer {
  const content = Buffer.from(jpeg);
  const frameOffset = content.indexOf(START_OF_FRAME);
  content.writeUInt16BE(height, frameOffset + 5);
  content.writeUInt16BE(width, frameOffset + 7);
  return content;
}

/** Repeats one coded unit, which makes a valid file of any size without encoding its pixels. */
export async function createGreyJpeg(size: Size): Promise<Buffer> {
  const create = {
    width: UNIT_EDGE,
    height: UNIT_EDGE,
    channels: 3,
    background: '#808080',
  } as const;
  const jpeg = await sharp({ create }).jpeg({ optimiseCoding: false }).toBuffer();
  const unitOffset = jpeg.length - END_MARKER_BYTES - UNIT_BYTES;
  const unitCount = Math.ceil(size.width / UNIT_EDGE) * Math.ceil(size.height / UNIT_EDGE);
  return Buffer.concat([
    setJpegSize(jpeg.subarray(0, unitOffset), size),
    Buffer.alloc(unitCount * UNIT_BYTES, jpeg.subarray(unitOffset, -END_MARKER_BYTES)),
    jpeg.subarray(-END_MARKER_BYTES),
  ]);
}
