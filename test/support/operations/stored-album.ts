import { accountEndpoints } from '@everyroll/contract/accounts';

import { uploadImage } from '../events/image-uploads';
import { fetchEvent } from '../events/requests';
import { createJpeg } from '../fixtures';
import { sendChunk, startUpload } from '../media/requests';
import { downloadFilm, waitUntilReady } from '../recaps/recap-fixtures';
import { advanceClock, createMarkedEvent } from '../recaps/recap-server';
import type { TestServer } from '../test-server';
import { waitUntil } from '../wait-until';

/** Stores a photo, a cover, an avatar, an unfinished upload, recap segments and a film. */
export async function storeEveryKindOfFile(server: TestServer) {
  const { host, guest, event, items } = await createMarkedEvent(server, ['red']);
  await uploadImage(host, `/events/${event.id}/cover`);
  await uploadImage(host, '/me/avatar');
  await waitUntil('the cover and the avatar are approved', async () => {
    const account = await host.callEndpoint(accountEndpoints.getAccount);
    return account.avatarUrl && (await fetchEvent(host, event)).coverModeration !== 'pending';
  });
  const content = await createJpeg();
  const uploadPath = await startUpload(guest, event, content.length);
  await sendChunk(guest, uploadPath, 0, content.subarray(0, 100));
  await advanceClock(server, '21:00');
  await downloadFilm(host, await waitUntilReady(host, event));
  return { host, guest, event, items };
}
