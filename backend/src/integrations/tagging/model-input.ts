import sharp from 'sharp';

/** Decodes the whole of a preview, stretched to a square, to packed 8-bit RGB. */
export function decodeSquare(preview: Uint8Array, size: number): Promise<Buffer> {
  // Converting Display P3 to sRGB costs more than the decode, for a slight change of saturation.
  return sharp(preview, { ignoreIcc: true })
    .resize(size, size, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();
}
