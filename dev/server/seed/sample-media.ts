import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { StartupError } from '@everyroll/backend/startup-error';
import type { MediaKind } from '@everyroll/contract/media';
import { detectMediaKind } from '@everyroll/web/media/media-kind';
import { execa } from 'execa';

import { renderScenePhoto } from '../scene-photos';
import type { SampleShot } from './sample-events';

const PHOTO_LONG_EDGE = 1600;
const VIDEO_ARGUMENTS = [
  ['-loglevel', 'error', '-f', 'image2pipe', '-i', 'pipe:0'],
  ['-vf', 'zoompan=z=1+on/500:x=(iw-iw/zoom)/2:y=(ih-ih/zoom)/2:d=100:s=720x960,format=yuv420p'],
  ['-preset', 'veryfast', '-movflags', 'frag_keyframe', '-f', 'mp4', 'pipe:1'],
].flat();

export async function listPhotoPaths(directory: string): Promise<string[]> {
  const names = await readdir(directory).catch(() => []);
  const photoNames = names.filter(
    (name) => !name.startsWith('.') && detectMediaKind({ name, type: '' }) === 'photo',
  );
  if (photoNames.length === 0) {
    throw new StartupError(
      `No photos were found in ${directory}: set DEV_PHOTOS_DIR to a directory of photos, or unset it.`,
    );
  }
  return photoNames.sort().map((name) => path.join(directory, name));
}

/** Supplies the files in `photoPaths` first, and drawn scenes once those run out. */
export function createMediaSource(photoPaths: string[]) {
  const remainingPaths = [...photoPaths];
  let sceneCount = 0;

  function renderShot([name, lighting]: SampleShot, isPortrait?: boolean) {
    sceneCount += 1;
    return renderScenePhoto({
      seed: sceneCount,
      name,
      lighting,
      isPortrait,
      longEdge: PHOTO_LONG_EDGE,
    });
  }

  function createPhoto(shot: SampleShot, isPortrait?: boolean): Promise<Buffer> {
    const photoPath = remainingPaths.shift();
    return photoPath ? readFile(photoPath) : renderShot(shot, isPortrait);
  }

  async function createMedia(shot: SampleShot): Promise<{ kind: MediaKind; content: Uint8Array }> {
    const [, , kind = 'photo'] = shot;
    if (kind === 'photo') return { kind, content: await createPhoto(shot) };
    const input = await renderShot(shot, true);
    const { stdout } = await execa('ffmpeg', VIDEO_ARGUMENTS, {
      input,
      encoding: 'buffer',
      stripFinalNewline: false,
    });
    return { kind, content: stdout };
  }

  return { createMedia, createCover: (shot: SampleShot) => createPhoto(shot, true) };
}

export type MediaSource = ReturnType<typeof createMediaSource>;
