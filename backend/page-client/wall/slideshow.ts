import { createElement } from '../dom';
import { createRotation } from './rotation';

const SLIDE_DURATION_MS = 7000;
/** An arrival cuts the current slide short, but not below this duration. */
const MIN_SLIDE_DURATION_MS = 2500;
const TICK_INTERVAL_MS = 250;
const LOAD_TIMEOUT_MS = 15_000;

/** A tiny copy that the stylesheet stretches, which costs a TV far less than a full-size blur. */
function createBackdrop(image: HTMLImageElement): HTMLCanvasElement {
  const canvas = createElement('canvas', { width: 64, height: 36 });
  const context = canvas.getContext('2d');
  if (context) {
    context.filter = 'blur(4px)';
    context.drawImage(image, -8, -8, canvas.width + 16, canvas.height + 16);
  }
  return canvas;
}

/** Resolves to null if the photo cannot be loaded in time. */
async function loadSlide(url: string): Promise<HTMLElement | null> {
  const image = createElement('img', { src: url, alt: 'Photo from the album' });
  const timer = setTimeout(() => image.removeAttribute('src'), LOAD_TIMEOUT_MS);
  try {
    await image.decode();
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
  const slide = createElement('div', { className: 'slide' });
  slide.dataset.url = url;
  slide.style.setProperty('--aspect-ratio', String(image.naturalWidth / image.naturalHeight));
  slide.append(createBackdrop(image), image);
  return slide;
}

/** Holds at most two slides in `container`: the current one, and the one that it fades in over. */
export function startSlideshow(container: HTMLElement) {
  const rotation = createRotation();
  let currentSlide: HTMLElement | null = null;
  let shownAtMs = 0;

  function isNextSlideDue(): boolean {
    const durationMs = rotation.hasArrivals() ? MIN_SLIDE_DURATION_MS : SLIDE_DURATION_MS;
    return !currentSlide?.isConnected || performance.now() - shownAtMs >= durationMs;
  }

  async function showNextSlide() {
    const url = rotation.takeNextUrl();
    if (!url || (currentSlide?.isConnected && currentSlide.dataset.url === url)) return;
    const slide = await loadSlide(url);
    // The photo may have been deleted while it loaded.
    if (!slide || !rotation.hasUrl(url)) return;
    if (container.childElementCount > 1) container.firstElementChild?.remove();
    currentSlide?.setAttribute('aria-hidden', 'true');
    container.append(slide);
    currentSlide = slide;
    shownAtMs = performance.now();
  }

  async function runTick() {
    if (isNextSlideDue()) await showNextSlide();
    setTimeout(() => void runTick(), TICK_INTERVAL_MS);
  }

  void runTick();

  return {
    /** Removes from the screen at once any photo that is not in `photoUrls`. */
    setPlaylist(photoUrls: string[]) {
      rotation.setPlaylist(photoUrls);
      for (const slide of container.querySelectorAll<HTMLElement>('.slide')) {
        if (!rotation.hasUrl(slide.dataset.url ?? '')) slide.remove();
      }
    },
    clearPlaylist() {
      rotation.resetPlaylist();
      container.replaceChildren();
    },
  };
}
