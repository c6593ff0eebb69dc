import { MINUTE_MS } from '@everyroll/contract/limits';

import { runFfmpeg, throwDecodingError } from '../ffmpeg/ffmpeg';
import { probeVideo } from '../video/video-probe';

const REMUX_TIMEOUT_MS = 15 * MINUTE_MS;
const WEBM_CODECS = ['vp8', 'vp9', 'av1', 'opus', 'vorbis'];

/** Copies the picture and sound streams, and nothing else, to a new file. */
export async function writeCleanWebm(filePath: string, outputPath: string): Promise<void> {
  const { inputArguments, contentStreams } = await probeVideo({ filePath, mimeType: 'video/webm' });
  const hasOnlyWebmCodecs = contentStreams.every((stream) =>
    WEBM_CODECS.includes(stream.codec_name ?? ''),
  );
  await runFfmpeg(
    [
      ...inputArguments,
      ...contentStreams.flatMap((stream) => ['-map', `0:${stream.index}`]),
      ...['-c', 'copy', '-map_metadata', '-1', '-map_chapters', '-1'],
      // Two servers that clean the same file must write the same bytes, or ranges would not fit.
      ...[
        '-fflags',
        '+bitexact',
        '-f',
        hasOnlyWebmCodecs ? 'webm' : 'matroska',
        `file:${outputPath}`,
      ],
    ],
    { timeoutMs: REMUX_TIMEOUT_MS, niceness: 0 },
  ).catch(throwDecodingError);
}
