import { MINUTE_MS } from '@everyroll/contract/limits';

import { isInputFailure, runFfmpeg, throwDecodingError } from '../ffmpeg/ffmpeg';
import { probeVideo, type VideoFile } from '../video/video-probe';

const REMUX_TIMEOUT_MS = 15 * MINUTE_MS;

/** `fallback` accepts codecs that cameras put in a container against its specification. */
function getMuxers(mimeType: string) {
  if (mimeType === 'video/webm') return { preferred: 'webm', fallback: 'matroska' };
  if (mimeType === 'video/quicktime') return { preferred: 'mov', fallback: 'mp4' };
  return { preferred: 'mp4', fallback: 'mov' };
}

/** Copies the picture and sound streams and the creation time, and nothing else, to a new file. */
export async function writeCleanVideo(file: VideoFile, outputPath: string): Promise<void> {
  const source = await probeVideo(file);
  const remuxVideo = (muxer: string) =>
    runFfmpeg(
      [
        ...source.inputArguments,
        ...source.contentStreams.flatMap((stream) => ['-map', `0:${stream.index}`]),
        // `unofficial` keeps the Dolby Vision configuration.
        ...['-c', 'copy', '-strict', 'unofficial', '-map_metadata', '-1', '-map_chapters', '-1'],
        ...(source.creationTime ? ['-metadata', `creation_time=${source.creationTime}`] : []),
        // Two servers that clean the same file must write the same bytes, or ranges would not fit.
        ...['-fflags', '+bitexact', '-f', muxer, `file:${outputPath}`],
      ],
      { timeoutMs: REMUX_TIMEOUT_MS, niceness: 0 },
    );

  const { preferred, fallback } = getMuxers(file.mimeType);
  await remuxVideo(preferred)
    .catch((error: unknown) => {
      if (!isInputFailure(error)) throw error;
      return remuxVideo(fallback);
    })
    .catch(throwDecodingError);
}
