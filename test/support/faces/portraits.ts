import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { resolveSharedPath } from '../shared-data';

const PORTRAIT_SIZE = 200;
const COLORS = { owner: '#dc4646', stranger: '#4678dc' };

export type PortraitSubject = keyof typeof COLORS;

/** A portrait for the colour models. Its stripes make it sharp, and its bytes are unique. */
export function createColorPortrait(subject: PortraitSubject): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PORTRAIT_SIZE}" height="${PORTRAIT_SIZE}">
    <rect width="100%" height="100%" fill="${COLORS[subject]}"/>
    <path d="M0 100h200" stroke="#000" stroke-opacity="0.2" stroke-width="200" stroke-dasharray="4"/>
  </svg>`;
  return sharp(Buffer.from(svg))
    .withExif({ IFD0: { ImageDescription: randomUUID() } })
    .jpeg()
    .toBuffer();
}

/** Reads a Labeled Faces in the Wild photo from ../shared. Both numbers start at 1. */
export function readRealPortrait(personNumber: number, photoNumber: number): Promise<Buffer> {
  const formatNumber = (value: number) => String(value).padStart(2, '0');
  return readFile(
    resolveSharedPath(
      'faces/people',
      formatNumber(personNumber),
      `${formatNumber(photoNumber)}.jpg`,
    ),
  );
}
