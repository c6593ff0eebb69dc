import type { AlertKind } from '@everyroll/contract/alerts';
import { and, eq, ne, type SQL } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Executor } from '../../db/database';
import { alerts } from '../../db/schema/alerts';
import { memberships } from '../../db/schema/events';
import { publishResourceChange, publishToUser } from '../live-updates';

interface AlertSubject {
  kind: AlertKind;
  eventId: string;
}

/** Adds an alert to each recipient's feed when `executor` commits. */
export async function createAlerts(
  { clock }: Context,
  executor: Executor,
  subject: AlertSubject,
  recipients: { userId: string; itemCount?: number }[],
): Promise<void> {
  if (recipients.length === 0) return;
  const createdAt = clock.getDate();
  await executor
    .insert(alerts)
    .values(
      recipients.map(({ userId, itemCount = 1 }) => ({ ...subject, userId, itemCount, createdAt })),
    );
  for (const { userId } of recipients) {
    await publishToUser(executor, userId, { type: 'alerts.changed' });
  }
}

/** Alerts the event's members who match `condition`, a condition on `memberships`. */
export async function alertMembers(
  context: Context,
  executor: Executor,
  subject: AlertSubject,
  condition?: SQL,
): Promise<void> {
  const recipients = await executor
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.eventId, subject.eventId), condition));
  await createAlerts(context, executor, subject, recipients);
}

/** Announces a new inbox entry at once. Muting and batching do not apply. */
export async function alertHosts(
  context: Context,
  executor: Executor,
  subject: AlertSubject,
): Promise<void> {
  await alertMembers(context, executor, subject, ne(memberships.role, 'guest'));
  await publishResourceChange(executor, subject.eventId, 'inbox');
}
