import type { TimeRange } from '@everyroll/contract/rules/time-range';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Executor } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { memberships } from '../../db/schema/events';
import { mediaHashtags } from '../../db/schema/gallery';
import { media } from '../../db/schema/media';
import { listSubEventRows } from '../events/sub-event-queries';
import { isVisible } from '../media/media-state';
import { createHashtagSource, createPersonSource, type MediaSource } from './media-sources';
import { splitSearchWords } from './search-text';

/** A name or hashtag that occurs in an event, and the items or the time that it stands for. */
export interface VocabularyEntry {
  words: string[];
  source?: MediaSource;
  range?: TimeRange<Date>;
}

const SOURCE_FACTORIES = {
  person: createPersonSource,
  hashtag: createHashtagSource,
  uploader: (_eventId: string, userId: string) => ({ condition: eq(media.uploaderId, userId) }),
};

type NameRow = { type: keyof typeof SOURCE_FACTORIES; value: string; name: string };

/** A loose index scan: one index lookup for each distinct value, where DISTINCT reads every row. */
function selectDistinctValues(column: PgColumn, condition: SQL | undefined): SQL {
  const selectValues = sql`select ${column} from ${column.table} where ${condition}`;
  return sql`array(
    with recursive scan (value) as (
      (${selectValues} order by 1 limit 1)
      union all
      select (${selectValues} and ${column} > scan.value order by 1 limit 1)
      from scan where scan.value is not null
    )
    select value from scan where value is not null
  )`;
}

export async function loadVocabulary(
  executor: Executor,
  eventId: string,
): Promise<VocabularyEntry[]> {
  const memberIds = sql`array(select user_id from ${memberships} where event_id = ${eventId})`;
  const uploaderIds = selectDistinctValues(
    media.uploaderId,
    and(eq(media.eventId, eventId), isVisible),
  );
  const searchKeys = selectDistinctValues(
    mediaHashtags.searchKey,
    eq(mediaHashtags.eventId, eventId),
  );
  const [{ rows: nameRows }, subEventRows] = await Promise.all([
    executor.execute<NameRow>(sql`
      select 'person' as type, id::text as value, display_name as name
      from ${users} where id = any(${memberIds})
      union all
      select 'uploader', id::text, display_name from ${users} where id = any(${uploaderIds})
      union all
      select 'hashtag', search_key, search_key from unnest(${searchKeys}) as search_key`),
    listSubEventRows(executor, eventId),
  ]);
  return [
    ...nameRows.map(({ type, value, name }) => ({
      words: splitSearchWords(name),
      source: SOURCE_FACTORIES[type](eventId, value),
    })),
    ...subEventRows.map((subEvent) => ({
      words: splitSearchWords(subEvent.name),
      range: subEvent,
    })),
  ];
}
