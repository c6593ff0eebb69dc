import { withTemporaryDirectory } from '@everyroll/backend/integrations/temporary-directories';
import { checkExpectedObjects } from '@everyroll/backend/services/storage-check/expected-objects';
import { checkStoredObjects } from '@everyroll/backend/services/storage-check/stored-objects';
import { execa } from 'execa';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import which from 'which';

import { uploadProcessedMedia } from '../../support/fixtures';
import { downloadFile } from '../../support/media/requests';
import { hasS3Store } from '../../support/media/s3-variables';
import { readDocumentedCommands } from '../../support/operations/documented-commands';
import { createBucket } from '../../support/operations/s3-bucket';
import { listProblems } from '../../support/operations/storage-problems';
import { storeEveryKindOfFile } from '../../support/operations/stored-album';
import { connectUser } from '../../support/operations/user-connections';
import { RECAP_SERVER_OPTIONS } from '../../support/recaps/recap-server';
import { createServerEnvironment, type ServerEnvironment } from '../../support/server-environment';
import { extractArchive } from '../../support/sharing/archives';
import { createGeotaggedJpeg, hasLocation } from '../../support/sharing/geotagged-photo';
import { createExport } from '../../support/sharing/requests';
import { startTestServer, type TestServer } from '../../support/test-server';

const BACKUP_PROGRAM_NAMES = ['pg_dump', 'pg_restore', 'rclone'];
const hasBackupPrograms = BACKUP_PROGRAM_NAMES.every((name) => which.sync(name, { nothrow: true }));

async function checkStorage({ context }: TestServer) {
  return [
    ...(await listProblems(checkExpectedObjects(context, true))),
    ...(await listProblems(checkStoredObjects(context))),
  ];
}

describe.skipIf(!hasS3Store)('on an S3 store', () => {
  let bucket: Awaited<ReturnType<typeof createBucket>>;
  let server: TestServer;
  let album: Awaited<ReturnType<typeof storeAlbum>>;

  async function storeAlbum() {
    const { host, guest, event } = await storeEveryKindOfFile(server);
    // The padding makes the file span many network chunks.
    const content = Buffer.concat([await createGeotaggedJpeg()], 1024 ** 2);
    const item = await uploadProcessedMedia(host, event, { content });
    return { host, guest, event, item, content };
  }

  beforeAll(async () => {
    bucket = await createBucket();
    const variables = { ...RECAP_SERVER_OPTIONS.variables, ...bucket.serverVariables };
    server = await startTestServer({ ...RECAP_SERVER_OPTIONS, variables });
    album = await storeAlbum();
    return () => server.stop().then(bucket.remove);
  });

  test("a ZIP holds the uploader's exact file, and no location for another member", async () => {
    const { host, guest, event, content } = album;

    const [ownFile, sharedFile] = await Promise.all(
      [host, guest].map(async (user) => {
        const archive = await downloadFile(user, (await createExport(user, event)).url);
        return [...(await extractArchive(archive)).values()][1];
      }),
    );

    expect(ownFile?.equals(content)).toBe(true);
    expect(await hasLocation(sharedFile ?? content)).toBe(false);
  });

  test('the storage check finds nothing wrong with an intact store', async () => {
    expect(await checkStorage(server)).toEqual([]);
  });

  test('the storage check reports a changed original and an orphan', async () => {
    const { storage } = server.context;
    const originalKey = `media/${album.item.id}/original`;
    await storage.writeObject(originalKey, Buffer.alloc(album.content.length));
    onTestFinished(() => storage.writeObject(originalKey, album.content));
    await storage.writeObject('Q&A notes.txt', Buffer.of(1));
    onTestFinished(() => storage.deleteObjects('Q&A notes.txt'));

    expect(await checkStorage(server)).toEqual([
      { kind: 'wrong-hash', key: originalKey },
      { kind: 'orphan', key: 'Q&A notes.txt' },
    ]);
  });

  test.skipIf(!hasBackupPrograms)('the documented backup restores a lost bucket', async () => {
    const environment = await createServerEnvironment();
    onTestFinished(environment.remove);

    await withTemporaryDirectory(async (directory) => {
      async function runCommands(heading: string, { variables }: ServerEnvironment) {
        const env = { ...variables, ...bucket.rcloneVariables, BACKUP_DIR: directory };
        await execa('sh', ['-ec', (await readDocumentedCommands(heading)).join('\n')], { env });
      }
      await runCommands('Backup with S3', server.environment);
      await bucket.deleteAllObjects();
      await runCommands('Restore with S3', environment);
    });

    const variables = { ...bucket.serverVariables, PROCESS_ROLE: 'api' };
    const restoredServer = await startTestServer({ environment, variables });
    onTestFinished(restoredServer.stop);
    const file = await downloadFile(
      connectUser(album.host, restoredServer),
      album.item.storagePath,
    );
    expect(file.equals(album.content)).toBe(true);
    expect(await listProblems(checkExpectedObjects(restoredServer.context, true))).toEqual([]);
  });
});
