import sharp from 'sharp';

/** Decodes a preview to a square of packed 8-bit RGB. `contain` pads it with black. */
export function decodeSquare(preview: Uint8Array, size: number, fit: 'contain' | 'cover') {
  // Converting Display P3 to sRGB costs more than the decode, for a slight change of saturation.
  return sharp(preview, { ignoreIcc: true })
    .resize(size, size, { fit })
    .removeAlpha()
    .raw()
    .toBuffer();
}
