import type { Inbox, Report } from '@everyroll/contract/inbox';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Context } from '../../context';
import { users } from '../../db/schema/accounts';
import { chatMessages } from '../../db/schema/chat';
import { media } from '../../db/schema/media';
import { reports } from '../../db/schema/reports';
import type { MemberCaller } from '../access';
import { isUndeletedMessage, selectMessages } from '../chat/message-queries';
import { serializeMedia } from '../media/media-serializer';
import { isVisible } from '../media/media-state';

/** Later entries appear as the hosts handle these. */
const MAX_ENTRY_COUNT = 30;

const reporters = alias(users, 'reporters');
const isBlocked = sql`${media.moderation} = 'blocked'`;
const reportColumns = { report: reports, reporterName: reporters.displayName };

function serializeReport({
  report,
  reporterName,
}: {
  report: typeof reports.$inferSelect;
  reporterName: string;
}): Report {
  return { ...report, reporterName, createdAt: report.createdAt.toISOString() };
}

async function listReviews(context: Context, caller: MemberCaller): Promise<Inbox['reviews']> {
  const rows = await context.database
    .select({ item: media, uploaderName: users.displayName })
    .from(media)
    .innerJoin(users, eq(users.id, media.uploaderId))
    .where(and(eq(media.eventId, caller.event.id), isBlocked, eq(media.review, 'requested')))
    .orderBy(media.createdAt)
    .limit(MAX_ENTRY_COUNT);
  return rows.map((row) => serializeMedia(context, caller, row.item, row.uploaderName));
}

async function listMediaReports(
  context: Context,
  caller: MemberCaller,
): Promise<Inbox['mediaReports']> {
  const rows = await context.database
    .select({ ...reportColumns, item: media, uploaderName: users.displayName })
    .from(reports)
    .innerJoin(reporters, eq(reporters.id, reports.reporterId))
    .innerJoin(media, and(eq(media.id, reports.mediaId), isVisible))
    .innerJoin(users, eq(users.id, media.uploaderId))
    .where(eq(reports.eventId, caller.event.id))
    .orderBy(reports.createdAt)
    .limit(MAX_ENTRY_COUNT);
  return rows.map((row) => ({
    ...serializeReport(row),
    item: serializeMedia(context, caller, row.item, row.uploaderName),
  }));
}

async function listMessageReports(
  { database }: Context,
  caller: MemberCaller,
): Promise<Inbox['messageReports']> {
  const rows = await database
    .select({ ...reportColumns, messageId: chatMessages.id })
    .from(reports)
    .innerJoin(reporters, eq(reporters.id, reports.reporterId))
    .innerJoin(chatMessages, and(eq(chatMessages.id, reports.messageId), isUndeletedMessage))
    .where(eq(reports.eventId, caller.event.id))
    .orderBy(reports.createdAt)
    .limit(MAX_ENTRY_COUNT);
  const messageIds = rows.map((row) => row.messageId);
  const messages = await selectMessages(database, inArray(chatMessages.id, messageIds), {
    limit: MAX_ENTRY_COUNT,
  });
  return rows.flatMap((row) => {
    const message = messages.find(({ id }) => id === row.messageId);
    return message ? [{ ...serializeReport(row), message }] : [];
  });
}

export async function getInbox(context: Context, caller: MemberCaller): Promise<Inbox> {
  return {
    reviews: await listReviews(context, caller),
    mediaReports: await listMediaReports(context, caller),
    messageReports: await listMessageReports(context, caller),
    heldCount: await context.database.$count(
      media,
      and(eq(media.eventId, caller.event.id), isBlocked, isNull(media.review)),
    ),
  };
}
