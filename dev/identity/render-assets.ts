// Renders mobile/assets from the brand mark: npx tsx dev/identity/render-assets.ts
import { fileURLToPath } from 'node:url';

import { BRAND_MARK } from '@everyroll/contract/brand';
import sharp, { type Sharp } from 'sharp';

import { darkColors, lightColors } from '@/styles/colors';

const OUTPUT_DIRECTORY = new URL('../../mobile/assets/', import.meta.url);
const FONT_URL = import.meta.resolve('@expo-google-fonts/inter/900Black/Inter_900Black.ttf');
/** Android shows at most the central 72 of an adaptive icon's 108 units. */
const ADAPTIVE_ICON_SCALE = 0.6;
const WORDMARK_HEIGHT = 192;
const WORDMARK_TEXT_LEFT = 244;

const { path, strokeWidth, strokeColor, tileColor, tileRadius } = BRAND_MARK;

function drawMark(color: string, scale = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${strokeWidth}"
    stroke-linecap="round" stroke-linejoin="round"
    transform="translate(50 50) scale(${scale}) translate(-50 -50)"/>`;
}

function drawTile(radius: number): string {
  const background = `<rect width="100" height="100" rx="${radius}" fill="${tileColor}"/>`;
  return background + drawMark(strokeColor);
}

function renderSquare(size: number, content: string): Sharp {
  const attributes = `width="${size}" height="${size}" viewBox="0 0 100 100"`;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${content}</svg>`),
  );
}

async function renderWordmark(textColor: string): Promise<Sharp> {
  const text = {
    text: `<span foreground="${textColor}" letter_spacing="-4096">Everyroll</span>`,
    font: 'Inter Black 136',
    fontfile: fileURLToPath(FONT_URL),
    rgba: true,
  };
  const { data, info } = await sharp({ text }).png().toBuffer({ resolveWithObject: true });
  // The descender of the "y" would otherwise lift the capitals above the tile's center.
  const textTop = Math.round((WORDMARK_HEIGHT - info.height * 0.8) / 2);
  return renderSquare(WORDMARK_HEIGHT, drawTile(tileRadius))
    .extend({ right: WORDMARK_TEXT_LEFT + info.width - WORDMARK_HEIGHT, background: 'transparent' })
    .composite([{ input: data, left: WORDMARK_TEXT_LEFT, top: textTop }]);
}

const images: Record<string, Sharp> = {
  // iOS rounds the corners itself, and the App Store refuses an alpha channel.
  'icon.png': renderSquare(1024, drawTile(0)).removeAlpha(),
  'icon-dark.png': renderSquare(1024, drawMark('#60A5FA')),
  'icon-tinted.png': renderSquare(1024, drawMark(strokeColor)).flatten({ background: 'black' }),
  'adaptive-icon.png': renderSquare(1024, drawMark(strokeColor, ADAPTIVE_ICON_SCALE)),
  'notification-icon.png': renderSquare(96, drawMark(strokeColor, 1.35)),
  'splash.png': renderSquare(512, drawTile(tileRadius)),
  'favicon.png': renderSquare(192, drawTile(tileRadius)),
  'wordmark.png': await renderWordmark(lightColors.text),
  'wordmark-dark.png': await renderWordmark(darkColors.text),
};

for (const [fileName, image] of Object.entries(images)) {
  await image
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(fileName, OUTPUT_DIRECTORY)));
}
