import { runFfmpeg, throwDecodingError } from '../ffmpeg/ffmpeg';
import { MODERATION_INPUT_SIZE } from '../moderation/moderator';
import { getVideoSampleCount, splitSamples } from '../moderation/samples';
import { listPictureStreams } from './stream-sampling';
import type { VideoSource } from './video-probe';
import { getProcessingTimeoutMs } from './video-rendition';

const ASSUMED_DURATION_SECONDS = 2;
const MAX_FULLY_DECODED_SECONDS = 20;

/** Key frames spare decoding all the others, but some encoders write too few of them. */
async function canSampleKeyFrames(source: VideoSource, sampleCount: number, signal: AbortSignal) {
  if ((source.durationSec ?? 0) <= MAX_FULLY_DECODED_SECONDS) return false;
  const streams = await listPictureStreams(source.inputArguments, signal);
  // The last, partial interval may end before its key frame.
  return streams.every((stream) => stream.keyFrameCount >= sampleCount - 1);
}

/**
 * Samples frames at even intervals, and resolves to their moderation pixels. Writes the second
 * sample to `posterPath` as a PNG, since a video's first frame is often dark or blurred.
 */
export async function extractFrames(
  source: VideoSource,
  posterPath: string,
  signal: AbortSignal,
): Promise<Uint8Array[]> {
  const durationSec = source.durationSec ?? ASSUMED_DURATION_SECONDS;
  const sampleCount = getVideoSampleCount(durationSec);
  const usesKeyFrames = await canSampleKeyFrames(source, sampleCount, signal);
  const filterChains = [
    `[0:v]fps=${sampleCount / durationSec}:round=up:eof_action=pass,split[small][large]`,
    `[small]scale=${MODERATION_INPUT_SIZE}:${MODERATION_INPUT_SIZE},format=rgb24[samples]`,
    `[large]trim=end_frame=2,scale=${source.width}:${source.height}:flags=accurate_rnd+full_chroma_int,format=rgb24[poster]`,
  ];
  const pixels = await runFfmpeg(
    [
      ...['-skip_frame', usesKeyFrames ? 'nokey' : 'noref'],
      ...[...source.inputArguments, '-filter_complex', filterChains.join(';')],
      ...['-map', '[samples]', '-frames:v', String(sampleCount + 1), '-f', 'rawvideo', 'pipe:1'],
      ...['-map', '[poster]', '-c:v', 'png', '-compression_level', '0'],
      ...['-f', 'image2', '-update', '1', `file:${posterPath}`],
    ],
    { timeoutMs: getProcessingTimeoutMs(source), signal },
  ).catch(throwDecodingError);
  return splitSamples(pixels);
}
