import { UNAPPROVED_IMAGE_STATES } from '@everyroll/contract/images';
import { sql } from 'drizzle-orm';
import { check, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineIdColumn } from '../columns';
import { users } from './accounts';
import { events } from './events';

/** An event's latest cover or a user's latest avatar, until it passes moderation. */
export const imageSubmissions = pgTable(
  'image_submissions',
  {
    id: defineIdColumn(),
    eventId: uuid()
      .unique('image_submissions_event_id_unique')
      .references(() => events.id, { onDelete: 'cascade' }),
    userId: uuid()
      .unique('image_submissions_user_id_unique')
      .references(() => users.id, { onDelete: 'cascade' }),
    moderation: text({ enum: UNAPPROVED_IMAGE_STATES }).notNull().default('pending'),
  },
  () => [check('image_submissions_one_owner', sql`num_nonnulls(event_id, user_id) = 1`)],
);
