import type { ReportForm } from '@everyroll/contract/inbox';
import { HOUR_MS } from '@everyroll/contract/limits';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction } from '../../db/database';
import { reports } from '../../db/schema/reports';
import type { MediaCaller, MemberCaller } from '../access';
import { alertHosts } from '../alerts/alert-creation';
import { getMessage } from '../chat/message-queries';
import { ValidationError } from '../errors';
import { lockEvent } from '../events/event-lock';
import { publishResourceChange } from '../live-updates';
import { consumeRateLimit } from '../rate-limits';

const REPORT_LIMIT = { name: 'report', maxCount: 100, windowMs: HOUR_MS };

/** A second report of the same thing by the same person changes nothing. */
async function createReport(
  context: Context,
  report: Omit<typeof reports.$inferInsert, 'createdAt'>,
) {
  await consumeRateLimit(context, REPORT_LIMIT, report.reporterId);
  await runTransaction(context.database, async (transaction) => {
    // The lock keeps the hosts' accounts from being deleted before their alerts commit.
    await lockEvent(transaction, report.eventId, 'share');
    const { rowCount } = await transaction
      .insert(reports)
      .values({ ...report, createdAt: context.clock.getDate() })
      .onConflictDoNothing();
    if (rowCount === 1)
      await alertHosts(context, transaction, { kind: 'report-received', eventId: report.eventId });
  });
}

export async function reportMedia(
  context: Context,
  { userId, item }: MediaCaller,
  form: ReportForm,
): Promise<void> {
  if (item.uploaderId === userId)
    throw new ValidationError('This is yours, so you can delete it yourself.');
  await createReport(context, {
    ...form,
    eventId: item.eventId,
    reporterId: userId,
    mediaId: item.id,
  });
}

export async function reportMessage(
  context: Context,
  { userId, event }: MemberCaller,
  messageId: string,
  form: ReportForm,
): Promise<void> {
  await getMessage(context.database, event.id, messageId);
  await createReport(context, { ...form, eventId: event.id, reporterId: userId, messageId });
}

export async function dismissReport(
  { database }: Context,
  eventId: string,
  reportId: string,
): Promise<void> {
  await database.delete(reports).where(and(eq(reports.eventId, eventId), eq(reports.id, reportId)));
  await publishResourceChange(database, eventId, 'inbox');
}
