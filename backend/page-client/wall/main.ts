import type { WallPlaylist } from '@everyroll/contract/wall';
import { noop } from 'es-toolkit';

import { getElement } from '../dom';
import { fetchText } from '../requests';
import { startSlideshow } from './slideshow';

const POLL_INTERVAL_MS = 2000;
/** An offline wall cannot learn of a deletion, so after this time it stops showing photos. */
const MAX_PLAYLIST_AGE_MS = 30_000;

const playlistUrl = getElement('wall').dataset.playlistUrl ?? '';
const slideshow = startSlideshow(getElement('slides'));
let updatedAtMs = performance.now();

function showPlaylist({ title, photoUrls, invite }: WallPlaylist) {
  slideshow.setPlaylist(photoUrls);
  getElement('title').textContent = title;
  getElement('invite').hidden = invite === null;
  const codeElement = getElement('invite-code');
  if (invite && codeElement.textContent !== invite.code) {
    codeElement.textContent = invite.code;
    getElement<HTMLImageElement>('qr-code').src = invite.qrCodeUrl;
  }
}

function endWall() {
  slideshow.clearPlaylist();
  getElement('invite').remove();
  getElement('wall-message').textContent = 'This wall has ended.';
}

async function pollPlaylist() {
  const result = await fetchText(playlistUrl);
  getElement('offline').hidden = result.status !== 'unreachable';
  if (result.status === 'gone') return endWall();
  setTimeout(() => void pollPlaylist(), POLL_INTERVAL_MS);
  if (result.status === 'ok') {
    showPlaylist(JSON.parse(result.text) as WallPlaylist);
    updatedAtMs = performance.now();
  } else if (performance.now() - updatedAtMs > MAX_PLAYLIST_AGE_MS) {
    slideshow.clearPlaylist();
  }
}

/** Browsers release the lock when the page is hidden, and offer it over HTTPS only. */
function requestWakeLock() {
  if ('wakeLock' in navigator && !document.hidden) navigator.wakeLock.request().catch(noop);
}

const fullscreenButton = getElement('fullscreen');
fullscreenButton.hidden = !document.fullscreenEnabled;
fullscreenButton.addEventListener('click', () => void document.documentElement.requestFullscreen());
document.addEventListener('visibilitychange', requestWakeLock);
requestWakeLock();
void pollPlaylist();
