import { runFfmpeg, runFfprobe } from '@everyroll/backend/integrations/ffmpeg/ffmpeg';
import { withTemporaryFile } from '@everyroll/backend/integrations/temporary-directories';
import { chunk, uniq } from 'es-toolkit';

const FFMPEG_OPTIONS = { timeoutMs: 120_000, niceness: 0 };
const COLOR_TOLERANCE = 12;

/** Each marked photo has one of these colours, which no plate or backdrop has. */
export const MARKER_COLORS = {
  red: [230, 30, 30],
  green: [30, 230, 30],
  yellow: [230, 230, 30],
  magenta: [230, 30, 230],
  cyan: [30, 230, 230],
};
export type Marker = keyof typeof MARKER_COLORS;

interface FilmProbe {
  streams: Record<string, string | number>[];
  packets: { codec_type: string; pts_time: string; flags: string }[];
}

export function probeFilm(film: Buffer): Promise<FilmProbe> {
  const entries = ['-show_entries', 'stream:packet=codec_type,pts_time,flags'];
  return withTemporaryFile(
    film,
    (filePath) => runFfprobe([...entries, filePath], FFMPEG_OPTIONS) as Promise<FilmProbe>,
  );
}

/** Rejects if any part of the film is damaged. */
function decodeFilm(film: Buffer, outputArguments: string[]): Promise<Buffer> {
  return withTemporaryFile(film, (filePath) =>
    runFfmpeg(
      ['-xerror', '-threads', '1', '-i', filePath, ...outputArguments, 'pipe:1'],
      FFMPEG_OPTIONS,
    ),
  );
}

/** Resolves to the concatenated raw frames that `filters` output. */
function decodeFrames(film: Buffer, filters: string): Promise<Buffer> {
  return decodeFilm(film, ['-vf', filters, '-f', 'rawvideo']);
}

/** Resolves to the peak level, from 0 to 1, of every 10 ms of audio. */
export async function readAudioLevels(film: Buffer): Promise<number[]> {
  const bytes = await decodeFilm(film, ['-ac', '1', '-ar', '8000', '-f', 's16le']);
  const samples = [...new Int16Array(new Uint8Array(bytes).buffer)];
  return chunk(samples, 80).map((window) => Math.max(...window.map(Math.abs)) / 2 ** 15);
}

/** Resolves to the RGB colour at the centre of each frame. */
export async function readCenterColors(film: Buffer): Promise<number[][]> {
  const filters = 'crop=2:2,scale=flags=accurate_rnd+full_chroma_int,format=rgb24,crop=1:1';
  return chunk([...(await decodeFrames(film, filters))], 3);
}

function findMarker(color: number[]): Marker | undefined {
  return (Object.keys(MARKER_COLORS) as Marker[]).find((marker) =>
    MARKER_COLORS[marker].every(
      (value, index) => Math.abs(value - (color[index] ?? 0)) <= COLOR_TOLERANCE,
    ),
  );
}

/** Lists the markers that appear anywhere in the film's frames, in order of appearance. */
export async function listMarkers(film: Buffer): Promise<Marker[]> {
  const pixels = await decodeFrames(film, 'fps=3,format=rgb24,scale=9:16:flags=neighbor');
  return uniq(chunk([...pixels], 3).flatMap((color) => findMarker(color) ?? []));
}
