import { accountEndpoints } from '@everyroll/contract/accounts';
import { folderEndpoints } from '@everyroll/contract/folders';
import { inboxEndpoints } from '@everyroll/contract/inbox';
import { TUS_VERSION } from '@everyroll/contract/uploads';

import { uploadImage } from '../events/image-uploads';
import { fetchEvent } from '../events/requests';
import { createJpeg, getTestTime, type TestUser } from '../fixtures';
import { waitUntil } from '../wait-until';

type Entity = { id: string };

/** The id at the end of a URL's path. */
export function getLastSegment(url: string): string {
  return url.replace(/\?.*/, '').replace(/.*\//, '');
}

export async function createFileForm(fields: Record<string, string> = {}): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append(
    'file',
    new Blob([new Uint8Array(await createJpeg({ width: 32, height: 24 }))]),
    'upload',
  );
  return form;
}

export async function createCover(host: TestUser, event: Entity): Promise<string> {
  await uploadImage(host, `/events/${event.id}/cover`);
  return getLastSegment(
    await waitUntil('the cover is approved', async () => (await fetchEvent(host, event)).coverUrl),
  );
}

export async function createAvatar(user: TestUser): Promise<string> {
  await uploadImage(user, '/me/avatar');
  return getLastSegment(
    await waitUntil(
      'the avatar is approved',
      async () => (await user.callEndpoint(accountEndpoints.getAccount)).avatarUrl,
    ),
  );
}

export async function createFolder(user: TestUser, { id }: Entity): Promise<string> {
  const folder = await user.callEndpoint(folderEndpoints.createFolder, {
    params: { id },
    body: { name: 'Favourites' },
  });
  return folder.id;
}

export async function createReport(
  host: TestUser,
  { id }: Entity,
  messageId: string,
): Promise<string> {
  await host.callEndpoint(inboxEndpoints.reportMessage, { params: { id, messageId }, body: {} });
  const { messageReports } = await host.callEndpoint(inboxEndpoints.getInbox, { params: { id } });
  return messageReports[0]?.id ?? '';
}

export const UPLOAD_FIELDS = {
  deviceAssetId: 'role-table',
  capturedAt: getTestTime('14:30'),
  kind: 'photo',
  width: '640',
  height: '480',
};

export const TUS_CREATION_HEADERS = {
  'tus-resumable': TUS_VERSION,
  'upload-length': '100000',
  'upload-metadata': Object.entries(UPLOAD_FIELDS)
    .map(([name, value]) => `${name} ${btoa(value)}`)
    .join(),
};

export async function createResumableUpload(user: TestUser, event: Entity): Promise<string> {
  const response = await user.fetchPath(`/events/${event.id}/uploads`, {
    method: 'POST',
    headers: TUS_CREATION_HEADERS,
  });
  return getLastSegment(response.headers.get('location') ?? '');
}
