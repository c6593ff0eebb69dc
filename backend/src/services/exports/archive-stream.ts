import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { ZipFile } from 'yazl';

import type { Context } from '../../context';
import { media } from '../../db/schema/media';
import { authorizeMember, type MemberCaller } from '../access';
import { authenticateSessionId } from '../accounts/sessions';
import { listSubEventRows } from '../events/sub-event-queries';
import { getAccessTopic } from '../live-updates';
import { iterateArchiveFiles } from './archive-files';
import { createPathAllocator, getArchiveName } from './archive-names';
import { getExportScope, resolveScope } from './export-links';

async function assertAccess({ database }: Context, caller: MemberCaller): Promise<void> {
  await authenticateSessionId(database, caller.sessionId);
  await authorizeMember(database, caller, caller.event.id);
}

async function listExportIds(context: Context, caller: MemberCaller, exportId: string) {
  const scope = await getExportScope(context, caller, exportId);
  const items = await context.database
    .select({ id: media.id })
    .from(media)
    .where(await resolveScope(context, caller, scope))
    .orderBy(media.capturedAt, media.id);
  return items.map(({ id }) => id);
}

/** Adds one file at a time, so the reader's pace decides how fast storage is read. */
async function writeEntries(
  context: Context,
  caller: MemberCaller,
  { zipFile, mediaIds, signal }: { zipFile: ZipFile; mediaIds: string[]; signal: AbortSignal },
): Promise<void> {
  const rootName = getArchiveName(caller.event.title);
  // This entry starts the response, however long the first file takes to prepare.
  zipFile.addEmptyDirectory(rootName, { mtime: context.clock.getDate() });
  const subEventRows = await listSubEventRows(context.database, caller.event.id);
  const allocatePath = createPathAllocator(rootName, subEventRows);

  for await (const file of iterateArchiveFiles(context, caller, mediaIds)) {
    const { item, size } = file;
    const body = await context.storage.readObject(file.key);
    const options = { size, mtime: item.capturedAt, compress: false };
    zipFile.addReadStream(body, allocatePath(item.subEventId, file.fileName), options);
    await finished(body, { signal }).finally(() => body.destroy());
  }
  // Deleting the event makes every remaining item look deleted, which must not pass as complete.
  await assertAccess(context, caller);
  zipFile.end();
}

/**
 * Opens a ZIP stream. Any failure, including the loss of access, destroys the stream before the
 * central directory is written, so an incomplete archive never looks complete.
 */
export async function openArchive(
  context: Context,
  caller: MemberCaller,
  exportId: string,
): Promise<Readable> {
  const mediaIds = await listExportIds(context, caller, exportId);
  const zipFile = new ZipFile();
  const output = zipFile.outputStream as Readable;
  const controller = new AbortController();
  const failArchive = (error: Error) => void output.destroy(error);
  const recheckAccess = () => void assertAccess(context, caller).catch(failArchive);

  const { messageBus } = context;
  output.once('close', () => controller.abort());
  output.once('close', messageBus.subscribeToTopic(getAccessTopic(caller.userId), recheckAccess));
  output.once('close', messageBus.subscribeToReconnect(recheckAccess));
  zipFile.on('error', failArchive);
  // Access may have ended between the access gate and the subscription.
  recheckAccess();
  writeEntries(context, caller, { zipFile, mediaIds, signal: controller.signal }).catch(
    failArchive,
  );
  return output;
}
