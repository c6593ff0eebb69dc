import sharp from 'sharp';

import { drawScene, type SceneOptions } from '../scenes/scenes';

export function renderJpeg(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}

/** Renders an illustrated scene as a JPEG. Different seeds give different pictures. */
export function renderScenePhoto(options: SceneOptions): Promise<Buffer> {
  return renderJpeg(drawScene(options));
}
