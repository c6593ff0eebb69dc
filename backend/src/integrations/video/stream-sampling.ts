import { MINUTE_MS } from '@everyroll/contract/limits';
import { groupBy, sumBy } from 'es-toolkit';
import { z } from 'zod';

import { runFfmpeg, runFfprobe, throwDecodingError } from '../ffmpeg/ffmpeg';
import { MODERATION_INPUT_SIZE } from '../moderation/moderator';
import { splitSamples } from '../moderation/samples';
import { UndecodableMediaError } from '../undecodable-media-error';

/** The priority is that of photo decoding, because a photo waits for the result. */
const PROCESS_OPTIONS = { timeoutMs: 10 * MINUTE_MS, niceness: 5 };
/** Each stream takes a process of its own to decode. */
const MAX_STREAM_COUNT = 16;

const packetListSchema = z.object({
  packets: z
    .array(
      z.object({
        stream_index: z.int(),
        duration_time: z.coerce.number().default(0),
        flags: z.string(),
      }),
    )
    .default([]),
});

export interface PictureStream {
  inputArguments: string[];
  index: number;
  frameCount: number;
  keyFrameCount: number;
  durationSec: number;
}

/** Describes each picture stream of the input, without decoding. Rejects if there is none. */
export async function listPictureStreams(
  inputArguments: string[],
  signal: AbortSignal,
): Promise<PictureStream[]> {
  const output = await runFfprobe(
    [
      ...['-select_streams', 'V', '-show_entries', 'packet=stream_index,duration_time,flags'],
      ...['-of', 'json=compact=1', ...inputArguments],
    ],
    { ...PROCESS_OPTIONS, signal },
  ).catch(throwDecodingError);
  const { packets } = packetListSchema.parse(output);
  const packetsByStream = Object.entries(groupBy(packets, (packet) => packet.stream_index));
  if (packetsByStream.length === 0 || packetsByStream.length > MAX_STREAM_COUNT) {
    throw new UndecodableMediaError('unsupported');
  }
  return packetsByStream.map(([index, streamPackets]) => ({
    inputArguments,
    index: Number(index),
    frameCount: streamPackets.length,
    keyFrameCount: streamPackets.filter((packet) => packet.flags.includes('K')).length,
    durationSec: sumBy(streamPackets, (packet) => packet.duration_time),
  }));
}

/** Resolves to the moderation pixels of `sampleCount` evenly spread frames, or of all if fewer. */
export async function samplePictureStream(
  { inputArguments, index, frameCount, keyFrameCount }: PictureStream,
  sampleCount: number,
  signal: AbortSignal,
): Promise<Uint8Array[]> {
  // Cameras write enough key frames, which spares decoding all the others.
  const usesKeyFrames = keyFrameCount >= sampleCount;
  const candidateCount = usesKeyFrames ? keyFrameCount : frameCount;
  const filters = [
    `select='lt(mod(n*${sampleCount},${candidateCount}),${sampleCount})'`,
    // Consecutive timestamps at the output rate keep ffmpeg from repeating or dropping frames.
    'settb=1,setpts=N',
    `scale=${MODERATION_INPUT_SIZE}:${MODERATION_INPUT_SIZE},format=rgb24`,
  ];
  const pixels = await runFfmpeg(
    [
      ...['-threads', '1', '-skip_frame', usesKeyFrames ? 'nokey' : 'default', ...inputArguments],
      ...['-map', `0:${index}`, '-vf', filters.join(), '-r', '1'],
      ...['-frames:v', String(sampleCount), '-f', 'rawvideo', 'pipe:1'],
    ],
    { ...PROCESS_OPTIONS, signal },
  ).catch(throwDecodingError);
  return splitSamples(pixels);
}
