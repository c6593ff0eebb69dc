/** @jsxImportSource preact */
import { buildPath } from '@everyroll/contract/endpoint';
import { wallEndpoints } from '@everyroll/contract/wall';
import { mdiFullscreen } from '@mdi/js';

import { Wordmark } from './Brand';
import type { Page } from './Document';
import { Icon } from './Icon';

export function createWallPage({ title, slug }: { title: string; slug: string }): Page {
  const playlistUrl = buildPath(wallEndpoints.getWallPlaylist.path, { slug });
  const body = (
    <main id="wall" class="wall dark" data-playlist-url={playlistUrl}>
      <div id="slides" class="slides" />
      <p id="wall-message" class="wall-message" role="status">
        Photos appear here as they arrive.
      </p>
      <div class="wall-panel">
        <div class="wall-heading">
          <Wordmark />
          <h1 id="title" dir="auto">
            {title}
          </h1>
        </div>
        <div id="invite" class="wall-invite" hidden>
          <img id="qr-code" alt="QR code of the invite" />
          <p>
            Scan to add your photos
            <span id="invite-code" />
          </p>
        </div>
      </div>
      <div class="wall-controls">
        <p id="offline" class="pill" role="status" hidden>
          Reconnecting…
        </p>
        <button id="fullscreen" type="button" class="icon-button" aria-label="Full screen">
          <Icon path={mdiFullscreen} />
        </button>
      </div>
    </main>
  );
  return { title, body, script: 'wall' };
}
