import { randomUUID } from 'node:crypto';

import { execa } from 'execa';
import sharp from 'sharp';

/** Creates a photo with unique bytes and the given tags in its EXIF directory. */
export async function createPhotoFile(
  tags: Record<string, string>,
  format: 'jpeg' | 'png' | 'webp' | 'avif' = 'jpeg',
): Promise<File> {
  const content = await sharp({
    create: { width: 64, height: 48, channels: 3, background: '#38bdf8' },
  })
    .withExif({ IFD0: { ImageDescription: randomUUID() }, IFD2: tags })
    .toFormat(format)
    .toBuffer();
  return new File([new Uint8Array(content)], `photo.${format}`, { type: `image/${format}` });
}

/** Creates a one-frame MP4. `creationTime` is an ISO 8601 instant for its movie header. */
export async function createVideoFile(creationTime?: string): Promise<File> {
  const { stdout } = await execa(
    'ffmpeg',
    [
      ['-f', 'lavfi', '-i', 'color=size=16x16', '-frames:v', '1'],
      creationTime ? ['-metadata', `creation_time=${creationTime}`] : [],
      ['-movflags', 'frag_keyframe', '-f', 'mp4', 'pipe:1'],
    ].flat(),
    { encoding: 'buffer', stripFinalNewline: false },
  );
  return new File([new Uint8Array(stdout)], 'video.mp4', { type: 'video/mp4' });
}
