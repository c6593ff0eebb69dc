import type { GalleryItem } from '@everyroll/contract/gallery';
import { chunk, groupBy } from 'es-toolkit';

interface TileRow {
  type: 'tiles';
  key: string;
  items: GalleryItem[];
  /** The number of cells by which the first row of a section is short. */
  skippedCellCount: number;
}

/** A header's `date` is null when the list is not in time order and so has one section. */
export type GridRow =
  { type: 'notices'; key: string } | { type: 'header'; key: string; date: string | null } | TileRow;

interface GridContent {
  items: GalleryItem[];
  columnCount: number;
  hasPrevious: boolean;
  isGroupedByDay: boolean;
}

const listTileRows = (rows: GridRow[]) => rows.filter((row) => row.type === 'tiles');

function mapColumnsById(rows: GridRow[]): Map<string, number> {
  return new Map(
    listTileRows(rows).flatMap((row) =>
      row.items.map((item, index) => [item.id, row.skippedCellCount + index] as const),
    ),
  );
}

function buildTileRows(
  items: GalleryItem[],
  columnCount: number,
  previousColumns: Map<string | undefined, number>,
): TileRow[] {
  const knownIndex = Math.max(
    0,
    items.findIndex(({ id }) => previousColumns.has(id)),
  );
  const knownColumn = previousColumns.get(items[knownIndex]?.id) ?? 0;
  const skippedCellCount = (knownColumn + columnCount - (knownIndex % columnCount)) % columnCount;
  const firstRowLength = columnCount - skippedCellCount;
  const rows = [items.slice(0, firstRowLength), ...chunk(items.slice(firstRowLength), columnCount)];
  return rows.map((rowItems, index) => ({
    type: 'tiles',
    key: `tiles:${rowItems[0]?.id}`,
    items: rowItems,
    skippedCellCount: index === 0 ? skippedCellCount : 0,
  }));
}

/**
 * Lays the items out under day headers. Items keep the columns that they had in `previousRows`,
 * so that loading or dropping a page above the screen does not reflow the tiles on it.
 */
export function buildGridRows(content: GridContent, previousRows: GridRow[] = []): GridRow[] {
  const { items, columnCount, hasPrevious, isGroupedByDay } = content;
  const previousColumns = mapColumnsById(previousRows);
  const sections = Object.entries(groupBy(items, (item) => (isGroupedByDay ? item.date : '')));
  const rows = sections.flatMap(([date, sectionItems]): GridRow[] => [
    { type: 'header', key: `header:${date}`, date: date || null },
    ...buildTileRows(sectionItems, columnCount, previousColumns),
  ]);
  return hasPrevious ? rows.slice(1) : [{ type: 'notices', key: 'notices' }, ...rows];
}

export function findRowIndex(rows: GridRow[], mediaId: string | undefined): number {
  return rows.findIndex(
    (row) => row.type === 'tiles' && row.items.some(({ id }) => id === mediaId),
  );
}

/** The first item at or after the row at `rowIndex`. */
export function findFirstItem(rows: GridRow[], rowIndex: number): GalleryItem | undefined {
  return listTileRows(rows.slice(Math.max(0, rowIndex)))[0]?.items[0];
}
