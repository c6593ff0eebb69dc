import { MINUTE_MS } from '@everyroll/contract/limits';

import { isInputFailure, runFfmpeg, throwDecodingError } from '../ffmpeg/ffmpeg';
import { TONE_MAPPING_FILTERS } from '../ffmpeg/tone-mapping';
import { fitInside } from '../imaging/imaging';
import { MAX_VIDEO_SECONDS, type VideoSource } from './video-probe';

const MAX_REMUXED_EDGE = 1920;
const MAX_ENCODED_EDGE = 1280;
const PLAYABLE_PIXEL_FORMATS = ['yuv420p', 'yuvj420p'];
const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];
/** Each thread holds frames of its own, so their number bounds the memory. */
const THREAD_ARGUMENTS = ['-threads', '4'];
const BASE_TIMEOUT_MS = 10 * MINUTE_MS;
const TIMEOUT_MS_PER_VIDEO_SECOND = 30_000;
const ASSUMED_DURATION_SECONDS = 300;

/** Generous, because encoding gets little CPU time while photos are waiting. */
export function getProcessingTimeoutMs({ durationSec }: VideoSource): number {
  return BASE_TIMEOUT_MS + (durationSec ?? ASSUMED_DURATION_SECONDS) * TIMEOUT_MS_PER_VIDEO_SECOND;
}

function isHdr({ videoStream }: VideoSource): boolean {
  return HDR_TRANSFERS.includes(videoStream.color_transfer);
}

function canRemux(source: VideoSource): boolean {
  return (
    source.videoStream.codec_name === 'h264' &&
    PLAYABLE_PIXEL_FORMATS.includes(source.videoStream.pix_fmt) &&
    Math.max(source.width, source.height) <= MAX_REMUXED_EDGE &&
    !isHdr(source)
  );
}

/** 4:2:0 chroma needs even dimensions. */
function roundUpToEven(length: number): number {
  return length + (length % 2);
}

function createEncodingArguments(source: VideoSource): string[] {
  const { width, height } = fitInside(source, MAX_ENCODED_EDGE);
  const scaleFilter = `scale=${roundUpToEven(width)}:${roundUpToEven(height)}`;
  const filters = isHdr(source)
    ? [
        scaleFilter,
        'setparams=color_primaries=bt2020:colorspace=bt2020nc',
        ...TONE_MAPPING_FILTERS,
        'zscale=transfer=bt709:matrix=bt709:range=limited',
      ]
    : [`${scaleFilter}:out_range=limited`];
  const colorArguments = isHdr(source)
    ? ['-color_primaries', 'bt709', '-color_trc', 'bt709', '-colorspace', 'bt709']
    : [];
  return [
    ...['-vf', [...filters, 'format=yuv420p', 'setsar=1'].join(), '-fpsmax', '60'],
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23', ...THREAD_ARGUMENTS],
    // A key frame every two seconds keeps seeking quick.
    ...['-force_key_frames', 'expr:gte(t,n_forced*2)', '-color_range', 'tv', ...colorArguments],
  ];
}

function createAudioArguments({ audioStream }: VideoSource): string[] {
  if (!audioStream) return [];
  const codecArguments = audioStream.codec_name === 'aac' ? ['copy'] : ['aac', '-ac', '2'];
  return ['-map', `0:${audioStream.index}`, '-c:a', ...codecArguments];
}

/** Writes an SDR H.264 and AAC file without metadata, with its index first so that it streams. */
export async function writeRendition(source: VideoSource, outputPath: string, signal: AbortSignal) {
  const convertVideo = (videoArguments: string[]) =>
    runFfmpeg(
      [
        ...THREAD_ARGUMENTS,
        ...source.inputArguments,
        ...['-map', `0:${source.videoStream.index}`, ...videoArguments],
        ...createAudioArguments(source),
        ...['-map_metadata', '-1', '-map_chapters', '-1', '-t', String(MAX_VIDEO_SECONDS)],
        ...['-movflags', '+faststart', '-f', 'mp4', `file:${outputPath}`],
      ],
      { timeoutMs: getProcessingTimeoutMs(source), signal },
    );

  if (canRemux(source)) {
    try {
      await convertVideo(['-c:v', 'copy']);
      return;
    } catch (error) {
      // MP4 refuses some timestamps that other containers allow. Encoding replaces them.
      if (!isInputFailure(error)) throwDecodingError(error);
    }
  }
  await convertVideo(createEncodingArguments(source)).catch(throwDecodingError);
}
