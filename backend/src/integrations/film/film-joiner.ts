import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

import { runFfmpeg } from '../ffmpeg/ffmpeg';
import { withTemporaryDirectory } from '../temporary-directories';

const JOIN_TIMEOUT_MS = 2 * 60_000;

interface JoinRequest<T> {
  sceneKeys: string[];
  soundtrackKey: string;
  readSegment: (key: string) => Promise<Readable>;
  /** `film` is readable until the returned promise settles. */
  consumeFilm: (film: Readable) => Promise<T>;
}

/** Copies the streams of encoded segments into one MP4, with its index first. Encodes nothing. */
export function joinFilm<T>({
  sceneKeys,
  soundtrackKey,
  readSegment,
  consumeFilm,
}: JoinRequest<T>) {
  return withTemporaryDirectory(async (directory) => {
    const listPath = path.join(directory, 'scenes.txt');
    const soundtrackPath = path.join(directory, 'soundtrack.mp4');
    const filmPath = path.join(directory, 'film.mp4');
    for (const [index, key] of sceneKeys.entries()) {
      await writeFile(path.join(directory, `${index}.mp4`), await readSegment(key));
    }
    await writeFile(listPath, sceneKeys.map((_key, index) => `file ${index}.mp4\n`).join(''));
    await writeFile(soundtrackPath, await readSegment(soundtrackKey));
    await runFfmpeg(
      [
        ...['-f', 'concat', '-auto_convert', '0', '-i', listPath, '-i', soundtrackPath],
        ...['-c', 'copy', '-map_metadata', '-1', '-fflags', '+bitexact'],
        ...['-movflags', '+faststart', filmPath],
      ],
      // A viewer may be waiting.
      { timeoutMs: JOIN_TIMEOUT_MS, niceness: 0 },
    );
    const film = createReadStream(filmPath);
    return consumeFilm(film).finally(() => film.destroy());
  });
}
