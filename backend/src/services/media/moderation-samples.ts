// Other members can download an original, so moderation also sees the moving pictures in it that
// no rendition shows.
import type { Context } from '../../context';
import { createInputArguments, type Demuxer } from '../../integrations/ffmpeg/ffmpeg';
import type { MediaFile } from '../../integrations/formats/format-detection';
import { readAnimation, readMotionClip } from '../../integrations/formats/moving-pictures';
import { getVideoSampleCount, MAX_SAMPLE_COUNT } from '../../integrations/moderation/samples';
import { withTemporaryFile } from '../../integrations/temporary-directories';
import { UndecodableMediaError } from '../../integrations/undecodable-media-error';
import {
  listPictureStreams,
  samplePictureStream,
  type PictureStream,
} from '../../integrations/video/stream-sampling';
import type { VideoSource } from '../../integrations/video/video-probe';

/** sharp decodes the animations of these formats, and ffmpeg those of the others. */
const PAGED_MIME_TYPES = ['image/gif', 'image/webp'];

async function sampleStreams(
  streams: PictureStream[],
  getSampleCount: (durationSec: number) => number,
  signal: AbortSignal,
): Promise<Uint8Array[]> {
  const samples = [];
  for (const stream of streams) {
    const sampleCount = getSampleCount(stream.durationSec);
    samples.push(...(await samplePictureStream(stream, sampleCount, signal)));
  }
  return samples;
}

function sampleContent(
  { content, demuxer }: { content: Buffer; demuxer: Demuxer },
  getSampleCount: (durationSec: number) => number,
  signal: AbortSignal,
): Promise<Uint8Array[]> {
  return withTemporaryFile(content, async (filePath) => {
    const streams = await listPictureStreams(createInputArguments(filePath, demuxer), signal);
    return sampleStreams(streams, getSampleCount, signal);
  });
}

/** Resolves to no samples for a photo that is not animated. */
export async function sampleAnimationFrames(
  { imaging }: Context,
  photo: MediaFile,
  signal: AbortSignal,
): Promise<Uint8Array[]> {
  if (PAGED_MIME_TYPES.includes(photo.mimeType)) return imaging.sampleAnimation(photo.filePath);
  const animation = await readAnimation(photo);
  return animation ? sampleContent(animation, () => MAX_SAMPLE_COUNT, signal) : [];
}

/** Resolves to no samples unless the photo has a motion clip that can be decoded. */
export async function sampleMotionClip(
  photo: MediaFile,
  signal: AbortSignal,
): Promise<Uint8Array[]> {
  const content = await readMotionClip(photo);
  if (!content) return [];
  try {
    return await sampleContent({ content, demuxer: 'mov' }, getVideoSampleCount, signal);
  } catch (error) {
    if (error instanceof UndecodableMediaError) return [];
    throw error;
  }
}

/** Samples the picture streams of a video other than the one that its rendition shows. */
export async function sampleSecondaryStreams(
  { inputArguments, contentStreams, videoStream }: VideoSource,
  signal: AbortSignal,
): Promise<Uint8Array[]> {
  const indexes = contentStreams
    .filter((stream) => stream.codec_type === 'video' && stream !== videoStream)
    .map((stream) => stream.index);
  if (indexes.length === 0) return [];
  const streams = await listPictureStreams(inputArguments, signal);
  const secondaryStreams = streams.filter((stream) => indexes.includes(stream.index));
  return sampleStreams(secondaryStreams, getVideoSampleCount, signal);
}
