import type { ReviewDecision } from '@everyroll/contract/inbox';
import { hasRole } from '@everyroll/contract/rules/roles';
import { and, eq, isNull } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { media, type MediaRow } from '../../db/schema/media';
import type { MediaCaller } from '../access';
import { alertHosts, createAlerts } from '../alerts/alert-creation';
import { recordArrivals } from '../alerts/media-arrivals';
import { ForbiddenError, ValidationError } from '../errors';
import { lockEvent } from '../events/event-lock';
import { publishResourceChange, publishToUser } from '../live-updates';
import { updateMediaState } from '../media/media-state';

function publishToUploader(transaction: Transaction, { id, eventId, uploaderId }: MediaRow) {
  return publishToUser(transaction, uploaderId, { type: 'media.changed', eventId, mediaId: id });
}

/** An item is reviewed at most once; asking again changes nothing. */
export async function requestReview(
  context: Context,
  { userId, role, item }: MediaCaller,
): Promise<void> {
  if (item.uploaderId !== userId || role === null) {
    throw new ForbiddenError('Only a member who sent this can ask for a review.');
  }
  if (item.moderation !== 'blocked')
    throw new ValidationError('This was not held back, so it needs no review.');
  await runTransaction(context.database, async (transaction) => {
    await lockEvent(transaction, item.eventId, 'share');
    const changedItems = await updateMediaState(
      transaction,
      and(eq(media.id, item.id), isNull(media.review)),
      { review: 'requested' },
    );
    if (changedItems.length === 0) return;
    await publishToUploader(transaction, item);
    await alertHosts(context, transaction, { kind: 'review-requested', eventId: item.eventId });
  });
}

export async function decideReview(
  context: Context,
  { role, item }: MediaCaller,
  decision: ReviewDecision,
): Promise<void> {
  if (role === null || !hasRole(role, 'cohost'))
    throw new ForbiddenError('Only hosts can do this.');
  await runTransaction(context.database, async (transaction) => {
    await lockEvent(transaction, item.eventId, 'share');
    const transitions = await updateMediaState(
      transaction,
      and(eq(media.id, item.id), eq(media.review, 'requested')),
      {
        review: decision,
        moderation: decision === 'allowed' ? 'ok' : 'blocked',
      },
    );
    if (transitions.length === 0) throw new ValidationError('This is not waiting for a review.');
    await recordArrivals(transaction, transitions);
    await publishToUploader(transaction, item);
    await publishResourceChange(transaction, item.eventId, 'inbox');
    await createAlerts(
      context,
      transaction,
      { kind: `review-${decision}`, eventId: item.eventId },
      [{ userId: item.uploaderId }],
    );
  });
}
