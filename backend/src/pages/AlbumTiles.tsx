/** @jsxImportSource preact */
import type { PublicItem } from '@everyroll/contract/public-album';
import { SAVED_FILE_PREFIX } from '@everyroll/contract/rules/media-formats';
import { mdiPlay } from '@mdi/js';
import { renderToString } from 'preact-render-to-string';

import type { PageFormatters } from './formatters';
import { Icon } from './Icon';

const KIND_LABELS = { photo: 'Photo', video: 'Video' };

interface AlbumTilesProps {
  items: PublicItem[];
  formatters: PageFormatters;
  /** The number of leading thumbnails that load without waiting for the page's layout. */
  eagerCount?: number;
}

/** The viewer reads a tile's attributes. Without a script, a tile is a link to its file. */
export function AlbumTiles({ items, formatters, eagerCount = 0 }: AlbumTilesProps) {
  const tiles = items.map((item, index) => {
    const caption = formatters.formatDateTime(item.capturedAt);
    return (
      <a
        class="tile"
        href={item.videoUrl ?? item.previewUrl}
        data-kind={item.kind}
        data-caption={caption}
        data-file-name={`${SAVED_FILE_PREFIX}${item.id.slice(0, 8)}.${item.videoUrl ? 'mp4' : 'jpg'}`}
      >
        <img
          loading={index < eagerCount ? 'eager' : 'lazy'}
          src={item.thumbUrl}
          alt={`${KIND_LABELS[item.kind]}, ${caption}`}
        />
        {item.kind === 'video' && <Icon path={mdiPlay} />}
      </a>
    );
  });
  return <>{tiles}</>;
}

export function renderTiles(props: AlbumTilesProps): string {
  return renderToString(<AlbumTiles {...props} />);
}
