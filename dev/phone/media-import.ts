import type { BrowserFileStore } from '@everyroll/web/device/file-store';

import type { NewAsset } from '../stand-ins/library';
import { createCanvas, drawCover } from './canvas';

const THUMBNAIL_EDGE = 400;
const PLACEHOLDER_URI = `data:image/svg+xml,${encodeURIComponent(
  '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"><path d="M0 0h8v8H0z" fill="#94A3B8"/></svg>',
)}`;

async function decodeFirstFrame(blob: Blob): Promise<ImageBitmap> {
  const video = document.createElement('video');
  video.src = URL.createObjectURL(blob);
  video.currentTime = 0.01;
  try {
    await new Promise((resolve, reject) => {
      video.onseeked = resolve;
      video.onerror = reject;
    });
    return await createImageBitmap(video);
  } finally {
    URL.revokeObjectURL(video.src);
  }
}

/** Stores a copy of `blob` for the camera roll. Its thumbnail is a data URI, to survive a reload. */
export async function importBlob(files: BrowserFileStore, blob: Blob): Promise<NewAsset> {
  const temporaryFile = files.addTemporaryFile(blob);
  const file = await files.retainFile(temporaryFile);
  await files.deleteFile(temporaryFile);

  const kind = blob.type.startsWith('video/') ? 'video' : 'photo';
  const decoding = kind === 'video' ? decodeFirstFrame(blob) : createImageBitmap(blob);
  const bitmap = await decoding.catch(() => null);
  if (!bitmap) return { file, kind, displayUri: PLACEHOLDER_URI };

  const { width, height } = bitmap;
  const scale = Math.min(1, THUMBNAIL_EDGE / Math.max(width, height));
  const thumbnail = createCanvas(Math.ceil(width * scale), Math.ceil(height * scale));
  drawCover(thumbnail, bitmap);
  bitmap.close();
  return { file, kind, width, height, displayUri: thumbnail.canvas.toDataURL('image/jpeg', 0.8) };
}
