import type { GalleryItem } from '@everyroll/contract/gallery';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildGridRows, type GridRow } from '@/services/gallery/grid-rows';

const items = range(40).map(
  (index) => ({ id: String(index), date: index < 4 ? '2030-06-16' : '2030-06-15' }) as GalleryItem,
);

function describeRows(rows: GridRow[]): string[] {
  return rows.map((row) => (row.type === 'tiles' ? row.items.map(({ id }) => id).join() : row.key));
}

test('each day starts with a header and a new row', () => {
  const content = {
    items: items.slice(0, 6),
    columnCount: 3,
    hasPrevious: false,
    isGroupedByDay: true,
  };

  expect(describeRows(buildGridRows(content))).toEqual([
    'notices',
    'header:2030-06-16',
    '0,1,2',
    '3',
    'header:2030-06-15',
    '4,5',
  ]);
});

test('loading or dropping items above the screen leaves the rows on it unchanged', () => {
  fc.assert(
    fc.property(
      fc.nat(15),
      fc.nat(15),
      fc.integer({ min: 3, max: 6 }),
      (oldStart, newStart, columnCount) => {
        const content = { columnCount, hasPrevious: true, isGroupedByDay: true };
        const oldRows = buildGridRows({ ...content, items: items.slice(oldStart) });

        const newRows = buildGridRows({ ...content, items: items.slice(newStart) }, oldRows);

        expect(describeRows(newRows).slice(-3)).toEqual(describeRows(oldRows).slice(-3));
      },
    ),
    { seed: 3 },
  );
});
