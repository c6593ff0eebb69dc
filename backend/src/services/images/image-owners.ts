import { IMAGE_MAX_EDGES } from '@everyroll/contract/images';
import { eq } from 'drizzle-orm';

import type { Transaction } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { events } from '../../db/schema/events';
import type { TargetSize } from '../../integrations/imaging/imaging';
import { publishProfileChange, lockUser } from '../accounts/users';
import { lockEvent } from '../events/event-lock';
import { publishResourceChange, publishToUser } from '../live-updates';

/** What differs between an event with its cover and a user with their avatar. */
export interface ImageOwner {
  id: string;
  /** The column of `imageSubmissions` that holds `id`. */
  column: 'eventId' | 'userId';
  storagePrefix: string;
  targetSize: TargetSize;
  /** Resolves to undefined if the owner was deleted. */
  lockRow: (transaction: Transaction) => Promise<{ imageId: string | null } | undefined>;
  setImageId: (transaction: Transaction, imageId: string | null) => Promise<void>;
  /** Makes clients refetch the image and its moderation state. */
  publishChange: (transaction: Transaction) => Promise<void>;
}

export function createCoverOwner(eventId: string): ImageOwner {
  return {
    id: eventId,
    column: 'eventId',
    storagePrefix: `events/${eventId}/covers`,
    targetSize: { width: IMAGE_MAX_EDGES.cover, height: IMAGE_MAX_EDGES.cover, fit: 'inside' },
    async lockRow(transaction) {
      const event = await lockEvent(transaction, eventId);
      return event && { imageId: event.coverImageId };
    },
    async setImageId(transaction, coverImageId) {
      await transaction.update(events).set({ coverImageId }).where(eq(events.id, eventId));
    },
    publishChange: (transaction) => publishResourceChange(transaction, eventId, 'details'),
  };
}

export function createAvatarOwner(userId: string): ImageOwner {
  return {
    id: userId,
    column: 'userId',
    storagePrefix: `users/${userId}/avatars`,
    targetSize: { width: IMAGE_MAX_EDGES.avatar, height: IMAGE_MAX_EDGES.avatar, fit: 'cover' },
    async lockRow(transaction) {
      const user = await lockUser(transaction, userId);
      return user && { imageId: user.avatarImageId };
    },
    async setImageId(transaction, avatarImageId) {
      await transaction.update(users).set({ avatarImageId }).where(eq(users.id, userId));
      await publishProfileChange(transaction, userId);
    },
    publishChange: (transaction) => publishToUser(transaction, userId, { type: 'account.changed' }),
  };
}
