import type { Media } from '@everyroll/contract/media';

import type { Context } from '../../context';
import type { MediaRow } from '../../db/schema/media';
import type { Caller } from '../access';
import { getUser } from '../accounts/users';
import { signPath } from '../signed-links';

export function serializeMedia(
  context: Context,
  caller: Caller,
  item: MediaRow,
  uploaderName: string,
): Media {
  const basePath = `/media/${item.id}`;
  const storagePath = `${basePath}/original`;
  const thumbPath = `${basePath}/thumb`;
  return {
    id: item.id,
    eventId: item.eventId,
    uploaderId: item.uploaderId,
    uploaderName,
    kind: item.kind,
    capturedAt: item.capturedAt.toISOString(),
    subEventId: item.subEventId,
    width: item.width,
    height: item.height,
    durationSec: item.durationSec,
    bytes: item.bytes,
    mimeType: item.mimeType,
    deviceAssetId: item.deviceAssetId,
    state: item.state,
    moderation: item.moderation,
    isOutsideWindow: item.isOutsideWindow,
    failureMessage: item.failureMessage,
    review: item.review,
    hashtags: item.hashtags,
    qualityScore: item.qualityScore,
    heartCount: item.heartCount,
    thumbhash: item.thumbhash,
    storagePath,
    thumbPath,
    thumbUrl: signPath(context, caller, thumbPath),
    previewUrl: signPath(context, caller, `${basePath}/preview`),
    originalUrl: signPath(context, caller, storagePath),
    videoUrl: item.kind === 'video' ? signPath(context, caller, `${basePath}/video`) : null,
  };
}

/** Serializes a single item, looking up the name of its uploader. */
export async function serializeMediaRow(
  context: Context,
  caller: Caller,
  item: MediaRow,
): Promise<Media> {
  const uploader = await getUser(context.database, item.uploaderId);
  return serializeMedia(context, caller, item, uploader.displayName);
}
