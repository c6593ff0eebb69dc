import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

import { MODERATION_INPUT_SIZE } from '../moderation/moderator';
import { UndecodableMediaError } from '../undecodable-media-error';
import type { Imaging, TargetSize } from './imaging';

async function renderImage(input: string | Uint8Array, size: TargetSize) {
  const jpeg = await sharp(input, { autoOrient: true })
    .resize({ ...size, withoutEnlargement: size.fit === 'inside' })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch((cause: unknown) => {
      throw new UndecodableMediaError('Cannot decode the image', { cause });
    });
  const moderationPixels = await sharp(jpeg)
    .resize(MODERATION_INPUT_SIZE, MODERATION_INPUT_SIZE, { fit: 'fill' })
    .raw()
    .toBuffer();
  return { jpeg, moderationPixels };
}

export function createImagingProcess(): Imaging {
  return {
    renderImage,
    async renderPhoto(filePath) {
      const preview = await renderImage(filePath, { width: 1600, height: 1600, fit: 'inside' });
      const thumbnail = await renderImage(preview.jpeg, { width: 512, height: 512, fit: 'inside' });
      const { data, info } = await sharp(thumbnail.jpeg)
        .resize(32, 32, { fit: 'inside' })
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
      return {
        preview: preview.jpeg,
        thumbnail: thumbnail.jpeg,
        thumbhash: Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64'),
        moderationPixels: thumbnail.moderationPixels,
      };
    },
    close: () => Promise.resolve(),
  };
}
