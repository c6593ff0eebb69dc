import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { GalleryFeed } from '@/services/gallery/gallery-feed';
import { buildGridRows, type GridRow } from '@/services/gallery/grid-rows';

/** The feed's rows. Tiles keep their columns until the user is back at the start of the list. */
export function useGridRows(feed: GalleryFeed, columnCount: number): GridRow[] {
  const content = useStore(
    feed.store,
    useShallow((state) => ({
      items: state.items,
      hasPrevious: state.hasPrevious,
      isGroupedByDay: state.filters.sort !== 'loved',
      isAtStart: state.anchorItem === null,
      columnCount,
    })),
  );
  const [layout, setLayout] = useState(() => ({ content, rows: buildGridRows(content) }));
  if (layout.content === content) return layout.rows;

  const keepsColumns = !content.isAtStart && layout.content.columnCount === columnCount;
  const rows = buildGridRows(content, keepsColumns ? layout.rows : []);
  setLayout({ content, rows });
  return rows;
}
