import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runFfmpeg } from '../ffmpeg/ffmpeg';
import { withTemporaryDirectory } from '../temporary-directories';
import { ENCODING_TIMEOUT_MS, getDurationSec, type FilmFormat } from './film-format';
import { composeScore } from './music/score';
import { CHANNEL_COUNT, renderScore, SAMPLE_RATE } from './music/synthesizer';

const FADE_OUT_BEAT_COUNT = 4;
const SAMPLE_FORMAT_ARGUMENTS = ['-ar', String(SAMPLE_RATE), '-ac', String(CHANNEL_COUNT)];
/** Unevenly spaced echoes give the dry instruments a room. */
const REVERB_FILTER = 'aecho=1:1:43|71|113|179|283|409:0.2|0.17|0.14|0.11|0.08|0.05';

export interface Soundtrack {
  type: 'soundtrack';
  beatCount: number;
  /** The operator's audio file, or null for generated music. */
  filePath: string | null;
}

async function createAudioSource(
  { beatCount, filePath }: Soundtrack,
  format: FilmFormat,
  directory: string,
) {
  if (filePath !== null) {
    return {
      inputArguments: ['-stream_loop', '-1', '-i', `file:${filePath}`],
      filters: `atempo=${format.tempoFactor}`,
    };
  }
  const samplesPath = path.join(directory, 'samples.pcm');
  await writeFile(
    samplesPath,
    renderScore(composeScore(beatCount), beatCount, getDurationSec(format, 1)),
  );
  return {
    inputArguments: ['-f', 'f32le', ...SAMPLE_FORMAT_ARGUMENTS, '-i', samplesPath],
    filters: `volume=0.5,${REVERB_FILTER},alimiter=level_in=1.7:limit=0.84:level=0`,
  };
}

/** Resolves to an MP4 with one AAC track that fades out at the end of `soundtrack.beatCount`. */
export async function encodeSoundtrack(
  soundtrack: Soundtrack,
  format: FilmFormat,
  signal?: AbortSignal,
): Promise<Buffer> {
  const durationSec = getDurationSec(format, soundtrack.beatCount);
  const fadeSec = getDurationSec(format, FADE_OUT_BEAT_COUNT);
  return withTemporaryDirectory(async (directory) => {
    const { inputArguments, filters } = await createAudioSource(soundtrack, format, directory);
    const outputPath = path.join(directory, 'soundtrack.mp4');
    await runFfmpeg(
      [
        ...[...inputArguments, '-map', '0:a:0', '-map_metadata', '-1', '-map_chapters', '-1'],
        ...['-af', `${filters},afade=out:st=${durationSec - fadeSec}:d=${fadeSec}:curve=hsin`],
        ...['-t', String(durationSec), ...SAMPLE_FORMAT_ARGUMENTS],
        ...['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '160k', outputPath],
      ],
      { timeoutMs: ENCODING_TIMEOUT_MS, signal },
    );
    return readFile(outputPath);
  });
}
