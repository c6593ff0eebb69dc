import { mapValues, zip } from 'es-toolkit';
import sharp from 'sharp';

import type { Size } from '../imaging/imaging';
import { arrangeCards } from './card-layout';
import { scaleLength, type FilmFormat } from './film-format';
import type { Composition, Layer, PhotoScene, Rectangle, SceneSources, VideoScene } from './scenes';

// No image is rendered twice, so the operation cache would only retain memory.
sharp.cache(false);

/** The backdrop is blurred at this size, which is far cheaper than at the film's. */
const BLUR_SIZE = { width: 90, height: 160 };
const SCRIM_COLOR = 'rgba(4, 12, 38, 0.66)';
const FAST_COMPRESSION = { compressionLevel: 1 };

/** sharp converts an embedded profile, such as Display P3, to sRGB, whose primaries are BT.709's. */
function renderPhoto(preview: Buffer, { width, height }: Size): Promise<Buffer> {
  return sharp(preview).resize(width, height, { fit: 'fill' }).png(FAST_COMPRESSION).toBuffer();
}

/** Low contrast makes the backdrops of any two scenes similar, which softens the cut. */
async function renderBackdrop(preview: Buffer, format: FilmFormat): Promise<Buffer> {
  const blurredImage = await sharp(preview)
    .resize(BLUR_SIZE)
    .blur(7)
    .modulate({ saturation: 2 })
    .composite([{ input: { create: { ...BLUR_SIZE, channels: 4, background: SCRIM_COLOR } } }])
    .removeAlpha()
    .png(FAST_COMPRESSION)
    .toBuffer();
  return renderPhoto(blurredImage, format);
}

function renderCornerMask({ width, height }: Size, format: FilmFormat): Promise<Buffer> {
  const svg = `<svg width="${width}" height="${height}">
    <rect width="100%" height="100%" rx="${scaleLength(format, 52)}"/>
  </svg>`;
  return sharp(Buffer.from(svg)).extractChannel('alpha').png(FAST_COMPRESSION).toBuffer();
}

type Card = Rectangle & { mask: Buffer; entranceFrame: number };

async function composeCards(
  scene: PhotoScene | VideoScene,
  format: FilmFormat,
  sources: SceneSources,
  createLayer: (card: Card, mediaId: string) => Layer | Promise<Layer>,
): Promise<Composition> {
  const [firstItem] = scene.items;
  if (!firstItem) throw new Error('Expected scene.items to hold at least one item');
  const layers = await Promise.all(
    zip(scene.items, arrangeCards(scene.items)).map(async ([item, designRectangle], index) => {
      const rectangle = mapValues(designRectangle, (length) => scaleLength(format, length));
      const mask = await renderCornerMask(rectangle, format);
      const entranceFrame = index * format.framesPerBeat;
      return createLayer({ ...rectangle, mask, entranceFrame }, item.id);
    }),
  );
  const backdrop = await renderBackdrop(await sources.readPreview(firstItem.id), format);
  return { backdrop, scrollPixelsPerFrame: 0, layers, hasExit: true };
}

export function composePhotos(scene: PhotoScene, format: FilmFormat, sources: SceneSources) {
  return composeCards(scene, format, sources, async (card, mediaId) => ({
    ...card,
    type: 'photo',
    image: await renderPhoto(await sources.readPreview(mediaId), card),
    // The random id varies the motion without depending on the position in a film.
    zoomDirection: mediaId.charCodeAt(0) % 2 === 0 ? 'in' : 'out',
  }));
}

export function composeVideo(
  scene: VideoScene,
  format: FilmFormat,
  sources: SceneSources,
  filePath: string,
) {
  return composeCards(scene, format, sources, (card) => ({
    ...card,
    type: 'video',
    filePath,
    startSec: scene.startSec,
  }));
}
