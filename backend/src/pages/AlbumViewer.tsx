/** @jsxImportSource preact */
import { mdiChevronLeft, mdiChevronRight, mdiClose, mdiTrayArrowDown } from '@mdi/js';

import { Icon } from './Icon';

/** The frame that the album's script fills. */
export function AlbumViewer() {
  return (
    <dialog id="viewer" class="viewer" aria-label="Viewer">
      <div class="viewer-bar">
        <button id="close" type="button" class="icon-button" aria-label="Close viewer">
          <Icon path={mdiClose} />
        </button>
        <p id="position" class="pill" role="status" />
        <a id="download" class="icon-button" href="#" download aria-label="Download">
          <Icon path={mdiTrayArrowDown} />
        </a>
      </div>
      <div id="stage" class="viewer-stage" />
      <div class="viewer-bar viewer-steps">
        <button id="previous" type="button" class="icon-button" aria-label="Previous">
          <Icon path={mdiChevronLeft} />
        </button>
        <p id="caption" />
        <button id="next" type="button" class="icon-button" aria-label="Next">
          <Icon path={mdiChevronRight} />
        </button>
      </div>
    </dialog>
  );
}
