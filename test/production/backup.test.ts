import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import which from 'which';

import { listMessageTexts, postMessage } from '../support/chat/chat-client';
import { fetchMedia } from '../support/events/requests';
import {
  createEventWithGuest,
  createJpeg,
  uploadMedia,
  waitUntilProcessed,
} from '../support/fixtures';
import { deleteMedia, downloadFile } from '../support/media/requests';
import { readDocumentedCommands } from '../support/operations/documented-commands';
import { runStorageCheck } from '../support/operations/server-state';
import { connectUser } from '../support/operations/user-connections';
import { createServerEnvironment, type ServerEnvironment } from '../support/server-environment';
import { startTestServer, type TestServer } from '../support/test-server';

const PROGRAM_NAMES = ['pg_dump', 'pg_restore', 'rsync'];
const hasPrograms = PROGRAM_NAMES.every((name) => which.sync(name, { nothrow: true }));

function runCommand(command: string, environment: ServerEnvironment, backupDirectory: string) {
  const env = { ...environment.variables, BACKUP_DIR: backupDirectory };
  return execa('sh', ['-c', command], { env });
}

/** The server has no worker, so the backup holds every item with its job still waiting. */
async function backUpWhileUploading(server: TestServer, backupDirectory: string) {
  const { guest, event } = await createEventWithGuest(server);
  async function uploadPhoto() {
    const content = await createJpeg();
    return { content, item: await uploadMedia(guest, event, { content }) };
  }
  await postMessage(guest, event, 'See you there');
  const deletedPhoto = await uploadPhoto();
  await deleteMedia(guest, deletedPhoto.item);

  const commands = await readDocumentedCommands('Backup');
  const photos = [];
  for (const command of commands) {
    photos.push(await uploadPhoto());
    await runCommand(command, server.environment, backupDirectory);
  }
  const dumpedCount = commands.findIndex((command) => command.startsWith('pg_dump')) + 1;
  const [dumpedPhotos, laterPhotos] = [photos.slice(0, dumpedCount), photos.slice(dumpedCount)];
  return { guest, event, deletedPhoto, dumpedPhotos, laterPhotos };
}

describe.skipIf(!hasPrograms)('after the documented backup and restore', () => {
  let backupDirectory: string;
  let backup: Awaited<ReturnType<typeof backUpWhileUploading>>;
  let environment: ServerEnvironment;
  let restoredServer: TestServer;
  const getGuest = () => connectUser(backup.guest, restoredServer);

  beforeAll(async () => {
    backupDirectory = await mkdtemp(path.join(tmpdir(), 'everyroll-backup-'));
    const server = await startTestServer({ variables: { PROCESS_ROLE: 'api' } });
    backup = await backUpWhileUploading(server, backupDirectory).finally(() => server.stop());
    environment = await createServerEnvironment();
    for (const command of await readDocumentedCommands('Restore')) {
      await runCommand(command, environment, backupDirectory);
    }
    restoredServer = await startTestServer({ environment });
  });

  afterAll(async () => {
    await restoredServer?.stop();
    await environment?.remove();
    await rm(backupDirectory, { recursive: true });
  });

  test('every item acknowledged before the dump becomes visible with its exact bytes', async () => {
    expect(backup.dumpedPhotos.length).toBeGreaterThan(1);
    for (const { item, content } of backup.dumpedPhotos) {
      expect(await waitUntilProcessed(getGuest(), item.id)).toMatchObject({ state: 'visible' });
      expect(await downloadFile(getGuest(), item.storagePath)).toEqual(content);
    }
  });

  test('an item deleted before the dump stays deleted, even if it is sent again', async () => {
    const { item, content } = backup.deletedPhoto;
    await expect(fetchMedia(getGuest(), item)).rejects.toMatchObject({ status: 404 });
    await expect(uploadMedia(getGuest(), backup.event, { content })).rejects.toMatchObject({
      status: 409,
    });
  });

  test('the chat continues after its last message', async () => {
    await postMessage(getGuest(), backup.event, 'We are back');
    expect(await listMessageTexts(getGuest(), backup.event)).toEqual([
      'See you there',
      'We are back',
    ]);
  });

  test('the check finds only the file that arrived between the dump and the last copy', async () => {
    const { problems } = await runStorageCheck(environment);
    expect(problems).toEqual([`orphan\tmedia/${backup.laterPhotos[0]?.item.id}/original`]);
  });
});
