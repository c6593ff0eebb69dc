import { addHours } from 'date-fns';

import type { Context } from '../../context';
import { isStorageFullError } from '../../integrations/storage/storage';
import { StartupError } from '../../startup-error';
import { cancelStorageDeletion, scheduleStorageDeletion } from '../storage-deletions';

/** Writes and deletes one object. A full storage passes, since it can still be read and emptied. */
export async function assertStorageWritable(context: Context): Promise<void> {
  const { database, storage, settings, clock, logger } = context;
  const prefix = `write-check-${crypto.randomUUID()}`;
  await scheduleStorageDeletion(database, [prefix], addHours(clock.getDate(), 1));
  try {
    await storage.writeObject(`${prefix}/object`, new Uint8Array(1));
    await storage.deleteObjects(prefix);
  } catch (error) {
    if (isStorageFullError(error)) return logger.error('The storage is full');
    const { code, message } = error as NodeJS.ErrnoException;
    const reason = code ?? message.replace(/\s+/g, ' ');
    throw new StartupError(
      settings.S3_URL
        ? `Cannot write to the bucket (${reason}): create it, or correct S3_URL and its keys.`
        : `Cannot write to ${settings.MEDIA_DIR} (${reason}): set MEDIA_DIR to a directory that this user may write to.`,
    );
  }
  await cancelStorageDeletion(database, prefix);
}
