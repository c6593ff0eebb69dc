const JPEG_QUALITY = 0.88;

/** Draws `source` upright, at most `maxEdge` pixels long. Rejects if it cannot be decoded. */
export async function drawResizedImage(
  source: ImageBitmapSource,
  maxEdge: number,
): Promise<OffscreenCanvasRenderingContext2D> {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  // JPEG has no alpha channel, and transparent pixels would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context;
}

export async function resizeImage(source: ImageBitmapSource, maxEdge: number): Promise<Blob> {
  const { canvas } = await drawResizedImage(source, maxEdge);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}
