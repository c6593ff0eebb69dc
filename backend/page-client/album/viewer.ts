import { createElement, getElement } from '../dom';
import type { Grid, Step, Tile } from './grid';
import { listenForSwipes } from './swipe';

const KEY_STEPS: Record<string, Step> = { ArrowLeft: -1, ArrowRight: 1 };
const LOAD_FAILURE_MESSAGE = 'This can’t be shown. It was removed, or you are offline.';

function createMediaElement(link: Tile): HTMLElement {
  const { src: thumbnailUrl = '', alt = '' } = link.querySelector('img') ?? {};
  if (link.dataset.kind === 'video') {
    const playback = { controls: true, autoplay: true, playsInline: true };
    return createElement('video', { ...playback, src: link.href, poster: thumbnailUrl });
  }
  const image = createElement('img', { src: link.href, alt });
  image.style.backgroundImage = `url("${thumbnailUrl}")`;
  image.addEventListener('load', () => image.style.removeProperty('background-image'));
  return image;
}

export function createViewer(grid: Grid) {
  const dialog = getElement<HTMLDialogElement>('viewer');
  const stage = getElement('stage');
  const previousButton = getElement('previous');
  const nextButton = getElement('next');
  let currentLink: Tile | null = null;

  function showPosition(link: Tile) {
    const position = grid.findPosition(link);
    dialog.classList.toggle('single', position === null);
    if (!position) return;
    const { index, totalCount } = position;
    const label = `${(index + 1).toLocaleString()} / ${totalCount.toLocaleString()}`;
    getElement('position').textContent = label;
    previousButton.setAttribute('aria-disabled', String(index === 0));
    nextButton.setAttribute('aria-disabled', String(index === totalCount - 1));
  }

  async function preloadNextPhoto(link: Tile) {
    const nextTile = await grid.findAdjacentTile(link, 1);
    if (nextTile?.dataset.kind === 'photo') createElement('img', { src: nextTile.href });
  }

  function showLink(link: Tile) {
    currentLink = link;
    const element = createMediaElement(link);
    element.addEventListener('load', () => void preloadNextPhoto(link));
    element.addEventListener('error', () =>
      element.replaceWith(createElement('p', { textContent: LOAD_FAILURE_MESSAGE })),
    );
    stage.replaceChildren(element);
    getElement('caption').textContent = link.dataset.caption ?? '';
    Object.assign(getElement('download'), { href: link.href, download: link.dataset.fileName });
    showPosition(link);
  }

  async function showAdjacentTile(step: Step) {
    const startLink = currentLink;
    const tile = startLink && (await grid.findAdjacentTile(startLink, step));
    if (!tile || currentLink !== startLink) return;
    // The grid follows behind the dialog, which keeps the tile's block loaded.
    tile.scrollIntoView({ block: 'center' });
    showLink(tile);
  }

  previousButton.addEventListener('click', () => void showAdjacentTile(-1));
  nextButton.addEventListener('click', () => void showAdjacentTile(1));
  getElement('close').addEventListener('click', () => dialog.close());
  document.addEventListener('keydown', (event) => {
    const step = KEY_STEPS[event.key];
    // A focused video seeks with the arrow keys.
    if (step && !(event.target instanceof HTMLVideoElement)) void showAdjacentTile(step);
  });
  // Rotating a phone moves the grid, which could unload the current tile's block.
  window.addEventListener('resize', () => currentLink?.scrollIntoView({ block: 'center' }));
  listenForSwipes(stage, (direction) => {
    if (direction === 'down') dialog.close();
    else void showAdjacentTile(direction === 'left' ? 1 : -1);
  });
  dialog.addEventListener('close', () => {
    // The event is dispatched later than the closing, so the dialog can be open again.
    if (dialog.open) return;
    stage.replaceChildren();
    currentLink?.focus({ preventScroll: true });
    currentLink = null;
  });

  return {
    openLink(link: Tile) {
      showLink(link);
      dialog.showModal();
    },
  };
}
