import path from 'node:path';

import type { Context } from '../../context';
import type { MediaRow } from '../../db/schema/media';
import type { RenderedPhoto } from '../../integrations/imaging/imaging';
import type { ModerationVerdict } from '../../integrations/moderation/moderator';
import { readFileChunks } from '../../integrations/storage/storage';
import { withTemporaryDirectory } from '../../integrations/temporary-directories';
import { extractFrames } from '../../integrations/video/video-frames';
import { probeVideo } from '../../integrations/video/video-probe';
import { writeRendition } from '../../integrations/video/video-rendition';
import {
  sampleAnimationFrames,
  sampleMotionClip,
  sampleSecondaryStreams,
} from './moderation-samples';
import { getMediaKey } from './storage-keys';

export type ProcessedColumns = Pick<
  MediaRow,
  'moderation' | 'hasModeratedClip' | 'thumbhash' | 'durationSec'
>;

async function storePictures({ storage }: Context, mediaId: string, photo: RenderedPhoto) {
  await storage.writeObject(getMediaKey(mediaId, 'preview'), photo.preview);
  await storage.writeObject(getMediaKey(mediaId, 'thumbnail'), photo.thumbnail);
}

async function moderateFrames(context: Context, frames: Uint8Array[]): Promise<ModerationVerdict> {
  for (const frame of frames) {
    if ((await context.moderator.classifyImage(frame)) === 'blocked') return 'blocked';
  }
  return 'ok';
}

async function processPhoto(
  context: Context,
  item: MediaRow,
  filePath: string,
  signal: AbortSignal,
): Promise<ProcessedColumns> {
  const file = { filePath, mimeType: item.mimeType };
  const [photo, clipSamples] = await Promise.all([
    context.imaging.renderPhoto(filePath),
    sampleMotionClip(file, signal),
  ]);
  const moderation = await moderateFrames(context, [
    photo.moderationPixels,
    ...clipSamples,
    ...(await sampleAnimationFrames(context, file, signal)),
  ]);
  await storePictures(context, item.id, photo);
  const hasModeratedClip = clipSamples.length > 0;
  return { moderation, hasModeratedClip, thumbhash: photo.thumbhash, durationSec: null };
}

function processVideo(
  context: Context,
  item: MediaRow,
  filePath: string,
  signal: AbortSignal,
): Promise<ProcessedColumns> {
  return withTemporaryDirectory(async (directory) => {
    const renditionPath = path.join(directory, 'rendition.mp4');
    const posterPath = path.join(directory, 'poster.png');
    const source = await probeVideo({ filePath, mimeType: item.mimeType });
    await writeRendition(source, renditionPath, signal);
    const rendition = await probeVideo({ filePath: renditionPath, mimeType: 'video/mp4' });
    const moderation = await moderateFrames(context, [
      ...(await extractFrames(rendition, posterPath, signal)),
      ...(await sampleSecondaryStreams(source, signal)),
    ]);
    const poster = await context.imaging.renderPhoto(posterPath);
    await storePictures(context, item.id, poster);
    await context.storage.writeObject(getMediaKey(item.id, 'video'), readFileChunks(renditionPath));
    const durationSec = source.durationSec ?? rendition.durationSec;
    return { moderation, hasModeratedClip: false, thumbhash: poster.thumbhash, durationSec };
  });
}

/** Stores the item's renditions and moderates it. A blocked item needs them too, for its review. */
export function createRenditions(
  context: Context,
  item: MediaRow,
  signal: AbortSignal,
): Promise<ProcessedColumns> {
  return context.storage.withLocalFile(getMediaKey(item.id, 'original'), (filePath) =>
    item.kind === 'photo'
      ? processPhoto(context, item, filePath, signal)
      : processVideo(context, item, filePath, signal),
  );
}
