/** @jsxImportSource preact */
import { buildPath } from '@everyroll/contract/endpoint';
import { pageEndpoints } from '@everyroll/contract/pages';
import { SAVED_FILE_PREFIX } from '@everyroll/contract/rules/media-formats';
import { mdiImageMultipleOutline, mdiPlay } from '@mdi/js';
import { sumBy } from 'es-toolkit';

import type { AlbumBlock, AlbumOutline, AlbumSection } from '../services/sharing/album-outline';
import type { PublicEvent } from '../services/sharing/public-album';
import type { Settings } from '../settings/settings';
import { AlbumTiles } from './AlbumTiles';
import { AlbumViewer } from './AlbumViewer';
import { Wordmark } from './Brand';
import { Cover } from './Cover';
import type { Page } from './Document';
import type { PageFormatters } from './formatters';
import { Icon } from './Icon';

/** One row on a phone. */
const EAGER_TILE_COUNT = 3;

interface AlbumPageProps {
  event: PublicEvent;
  outline: AlbumOutline;
  formatters: PageFormatters;
  settings: Settings;
}

function getBlockUrl(slug: string, { range }: AlbumBlock): string {
  const query = new URLSearchParams(Object.entries(range).filter(([, value]) => value));
  return `${buildPath(pageEndpoints.getAlbumTiles.path, { slug })}?${query.toString()}`;
}

function getSectionName({ subEvent }: AlbumSection, index: number): string {
  return subEvent?.name ?? (index === 0 ? 'All moments' : 'More moments');
}

function Section(props: AlbumPageProps & { section: AlbumSection; index: number }) {
  const { event, outline, formatters, section, index } = props;
  return (
    <section id={`section-${index + 1}`} class="section">
      <header>
        {section.subEvent && <span class="section-number">{index + 1}</span>}
        <div>
          <h2 dir="auto">{getSectionName(section, index)}</h2>
          <p class="caption">
            {section.subEvent && `${formatters.formatTimeRange(section.subEvent)} · `}
            {formatters.formatCount(section.itemCount, 'photo')}
          </p>
        </div>
      </header>
      {section.blocks.map((block, blockIndex) => (
        <div
          class="block"
          data-url={getBlockUrl(event.publicSlug, block)}
          data-item-count={block.itemCount}
        >
          {index === 0 && blockIndex === 0 && (
            <AlbumTiles
              items={outline.firstBlockItems}
              formatters={formatters}
              eagerCount={EAGER_TILE_COUNT}
            />
          )}
        </div>
      ))}
    </section>
  );
}

function SectionLinks({ sections }: { sections: AlbumSection[] }) {
  return (
    <nav class="section-links" aria-label="Sections">
      {sections.map((section, index) => (
        <a href={`#section-${index + 1}`} dir="auto">
          {getSectionName(section, index)}
        </a>
      ))}
    </nav>
  );
}

function RecapLink({ url }: { url: string }) {
  return (
    <a
      class="button primary"
      href={url}
      data-kind="video"
      data-caption="The recap"
      data-file-name={`${SAVED_FILE_PREFIX}recap.mp4`}
    >
      <Icon path={mdiPlay} />
      Watch the recap
    </a>
  );
}

function EmptyAlbum() {
  return (
    <div class="notice">
      <Icon path={mdiImageMultipleOutline} />
      <h2>No photos yet</h2>
      <p>They appear here as guests share them. Come back a little later.</p>
    </div>
  );
}

export function createAlbumPage(props: AlbumPageProps): Page {
  const { event, outline, formatters, settings } = props;
  const { sections, coverUrl, recapUrl } = outline;
  const dateRange = formatters.formatDateRange(event);
  const itemCount = sumBy(sections, (section) => section.itemCount);
  const countText = formatters.formatCount(itemCount, 'photo');
  const body = (
    <>
      <main class="album">
        <Cover imageUrl={coverUrl} kicker={dateRange} title={event.title}>
          {itemCount > 0 && <p>{countText}</p>}
          {recapUrl && <RecapLink url={recapUrl} />}
        </Cover>
        {sections.length > 1 && <SectionLinks sections={sections} />}
        {sections.map((section, index) => (
          <Section {...props} section={section} index={index} />
        ))}
        {itemCount === 0 && <EmptyAlbum />}
        <p id="offline" class="pill toast" role="status" hidden>
          No connection. Trying again…
        </p>
      </main>
      <footer class="album-footer">
        <Wordmark />
        <p class="caption">The event album that fills itself.</p>
      </footer>
      <AlbumViewer />
    </>
  );
  const linkPreview = {
    origin: settings.PUBLIC_URL,
    description: `${dateRange} · ${countText}`,
    imagePath: coverUrl,
  };
  return { title: event.title, body, script: 'album', linkPreview };
}
