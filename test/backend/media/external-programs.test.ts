import path from 'node:path';

import { assertProgramsInstalled } from '@everyroll/backend/integrations/external-programs';
import { runFfmpeg, throwDecodingError } from '@everyroll/backend/integrations/ffmpeg/ffmpeg';
import { createImagingProcess } from '@everyroll/backend/integrations/imaging/imaging-process';
import { createTagEditor } from '@everyroll/backend/integrations/metadata/tag-editor';
import { withTemporaryFile } from '@everyroll/backend/integrations/temporary-directories';
import {
  DecoderInterruptedError,
  UndecodableMediaError,
} from '@everyroll/backend/integrations/undecodable-media-error';
import { probeVideo } from '@everyroll/backend/integrations/video/video-probe';
import { expect, onTestFinished, test } from 'vitest';

import { createJpeg } from '../../support/fixtures';
import { createVideo } from '../../support/media/video-files';

const ENDLESS_RUN = '-re -f lavfi -i color=size=2x2:rate=1 -f null -'.split(' ');

test('a missing program is reported in one sentence that names the fix', () => {
  expect(() => assertProgramsInstalled(import.meta.dirname)).toThrow(
    'Cannot find ffmpeg on PATH: install ffmpeg.',
  );
});

test('ffmpeg is stopped at its time limit', async () => {
  const run = runFfmpeg(ENDLESS_RUN, { timeoutMs: 50 }).catch(throwDecodingError);

  await expect(run).rejects.toThrow(DecoderInterruptedError);
});

test('an aborted ffmpeg run is not blamed on its file', async () => {
  const options = { timeoutMs: 60_000, signal: AbortSignal.timeout(50) };

  await expect(runFfmpeg(ENDLESS_RUN, options).catch(throwDecodingError)).rejects.toMatchObject({
    isCanceled: true,
  });
});

test('a lost ExifTool process is not blamed on its file', async () => {
  const tagEditor = createTagEditor();

  const edit = withTemporaryFile(await createJpeg(), async (filePath) => {
    await tagEditor.listPrivateTags(filePath);
    await tagEditor.close();
    await tagEditor.stripTags(filePath);
  });

  await expect(edit).rejects.not.toBeInstanceOf(UndecodableMediaError);
});

test.skipIf(process.platform !== 'linux')('ffmpeg cannot exceed its memory limit', async () => {
  const largeFrameRun = '-f lavfi -i color -vf scale=16000:16000 -frames:v 1 -f null -'.split(' ');

  const run = runFfmpeg(largeFrameRun, { timeoutMs: 60_000, memoryLimitBytes: 300 * 1024 ** 2 });

  await expect(run).rejects.toThrow('Cannot allocate memory');
});

test('a playlist that names another video is not followed', async () => {
  const probe = withTemporaryFile(await createVideo(), (videoPath) => {
    const playlist = `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${videoPath}\n#EXT-X-ENDLIST\n`;
    return withTemporaryFile(Buffer.from(playlist), (filePath) =>
      probeVideo({ filePath, mimeType: 'video/mp4' }),
    );
  });

  await expect(probe).rejects.toMatchObject({
    cause: { message: expect.stringContaining('moov atom not found') },
  });
});

test('a decoder crash fails only the file that caused it', async () => {
  const imaging = createImagingProcess(
    path.join(import.meta.dirname, '../../support/media/crashing-decoder.ts'),
  );
  onTestFinished(() => imaging.close());

  const results = await Promise.allSettled(['crash', 'intact'].map(imaging.inspectPhoto));

  expect(results).toMatchObject([
    { reason: expect.any(DecoderInterruptedError) },
    { value: { width: 1 } },
  ]);
});
