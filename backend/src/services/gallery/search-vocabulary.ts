import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Executor } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { memberships, subEvents } from '../../db/schema/events';
import { mediaHashtags } from '../../db/schema/gallery';
import { media } from '../../db/schema/media';
import { isVisible } from '../media/media-state';
import { createHashtagSource, createPersonSource, type MediaSource } from './media-sources';
import { splitSearchWords } from './search-text';

type EntryType = 'person' | 'uploader' | 'hashtag' | 'subEvent';

/** A name or hashtag that occurs in an event. */
export interface VocabularyEntry {
  type: EntryType;
  /** An id, or a hashtag's search key. */
  value: string;
  words: string[];
}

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
  const { rows } = await executor.execute<{ type: EntryType; value: string; name: string }>(sql`
    select 'person' as type, id::text as value, display_name as name
    from ${users} where id = any(${memberIds})
    union all
    select 'uploader', id::text, display_name from ${users} where id = any(${uploaderIds})
    union all
    select 'hashtag', search_key, search_key from unnest(${searchKeys}) as search_key
    union all
    select 'subEvent', id::text, name from ${subEvents} where event_id = ${eventId}`);
  return rows.map(({ type, value, name }) => ({ type, value, words: splitSearchWords(name) }));
}

export function createEntrySource(eventId: string, { type, value }: VocabularyEntry): MediaSource {
  switch (type) {
    case 'person':
      return createPersonSource(eventId, value);
    case 'hashtag':
      return createHashtagSource(eventId, value);
    case 'uploader':
      return { condition: eq(media.uploaderId, value) };
    case 'subEvent':
      return { condition: eq(media.subEventId, value) };
  }
}
