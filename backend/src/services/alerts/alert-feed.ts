import { ALERT_FEED_SIZE, type Alert } from '@everyroll/contract/alerts';
import { subDays } from 'date-fns';
import { and, desc, eq, inArray, lt } from 'drizzle-orm';

import type { Context } from '../../context';
import { alerts } from '../../db/schema/alerts';
import { events, memberships } from '../../db/schema/events';
import { publishToUser } from '../live-updates';

const RETENTION_DAYS = 60;

/** Alerts of events that the user is no longer in are left out. */
export async function listAlerts({ database }: Context, userId: string): Promise<Alert[]> {
  const rows = await database
    .select({ alert: alerts, eventTitle: events.title })
    .from(alerts)
    .innerJoin(events, eq(events.id, alerts.eventId))
    .innerJoin(
      memberships,
      and(eq(memberships.eventId, alerts.eventId), eq(memberships.userId, userId)),
    )
    .where(eq(alerts.userId, userId))
    .orderBy(desc(alerts.createdAt))
    .limit(ALERT_FEED_SIZE);
  return rows.map(({ alert, eventTitle }) => ({
    ...alert,
    eventTitle,
    createdAt: alert.createdAt.toISOString(),
  }));
}

export async function markAlertsRead(
  { database }: Context,
  userId: string,
  alertIds: string[],
): Promise<void> {
  await database
    .update(alerts)
    .set({ isRead: true })
    .where(and(eq(alerts.userId, userId), inArray(alerts.id, alertIds)));
  await publishToUser(database, userId, { type: 'alerts.changed' });
}

export async function deleteExpiredAlerts({ database, clock }: Context): Promise<void> {
  await database
    .delete(alerts)
    .where(lt(alerts.createdAt, subDays(clock.getDate(), RETENTION_DAYS)));
}
