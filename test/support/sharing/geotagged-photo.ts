import { randomUUID } from 'node:crypto';

import exifr from 'exifr';
import sharp from 'sharp';

import { createJpeg } from '../fixtures';

export async function createGeotaggedJpeg(): Promise<Buffer> {
  const position = {
    GPSLatitudeRef: 'N',
    GPSLatitude: '48/1 51/1 0/1',
    GPSLongitudeRef: 'E',
    GPSLongitude: '2/1 17/1 0/1',
  };
  return sharp(await createJpeg())
    .withExif({ IFD0: { ImageDescription: randomUUID(), Artist: 'Gil Guest' }, IFD3: position })
    .toBuffer();
}

export async function hasLocation(photo: Buffer): Promise<boolean> {
  return (await exifr.gps(photo))?.latitude !== undefined;
}
