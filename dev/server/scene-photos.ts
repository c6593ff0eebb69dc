import sharp from 'sharp';

import { drawScene, type SceneOptions } from '../scenes/scenes';

/** Renders an illustrated scene as a JPEG. Different seeds give different pictures. */
export function renderScenePhoto(options: SceneOptions): Promise<Buffer> {
  return sharp(Buffer.from(drawScene(options)))
    .jpeg({ quality: 90 })
    .toBuffer();
}
