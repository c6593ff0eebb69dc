import { BRAND_MARK } from '@everyroll/contract/brand';
import { compact, range, sumBy } from 'es-toolkit';
import sharp from 'sharp';

import { DESIGN_SIZE, scaleLength, type FilmFormat } from './film-format';
import type { Composition, Layer, PlateScene } from './scenes';
import { renderText, type TextImage, type TextStyle } from './text-image';

const BLUE_THEME = {
  background: '#2563EB',
  tile: '#336FF0',
  kicker: '#BFDBFE',
  caption: '#DBEAFE',
};
const INK_THEME = { background: '#0B1222', tile: '#141D31', kicker: '#60A5FA', caption: '#CBD5E1' };
type Theme = typeof BLUE_THEME;

const TEXT_MARGIN = 96;
const TEXT_GAP = 64;
const STAGGER_FRAME_COUNT = 3;
/** Whole chroma samples, so that scrolling needs no resampling. */
const SCROLL_PIXELS_PER_FRAME = 2;
const TILE = { width: 400, height: 520, radius: 72, gap: 32 };

/** Draws two tilted strips of rounded tiles, like a roll of photos. */
function renderBackdrop(theme: Theme, format: FilmFormat, height: number): Promise<Buffer> {
  const designHeight = (height * DESIGN_SIZE.width) / format.width;
  const rowHeight = TILE.height + TILE.gap;
  const tiles = range(-1, Math.ceil(designHeight / rowHeight) + 1).flatMap((row) =>
    range(2).map((column) => {
      const x = 700 + column * (TILE.width + TILE.gap);
      const y = (row - column / 2) * rowHeight;
      return `<rect x="${x}" y="${y}" width="${TILE.width}" height="${TILE.height}" rx="${TILE.radius}"/>`;
    }),
  );
  const svg = `<svg width="${format.width}" height="${height}" viewBox="0 0 ${DESIGN_SIZE.width} ${designHeight}">
    <g fill="${theme.tile}" transform="rotate(10)">${tiles.join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg))
    .flatten({ background: theme.background })
    .png({ compressionLevel: 1 })
    .toBuffer();
}

async function renderBrandMark(format: FilmFormat): Promise<TextImage> {
  const { path, strokeWidth, tileRadius, tileColor, strokeColor } = BRAND_MARK;
  const size = scaleLength(format, 168);
  // The colours are swapped, because the plate has the tile's own colour.
  const svg = `<svg width="${size}" height="${size}" viewBox="0 0 100 100">
    <rect width="100" height="100" rx="${tileRadius}" fill="${strokeColor}"/>
    <path d="${path}" fill="none" stroke="${tileColor}" stroke-width="${strokeWidth}"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return { image: await sharp(Buffer.from(svg)).png().toBuffer(), width: size, height: size };
}

function renderLines(scene: PlateScene, theme: Theme, format: FilmFormat) {
  function renderLine(text: string, style: TextStyle, maxHeight: number) {
    const width = scaleLength(format, DESIGN_SIZE.width - 2 * TEXT_MARGIN);
    const fontSize = scaleLength(format, style.fontSize);
    return renderText(
      text,
      { ...style, fontSize },
      { width, height: scaleLength(format, maxHeight) },
    );
  }
  const { kicker, heading, caption } = scene;
  return Promise.all([
    scene.variant === 'end' ? renderBrandMark(format) : null,
    renderLine(
      kicker.toUpperCase(),
      { weight: 'black', fontSize: 40, letterSpacing: 0.14, color: theme.kicker },
      120,
    ),
    renderLine(
      heading,
      { weight: 'black', fontSize: 176, letterSpacing: -0.035, color: '#FFFFFF' },
      780,
    ),
    renderLine(
      caption,
      { weight: 'bold', fontSize: 50, letterSpacing: -0.01, color: theme.caption },
      200,
    ),
  ]);
}

/** Plates show no media, so that a personal film holds nothing but its owner's items. */
export async function composePlate(scene: PlateScene, format: FilmFormat): Promise<Composition> {
  const theme = scene.variant === 'chapter' ? INK_THEME : BLUE_THEME;
  const lines = compact(await renderLines(scene, theme, format));
  const gap = scaleLength(format, TEXT_GAP);
  const getOffset = (index: number) => sumBy(lines.slice(0, index), (line) => line.height + gap);
  const blockTop = Math.round((format.height - getOffset(lines.length) + gap) / 2);
  const layers = lines.map((line, index): Layer => ({
    ...line,
    type: 'text',
    left: scaleLength(format, TEXT_MARGIN),
    top: blockTop + getOffset(index),
    // Messaging apps show a film's first frame as its thumbnail, so the title is already there.
    entranceFrame: scene.variant === 'title' ? null : index * STAGGER_FRAME_COUNT,
  }));
  const scrollDistance = SCROLL_PIXELS_PER_FRAME * scene.beatCount * format.framesPerBeat;
  return {
    backdrop: await renderBackdrop(theme, format, format.height + scrollDistance),
    scrollPixelsPerFrame: SCROLL_PIXELS_PER_FRAME,
    layers,
    hasExit: scene.variant !== 'end',
  };
}
