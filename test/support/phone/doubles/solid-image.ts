import sharp from 'sharp';

/** The image doubles handle images of one colour, which need no resampling. */
export interface SolidImage {
  width: number;
  height: number;
  color: Record<string, number>;
}

export async function decodeSolidImage(
  content: ArrayBuffer | Uint8Array,
  options: { autoOrient: boolean },
): Promise<SolidImage> {
  const { data, info } = await sharp(content, options).raw().toBuffer({ resolveWithObject: true });
  const [R, G, B] = data;
  return { width: info.width, height: info.height, color: { R, G, B, A: 255 } };
}

export function createSolidPixels({ width, height, color }: SolidImage, channelOrder: string) {
  const pixel = Uint8Array.from(channelOrder, (channel) => color[channel]);
  return Buffer.alloc(width * height * pixel.length, pixel);
}

export function createRedImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } }).jpeg();
}
