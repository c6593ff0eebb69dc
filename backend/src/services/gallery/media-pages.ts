import type { GalleryQuery } from '@everyroll/contract/gallery';
import { decodeCursor, encodeCursor } from '@everyroll/contract/rules/gallery-order';
import { and, asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Executor } from '../../db/database';
import { media, type MediaRow } from '../../db/schema/media';
import { ValidationError } from '../errors';
import { isInRange, isInSelection, type MediaSelection, type MediaSource } from './media-sources';

type PageOrder = Partial<Pick<GalleryQuery, 'sort' | 'direction' | 'cursor'>>;
type PageRequest = PageOrder & { limit: number; offset?: number };

const ALL_MEDIA: MediaSource = { condition: undefined };

function getSortColumns({ sort }: PageOrder, { linkTable }: MediaSource): PgColumn[] {
  if (sort === 'loved') return [media.heartCount, media.capturedAt, media.id];
  return linkTable ? [linkTable.capturedAt, linkTable.mediaId] : [media.capturedAt, media.id];
}

function createOrderBy({ direction }: PageOrder, columns: (PgColumn | SQL)[]): SQL {
  return sql.join(columns.map(direction === 'backward' ? asc : desc), sql`, `);
}

/** Matches the items that follow `order.cursor` in `order.direction`; undefined without a cursor. */
export function isPastCursor(order: PageOrder, source = ALL_MEDIA): SQL | undefined {
  if (!order.cursor) return undefined;
  const key = decodeCursor(order.cursor);
  if (!key) throw new ValidationError('This page cursor is not valid. Start from the first page.');
  const timeKey = [key.capturedAt.toISOString(), key.id];
  const values = order.sort === 'loved' ? [key.heartCount, ...timeKey] : timeKey;
  const operator = order.direction === 'backward' ? sql`>` : sql`<`;
  return sql`${getSortColumns(order, source)} ${operator} ${values}`;
}

/** Reads one source's index in page order, and stops when the page is full. */
function selectSourceKeys(source: MediaSource, selection: MediaSelection, page: PageRequest): SQL {
  const { linkTable } = source;
  const { ranges = [], ...selectionWithoutRanges } = selection;
  const { capturedAt } = linkTable ?? media;
  const tables = linkTable
    ? sql`${linkTable} join ${media} on ${media.id} = ${linkTable.mediaId}`
    : media;
  const condition = and(
    source.condition,
    isPastCursor(page, source),
    isInSelection(selectionWithoutRanges),
    ...ranges.map((range) => isInRange(capturedAt, range)),
  );
  return sql`(
    select ${media.heartCount}, ${capturedAt}, ${linkTable?.mediaId ?? media.id} as id
    from ${tables}
    where ${condition}
    order by ${createOrderBy(page, getSortColumns(page, source))}
    limit ${(page.offset ?? 0) + page.limit}
  )`;
}

/**
 * Merges the sources of the first clause, so that a page costs the same in an album of any size.
 * The other clauses are tested item by item. Only `media` has an index in the order of hearts.
 */
function selectPageIds(selection: MediaSelection, page: PageRequest): SQL {
  const { clauses = [] } = selection;
  const isLovedOrder = page.sort === 'loved';
  const [sources = [ALL_MEDIA], ...otherClauses] = isLovedOrder
    ? [[ALL_MEDIA], ...clauses]
    : clauses;
  const sourceKeys = sources.map((source) =>
    selectSourceKeys(source, { ...selection, clauses: otherClauses }, page),
  );
  const keyColumns = [...(isLovedOrder ? [sql`heart_count`] : []), sql`captured_at`, sql`id`];
  return sql`
    select distinct on ${keyColumns} id
    from (${sql.join(sourceKeys, sql` union all `)}) as source_keys
    order by ${createOrderBy(page, keyColumns)}
    limit ${page.limit} offset ${page.offset ?? 0}`;
}

/** Lists one keyset page of `selection`: newest first, or oldest first when going `backward`. */
export async function listMediaPage(
  executor: Executor,
  selection: MediaSelection,
  page: PageRequest,
): Promise<{ items: MediaRow[]; nextCursor: string | null }> {
  if (selection.clauses?.some((clause) => clause.length === 0)) {
    return { items: [], nextCursor: null };
  }
  // One extra row shows whether another page follows.
  const pageIds = selectPageIds(selection, { ...page, limit: page.limit + 1 });
  const rows = await executor
    .select()
    .from(media)
    .where(sql`${media.id} = any(array(${pageIds}))`)
    .orderBy(createOrderBy(page, getSortColumns(page, ALL_MEDIA)));
  const items = rows.slice(0, page.limit);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: lastItem && rows.length > page.limit ? encodeCursor(lastItem) : null,
  };
}
