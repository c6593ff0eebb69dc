import { createReadStream } from 'node:fs';
import { open, type FileHandle } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { MINUTE_MS } from '@everyroll/contract/limits';
import { z } from 'zod';

import { createInputArguments, runFfprobe, throwDecodingError } from '../ffmpeg/ffmpeg';
import {
  eraseBox,
  listBoxes,
  listFileBoxes,
  renameToFreeBox,
  type FileBox,
} from '../formats/iso-boxes';
import { UndecodableMediaError } from '../undecodable-media-error';

const PROBE_TIMEOUT_MS = 15 * MINUTE_MS;
const MAX_MOVIE_BOX_BYTES = 64 * 1024 ** 2;

const COPIED_BOX_TYPES = ['ftyp', 'moof', 'sidx', 'mfra'];
const KEPT_BOX_TYPES = [...COPIED_BOX_TYPES, 'moov', 'mdat'];
const KEPT_CHILD_TYPES: Record<string, string[]> = {
  moov: ['mvhd', 'trak', 'mvex'],
  trak: ['tkhd', 'tapt', 'edts', 'mdia'],
  mdia: ['mdhd', 'hdlr', 'minf'],
};
const CONTENT_HANDLER_TYPES = ['vide', 'soun'];

/** `end` is exclusive. */
interface Range {
  start: number;
  end: number;
}

const packetListSchema = z.object({
  packets: z
    .array(
      z.object({
        codec_type: z.string().optional(),
        pos: z.coerce.number().default(-1),
        size: z.coerce.number(),
      }),
    )
    .default([]),
});

/** Lists where the picture and sound samples are, with adjacent ones joined. */
async function listSampleRanges(filePath: string): Promise<Range[]> {
  const output = await runFfprobe(
    [
      ...['-show_entries', 'packet=codec_type,pos,size', '-of', 'json=compact=1'],
      ...['-ignore_editlist', '1', '-fflags', '+noparse+nofillin'],
      ...createInputArguments(filePath, 'mov'),
    ],
    { timeoutMs: PROBE_TIMEOUT_MS, niceness: 0 },
  ).catch(throwDecodingError);
  const packets = packetListSchema
    .parse(output)
    .packets.filter(
      ({ codec_type, pos }) => (codec_type === 'video' || codec_type === 'audio') && pos >= 0,
    )
    .sort((first, second) => first.pos - second.pos);

  const ranges: Range[] = [];
  for (const { pos, size } of packets) {
    const lastRange = ranges.at(-1);
    if (lastRange && pos <= lastRange.end) lastRange.end = Math.max(lastRange.end, pos + size);
    else if (size > 0) ranges.push({ start: pos, end: pos + size });
  }
  return ranges;
}

function isContentTrack(track: Buffer): boolean {
  return listBoxes(track)
    .flatMap((box) => (box.type === 'mdia' ? listBoxes(box.content) : []))
    .some(
      ({ type, content }) =>
        type === 'hdlr' && CONTENT_HANDLER_TYPES.includes(content.toString('latin1', 8, 12)),
    );
}

function eraseMetadataBoxes(parentType: string, parentContent: Buffer): void {
  const keptTypes = KEPT_CHILD_TYPES[parentType];
  if (!keptTypes) return;
  const boxes = listBoxes(parentContent);
  parentContent.fill(0, boxes.at(-1)?.end);
  for (const box of boxes) {
    const isKept =
      keptTypes.includes(box.type) && (box.type !== 'trak' || isContentTrack(box.content));
    if (isKept) eraseMetadataBoxes(box.type, box.content);
    else eraseBox(parentContent, box);
  }
}

function readRange(filePath: string, { start, end }: Range): AsyncIterable<Buffer> {
  return createReadStream(filePath, { start, end: end - 1 });
}

async function copyRange(filePath: string, output: FileHandle, range: Range) {
  let position = range.start;
  for await (const chunk of readRange(filePath, range)) {
    await output.writev([chunk], position);
    position += chunk.length;
  }
}

async function writeCleanBox(filePath: string, output: FileHandle, box: FileBox) {
  if (COPIED_BOX_TYPES.includes(box.type)) return copyRange(filePath, output, box);
  const end = box.type === 'moov' ? box.end : box.start + box.headerBytes;
  if (end - box.start > MAX_MOVIE_BOX_BYTES) throw new UndecodableMediaError('video_too_large');
  const data = await buffer(readRange(filePath, { start: box.start, end }));
  if (box.type === 'moov') eraseMetadataBoxes(box.type, data.subarray(box.headerBytes));
  if (!KEPT_BOX_TYPES.includes(box.type)) renameToFreeBox(data);
  await output.writev([data], box.start);
}

/**
 * Copies the picture and sound of an MP4 or MOV file, and the boxes that describe them, to the
 * same offsets of a new file. All else stays zero: tags, GPS tracks and unreferenced data. A remux
 * would lose what ffmpeg cannot write, such as Dolby Vision in MOV and spatial audio.
 */
export async function writeCleanMp4(filePath: string, outputPath: string): Promise<void> {
  const sampleRanges = await listSampleRanges(filePath);
  const allBoxes = await listFileBoxes(filePath);
  const fileEnd = allBoxes.findLast((box) => KEPT_BOX_TYPES.includes(box.type))?.end ?? 0;
  const boxes = allBoxes.filter((box) => box.end <= fileEnd);
  if (sampleRanges.length === 0 || boxes.some((box) => box.isTruncated)) {
    throw new UndecodableMediaError('truncated');
  }
  const output = await open(outputPath, 'w');
  try {
    for (const range of sampleRanges) await copyRange(filePath, output, range);
    for (const box of boxes) await writeCleanBox(filePath, output, box);
    await output.truncate(fileEnd);
  } finally {
    await output.close();
  }
}
