import { MIN_TAG_CONFIDENCE, MINUTE_MS } from '@everyroll/contract/limits';
import { mediaEndpoints } from '@everyroll/contract/media';
import { personTagEndpoints, TAG_ERROR_CODES } from '@everyroll/contract/person-tags';
import { round } from 'es-toolkit';

import type { FaceDevice } from '@/device/faces';
import { ApiError, NetworkError } from '@/services/api/api-error';
import type { AccountScope } from '@/services/session/account-scope';

import { scoreFaces } from '../pipeline/confidence';
import { averageEmbeddings } from '../pipeline/embeddings';
import { findFaces } from '../pipeline/face-finder';
import type { FaceProfile } from '../profile-storage';

/** Statuses that concern one preview. Any other would recur for the next item. */
const ITEM_FAILURE_STATUSES = [404, 500];

function isRejectedByOwner(error: unknown): boolean {
  return error instanceof ApiError && error.code === TAG_ERROR_CODES.rejected;
}

/**
 * Returns a function that checks one item and tags the owner on it if they appear. It resolves to
 * `unreadable` when only that item is affected, and rejects when every item would be.
 */
export function createItemMatcher(
  { api }: AccountScope,
  { runModel, decoder }: FaceDevice,
  profile: FaceProfile,
  signal: AbortSignal,
) {
  const template = averageEmbeddings(profile.embeddings);

  async function loadPreview(mediaId: string) {
    const { status, headers, data } = await api.sendRequest<ArrayBuffer>(
      mediaEndpoints.getPreview,
      { id: mediaId },
      { responseType: 'arraybuffer', timeout: MINUTE_MS, signal },
    );
    if (ITEM_FAILURE_STATUSES.includes(status)) return null;
    const contentType = headers['content-type'];
    if (status !== 200 || typeof contentType !== 'string' || !contentType.startsWith('image/')) {
      throw new NetworkError(
        `The preview request for media ${mediaId} got HTTP ${status} and no image`,
      );
    }
    return decoder.decodePreview(data).catch((error: unknown) => {
      console.warn(`Decoding the preview of media ${mediaId} failed`, error);
      return null;
    });
  }

  return async function matchItem(mediaId: string): Promise<'checked' | 'unreadable'> {
    const image = await loadPreview(mediaId);
    if (!image) return 'unreadable';
    const confidences = await scoreFaces(await findFaces(runModel, image), template);
    const confidence = Math.max(0, ...confidences.filter(Number.isFinite));
    if (confidence < MIN_TAG_CONFIDENCE) return 'checked';

    try {
      await api.callEndpoint(personTagEndpoints.addOwnTag, {
        params: { id: mediaId },
        // Exact scores of photos that the server holds would reveal distances to the template.
        body: { confidence: round(confidence, 2), erasureCount: profile.erasureCount },
        signal,
      });
    } catch (error) {
      if (error instanceof ApiError && error.status === 404) return 'unreadable';
      if (!isRejectedByOwner(error)) throw error;
    }
    return 'checked';
  };
}

export type ItemMatcher = ReturnType<typeof createItemMatcher>;
