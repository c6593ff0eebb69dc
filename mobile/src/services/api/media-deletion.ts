import { mediaEndpoints } from '@everyroll/contract/media';

import type { ApiClient } from './api-client';
import { hasErrorStatus } from './api-error';

/** Deletes an item for everyone. An item that is already gone counts as deleted. */
export async function deleteMedia(api: ApiClient, mediaId: string): Promise<void> {
  try {
    await api.callEndpoint(mediaEndpoints.deleteMedia, { params: { id: mediaId } });
  } catch (error) {
    if (!hasErrorStatus(error, 404)) throw error;
  }
}
