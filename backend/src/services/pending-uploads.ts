import { DAY_MS } from '@everyroll/contract/limits';
import type { PendingUploadReport, PendingUploads } from '@everyroll/contract/pending-uploads';
import { getUploadDeadline } from '@everyroll/contract/rules/event-window';
import { and, count, eq, gt, ne, sum } from 'drizzle-orm';

import type { Context } from '../context';
import { runTransaction } from '../db/database';
import { pendingUploadReports as reports } from '../db/schema/pending-uploads';
import type { MemberCaller } from './access';
import { publishResourceChange } from './live-updates';

const REPORT_LIFETIME_MS = 2 * DAY_MS;

export async function savePendingUploadReport(
  context: Context,
  { event, userId, sessionId }: MemberCaller,
  report: PendingUploadReport,
): Promise<void> {
  const values = { ...report, reportedAt: context.clock.getDate() };
  await runTransaction(context.database, async (transaction) => {
    // A sign-out while offline leaves the installation's earlier session, and its report, behind.
    await transaction
      .delete(reports)
      .where(
        and(
          eq(reports.eventId, event.id),
          eq(reports.userId, userId),
          eq(reports.installationId, report.installationId),
          ne(reports.sessionId, sessionId),
        ),
      );
    await transaction
      .insert(reports)
      .values({ eventId: event.id, userId, sessionId, ...values })
      .onConflictDoUpdate({ target: [reports.eventId, reports.sessionId], set: values });
    await publishResourceChange(transaction, event.id, 'pendingUploads');
  });
}

export async function countPendingUploads(
  context: Context,
  { event }: MemberCaller,
): Promise<PendingUploads> {
  const now = context.clock.getDate().getTime();
  if (now >= getUploadDeadline(event)) return { itemCount: 0, deviceCount: 0 };
  const [totals] = await context.database
    .select({ itemCount: sum(reports.itemCount).mapWith(Number), deviceCount: count() })
    .from(reports)
    .where(
      and(
        eq(reports.eventId, event.id),
        gt(reports.itemCount, 0),
        gt(reports.reportedAt, new Date(now - REPORT_LIFETIME_MS)),
      ),
    );
  return { itemCount: totals?.itemCount ?? 0, deviceCount: totals?.deviceCount ?? 0 };
}
