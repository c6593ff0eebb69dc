import { parseResponse } from '../api-client';
import { createJpeg, type TestUser } from '../fixtures';

/** Uploads a cover or an avatar. */
export async function uploadImage(user: TestUser, path: string, content?: Uint8Array) {
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(content ?? (await createJpeg()))]), 'image');
  return parseResponse(await user.fetchPath(path, { method: 'POST', body }));
}
