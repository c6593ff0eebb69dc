import { chunk, minBy, sumBy } from 'es-toolkit';
import sharp from 'sharp';

type Rgb = [red: number, green: number, blue: number];

const COLORS = {
  red: [200, 60, 60],
  green: [60, 170, 70],
  blue: [60, 80, 190],
  yellow: [190, 180, 70],
} satisfies Record<string, Rgb>;

export const PICTURE_SIZE = { width: 192, height: 128 };

/** The quadrants of the picture: top left, top right, bottom left, bottom right. */
const UPRIGHT_LAYOUT = ['red', 'green', 'blue', 'yellow'] as const;

/** A picture whose four colours show every rotation, mirroring and colour shift. */
export function createPicture() {
  const { width, height } = PICTURE_SIZE;
  const fillPixels = (pixelCount: number, pattern: Uint8Array) =>
    Buffer.alloc(3 * pixelCount, pattern);
  const halfRows = UPRIGHT_LAYOUT.map((name) => fillPixels(width / 2, Buffer.from(COLORS[name])));
  const halves = chunk(halfRows, 2).map((row) =>
    fillPixels((width * height) / 2, Buffer.concat(row)),
  );
  return sharp(Buffer.concat(halves), { raw: { width, height, channels: 3 } });
}

/** Reads the sRGB colour near the centre of each quadrant, ignoring any orientation tag. */
export async function readQuadrantColors(image: Uint8Array): Promise<number[][]> {
  const edge = 10;
  const pixels = await sharp(image)
    .resize(edge, edge, { fit: 'fill', kernel: 'nearest' })
    .removeAlpha()
    .raw()
    .toBuffer();
  const offsets = [2, 7].flatMap((row) => [2, 7].map((column) => (row * edge + column) * 3));
  return offsets.map((offset) => [...pixels.subarray(offset, offset + 3)]);
}

function listChannelErrors(actual: number[], expected: Rgb): number[] {
  return expected.map((value, channel) => Math.abs(value - (actual[channel] ?? 0)));
}

/** Names the nearest of `COLORS` in each quadrant. */
export async function readLayout(image: Uint8Array) {
  return (await readQuadrantColors(image)).map((color) =>
    minBy([...UPRIGHT_LAYOUT], (name) => sumBy(listChannelErrors(color, COLORS[name]), Number)),
  );
}

/** The largest difference, from 0 to 255, of any channel from that of the upright picture. */
export async function measureColorError(image: Uint8Array): Promise<number> {
  const colors = await readQuadrantColors(image);
  return Math.max(
    ...UPRIGHT_LAYOUT.flatMap((name, index) =>
      listChannelErrors(colors[index] ?? [], COLORS[name]),
    ),
  );
}
