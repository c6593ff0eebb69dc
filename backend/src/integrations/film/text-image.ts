import { createRequire } from 'node:module';

import { escape } from 'es-toolkit';
import sharp from 'sharp';

import type { Size } from '../imaging/imaging';

const FONTS = {
  bold: { description: 'Inter Bold', file: '700Bold/Inter_700Bold.ttf' },
  black: { description: 'Inter Heavy', file: '900Black/Inter_900Black.ttf' },
};
const PANGO_UNITS_PER_PIXEL = 1024;
const SHRINK_FACTORS = [1, 0.85, 0.72, 0.6];
const MIN_SHRINK_FACTOR = 0.5;

export interface TextStyle {
  weight: keyof typeof FONTS;
  fontSize: number;
  /** A fraction of `fontSize`. */
  letterSpacing: number;
  color: string;
}

export interface TextImage extends Size {
  /** A transparent PNG, trimmed to the glyphs. */
  image: Buffer;
}

/** Pango shapes the text, and takes characters that Inter lacks from the system's fonts. */
function drawText(text: string, style: TextStyle, width: number, wrap: 'word' | 'word-char') {
  const font = FONTS[style.weight];
  const letterSpacing = Math.round(style.letterSpacing * style.fontSize * PANGO_UNITS_PER_PIXEL);
  const attributes = `color="${style.color}" letter_spacing="${letterSpacing}" line_height="0.88"`;
  return sharp({
    text: {
      text: `<span ${attributes}>${escape(text)}</span>`,
      font: `${font.description} ${style.fontSize.toFixed(1)}px`,
      fontfile: createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${font.file}`),
      width,
      wrap,
      rgba: true,
    },
  });
}

function shrinkStyle(style: TextStyle, factor: number): TextStyle {
  return { ...style, fontSize: style.fontSize * factor };
}

/** Uses the largest size at which the text fits, and breaks words only at the smallest. */
async function drawFittedText(text: string, style: TextStyle, bounds: Size) {
  for (const factor of SHRINK_FACTORS) {
    const drawing = drawText(text, shrinkStyle(style, factor), bounds.width, 'word');
    const { width, height } = await drawing.metadata();
    if (width <= bounds.width && height <= bounds.height) return drawing;
  }
  const drawing = drawText(text, shrinkStyle(style, MIN_SHRINK_FACTOR), bounds.width, 'word-char');
  return drawing.resize({ ...bounds, fit: 'inside', withoutEnlargement: true });
}

/** Resolves to null for text with no visible glyph, such as a zero-width space. */
export async function renderText(
  text: string,
  style: TextStyle,
  bounds: Size,
): Promise<TextImage | null> {
  const drawing = await drawFittedText(text, style, bounds).catch(async () => {
    // A concurrent pipeline can clear libvips's error message, so the cause is tested instead:
    // only the lack of a visible glyph is cured by adding one.
    await drawFittedText(`${text}x`, style, bounds);
    return null;
  });
  if (!drawing) return null;
  const { data, info } = await drawing.png().toBuffer({ resolveWithObject: true });
  return { image: data, width: info.width, height: info.height };
}
