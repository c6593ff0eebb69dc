import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { imageSubmissions } from '../../db/schema/images';
import { scheduleStorageDeletion } from '../storage-deletions';
import { getImagePrefix } from './image-objects';
import type { ImageOwner } from './image-owners';

/** Deletes the owner's pending or blocked image. `transaction` must hold the owner's lock. */
export async function deleteSubmission(
  context: Context,
  transaction: Transaction,
  owner: ImageOwner,
): Promise<void> {
  const submissions = await transaction
    .delete(imageSubmissions)
    .where(eq(imageSubmissions[owner.column], owner.id))
    .returning();
  const prefixes = submissions.map(({ id }) => getImagePrefix(owner, id));
  await scheduleStorageDeletion(transaction, prefixes, context.clock.getDate());
}

export async function replaceApprovedImage(
  context: Context,
  transaction: Transaction,
  owner: ImageOwner,
  imageId: string | null,
): Promise<void> {
  const previous = await owner.lockRow(transaction);
  await owner.setImageId(transaction, imageId);
  const prefixes = previous?.imageId ? [getImagePrefix(owner, previous.imageId)] : [];
  await scheduleStorageDeletion(transaction, prefixes, context.clock.getDate());
}

export function removeImage(context: Context, owner: ImageOwner): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    await replaceApprovedImage(context, transaction, owner, null);
    await deleteSubmission(context, transaction, owner);
    await owner.publishChange(transaction);
  });
}
