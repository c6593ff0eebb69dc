import type { GalleryFilters, Timeline } from '@everyroll/contract/gallery';
import { count, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import type { Context } from '../../context';
import { media } from '../../db/schema/media';
import type { MemberCaller } from '../access';
import { listEventDays } from './event-days';
import { resolveFilters } from './gallery-filters';
import { isPastCursor } from './media-pages';
import { isInSelection } from './media-sources';

/** Reads every matching item, so clients call it on demand rather than after each change. */
export async function getTimeline(
  context: Context,
  caller: MemberCaller,
  query: GalleryFilters & { cursor?: string },
): Promise<Timeline> {
  const eventDays = listEventDays(caller.event);
  const dayStarts = sql.param(eventDays.map((day) => day.startAt));
  const isBeforeCursor = isPastCursor({ ...query, direction: 'backward' }) ?? sql`false`;
  const rows = await context.database
    .select({
      dayIndex: sql<number>`width_bucket(${media.capturedAt}, ${dayStarts}::timestamptz[]) - 1`,
      count: count(),
      precedingCount: sql`count(*) filter (where ${isBeforeCursor})`.mapWith(Number),
    })
    .from(media)
    .where(isInSelection(await resolveFilters(context, caller, query)))
    .groupBy(sql`1`)
    .orderBy(sql`1 desc`);
  return {
    days: rows.flatMap((row) => {
      const day = eventDays[row.dayIndex];
      return day ? [{ date: day.date, count: row.count }] : [];
    }),
    cursorIndex: sumBy(rows, (row) => row.precedingCount),
  };
}
