import { sum, sumBy } from 'es-toolkit';

import type { Size } from '../imaging/imaging';
import { DESIGN_SIZE } from './film-format';
import type { Rectangle } from './scenes';

const MARGIN = 36;
const GAP = 28;
const CONTENT_SIZE = { width: DESIGN_SIZE.width - 2 * MARGIN, height: 1792 };

function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

function centerVertically(cards: Rectangle[]): Rectangle[] {
  const top = Math.min(...cards.map((card) => card.top));
  const bottom = Math.max(...cards.map((card) => card.top + card.height));
  const offset = (DESIGN_SIZE.height - bottom - top) / 2;
  return cards.map((card) => ({ ...card, top: card.top + offset }));
}

/** One card per row; several are aligned left and right alternately. */
function arrangeRows(pictures: Size[]): Rectangle[] {
  const height = (CONTENT_SIZE.height + GAP) / pictures.length - GAP;
  const sizes = pictures.map((picture) => fitSize(picture, { ...CONTENT_SIZE, height }));
  return sizes.map((size, index) => {
    const alignment = sizes.length === 1 ? 0.5 : index % 2;
    return {
      ...size,
      left: MARGIN + alignment * (CONTENT_SIZE.width - size.width),
      top: sum(sizes.slice(0, index).map((previous) => previous.height + GAP)),
    };
  });
}

/** The first and third card share the left column, and the second is centred in the right one. */
function arrangeColumns(pictures: Size[]): Rectangle[] {
  const bounds = { width: (CONTENT_SIZE.width - GAP) / 2, height: (CONTENT_SIZE.height - GAP) / 2 };
  return pictures.map((picture, index) => {
    const size = fitSize(picture, bounds);
    if (index === 1) return { ...size, left: (DESIGN_SIZE.width + GAP) / 2, top: -size.height / 2 };
    const top = index === 0 ? -size.height - GAP / 2 : GAP / 2;
    return { ...size, left: (DESIGN_SIZE.width - GAP) / 2 - size.width, top };
  });
}

function getTotalArea(cards: Size[]): number {
  return sumBy(cards, (card) => card.width * card.height);
}

/** Positions one or three pictures, in design units, as large as fits without cropping or overlap. */
export function arrangeCards(pictures: Size[]): Rectangle[] {
  const rows = arrangeRows(pictures);
  const columns = arrangeColumns(pictures);
  return centerVertically(getTotalArea(columns) > getTotalArea(rows) ? columns : rows);
}
