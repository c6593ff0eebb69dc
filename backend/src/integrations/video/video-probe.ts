import { MAX_VIDEO_HOURS, MAX_VIDEO_PIXELS } from '@everyroll/contract/limits';
import { z } from 'zod';

import {
  createInputArguments,
  runFfprobe,
  throwDecodingError,
  type Demuxer,
} from '../ffmpeg/ffmpeg';
import type { MediaFile } from '../formats/format-detection';
import { isFileTruncated } from '../formats/truncation';
import type { Size } from '../imaging/imaging';
import { UndecodableMediaError } from '../undecodable-media-error';

const PROBE_TIMEOUT_MS = 60_000;
export const MAX_VIDEO_SECONDS = MAX_VIDEO_HOURS * 3600;

const streamSchema = z.object({
  index: z.int(),
  codec_type: z.string().optional(),
  /** Absent if ffmpeg does not know the codec. */
  codec_name: z.string().optional(),
  width: z.int().default(0),
  height: z.int().default(0),
  sample_aspect_ratio: z.string().default('1:1'),
  pix_fmt: z.string().default(''),
  color_transfer: z.string().default(''),
  disposition: z.object({ attached_pic: z.int() }),
  side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
});

const probeSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({
    duration: z.coerce.number().optional(),
  }),
});

type Stream = z.infer<typeof streamSchema>;

/** `width` and `height` are those of the picture as displayed. */
export interface VideoSource extends Size {
  inputArguments: string[];
  /** Null for a live recording, whose header was written before its length was known. */
  durationSec: number | null;
  videoStream: Stream;
  audioStream: Stream | undefined;
  /** Every picture and sound stream, and no cover art, subtitles or timed metadata. */
  contentStreams: Stream[];
}

function getDisplayedSize(stream: Stream): Size {
  const [pixelWidth, pixelHeight] = stream.sample_aspect_ratio.split(':').map(Number);
  const width = Math.round(
    stream.width * (pixelWidth && pixelHeight ? pixelWidth / pixelHeight : 1),
  );
  const isTransposed = stream.side_data_list.some(
    ({ rotation = 0 }) => Math.abs(rotation) % 180 === 90,
  );
  return isTransposed ? { width: stream.height, height: width } : { width, height: stream.height };
}

function isContentStream({ codec_type, codec_name, disposition }: Stream): boolean {
  const isPictureOrSound = codec_type === 'video' || codec_type === 'audio';
  return isPictureOrSound && codec_name !== undefined && disposition.attached_pic === 0;
}

export async function probeVideo({ filePath, mimeType }: MediaFile): Promise<VideoSource> {
  const demuxer: Demuxer = mimeType === 'video/webm' ? 'matroska' : 'mov';
  const inputArguments = createInputArguments(filePath, demuxer);
  const output = await runFfprobe(['-show_format', '-show_streams', ...inputArguments], {
    timeoutMs: PROBE_TIMEOUT_MS,
    niceness: 0,
  }).catch(throwDecodingError);
  const { data: probe, error } = probeSchema.safeParse(output);
  if (!probe) throw new UndecodableMediaError('damaged', { cause: error });

  const contentStreams = probe.streams.filter(isContentStream);
  const videoStream = contentStreams.find((stream) => stream.width > 0 && stream.height > 0);
  if (!videoStream) throw new UndecodableMediaError('unsupported');
  return {
    ...getDisplayedSize(videoStream),
    inputArguments,
    durationSec: probe.format.duration || null,
    videoStream,
    audioStream: contentStreams.find((stream) => stream.codec_type === 'audio'),
    contentStreams,
  };
}

/** Checks the file's structure and limits without decoding all of it. */
export async function inspectVideo(
  file: MediaFile,
): Promise<Size & { durationSec: number | null }> {
  if (await isFileTruncated(file.filePath, file.mimeType))
    throw new UndecodableMediaError('truncated');
  const { width, height, durationSec } = await probeVideo(file);
  if (width * height > MAX_VIDEO_PIXELS || (durationSec ?? 0) > MAX_VIDEO_SECONDS) {
    throw new UndecodableMediaError('video_too_large');
  }
  return { width, height, durationSec };
}
