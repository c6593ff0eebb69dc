import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { runFfmpeg } from '@everyroll/backend/integrations/ffmpeg/ffmpeg';
import {
  createFilmFormat,
  type FilmFormat,
} from '@everyroll/backend/integrations/film/film-format';
import { joinFilm } from '@everyroll/backend/integrations/film/film-joiner';
import { composePlate } from '@everyroll/backend/integrations/film/plate-composition';
import { encodeScene } from '@everyroll/backend/integrations/film/scene-encoder';
import type { PlateScene, Scene, SceneSources } from '@everyroll/backend/integrations/film/scenes';
import { encodeSoundtrack } from '@everyroll/backend/integrations/film/soundtrack-encoder';
import { renderText } from '@everyroll/backend/integrations/film/text-image';
import { withTemporaryDirectory } from '@everyroll/backend/integrations/temporary-directories';
import { range, sumBy, zip } from 'es-toolkit';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { createJpeg } from '../../support/fixtures';
import {
  listMarkers,
  MARKER_COLORS,
  probeFilm,
  readAudioLevels,
  readCenterColors,
} from '../../support/recaps/film-inspection';

/** A beat at this tempo lasts 13.85 frames. */
const SMALL_FORMAT = createFilmFormat({ RECAP_FILM_WIDTH: 90, RECAP_SOUNDTRACK_BPM: 130 });
const ITEM = { id: 'item', width: 640, height: 480 };
const PHOTO_SCENE: Scene = { type: 'photos', beatCount: 1, items: [ITEM] };

function createPlate(heading: string): PlateScene {
  return {
    type: 'plate',
    variant: 'title',
    beatCount: 1,
    kicker: 'Kicker',
    heading,
    caption: 'Caption',
  };
}

function createSources(preview: Buffer, videoPath = ''): SceneSources {
  return {
    readPreview: async () => preview,
    withVideoFile: (_mediaId, operation) => operation(videoPath),
  };
}

/** Gives `operation` a file that ffmpeg generates from a filter graph. */
function withGeneratedFile<T>(
  fileName: string,
  filterGraph: string,
  operation: (filePath: string) => Promise<T>,
) {
  return withTemporaryDirectory(async (directory) => {
    const filePath = path.join(directory, fileName);
    await runFfmpeg(['-filter_complex', filterGraph, `file:${filePath}`], { timeoutMs: 120_000 });
    return operation(filePath);
  });
}

async function createFilm(scenes: Scene[], format: FilmFormat): Promise<Buffer> {
  const sources = createSources(await createJpeg());
  const beatCount = Math.max(
    4,
    sumBy(scenes, (scene) => scene.beatCount),
  );
  const segments = await Promise.all([
    encodeSoundtrack({ type: 'soundtrack', beatCount, filePath: null }, format),
    ...scenes.map((scene) => encodeScene(scene, format, sources)),
  ]);
  return joinFilm({
    soundtrackKey: '0',
    sceneKeys: range(1, segments.length).map(String),
    readSegment: async (key) => Readable.from([segments[Number(key)]]),
    consumeFilm: buffer,
  });
}

describe('a film', () => {
  test('is 1080x1920 H.264 in BT.709 with AAC, and has its index first', async () => {
    const film = await createFilm(
      [PHOTO_SCENE],
      createFilmFormat({ RECAP_FILM_WIDTH: 1080, RECAP_SOUNDTRACK_BPM: 130 }),
    );

    expect((await probeFilm(film)).streams).toMatchObject([
      {
        codec_name: 'h264',
        width: 1080,
        height: 1920,
        pix_fmt: 'yuv420p',
        color_space: 'bt709',
        color_primaries: 'bt709',
        color_transfer: 'bt709',
      },
      { codec_name: 'aac', channels: 2 },
    ]);
    expect(film.indexOf('moov')).toBeLessThan(film.indexOf('mdat'));
  });

  test('cuts on the beat, with no gap between segments', async () => {
    const { packets } = await probeFilm(
      await createFilm([createPlate('Title'), PHOTO_SCENE, PHOTO_SCENE], SMALL_FORMAT),
    );

    const videoPackets = packets.filter((packet) => packet.codec_type === 'video');
    const getFrameIndexes = (group: typeof packets) =>
      group
        .map((packet) => Number((30 * Number(packet.pts_time)).toFixed(1)))
        .sort((first, second) => first - second);
    expect(getFrameIndexes(videoPackets)).toEqual(range(3 * 14));
    expect(getFrameIndexes(videoPackets.filter((packet) => packet.flags.includes('K')))).toEqual([
      0, 14, 28,
    ]);
  });
});

describe('a scene', () => {
  test.each(['srgb', 'p3'])('keeps the colours of a photo with the %s profile', async (profile) => {
    const expectedColor = MARKER_COLORS.green;
    const photo = await createJpeg({ color: `rgb(${expectedColor})` });
    const preview = await sharp(photo).withIccProfile(profile).jpeg({ quality: 100 }).toBuffer();

    const colors = await readCenterColors(
      await encodeScene({ ...PHOTO_SCENE, beatCount: 2 }, SMALL_FORMAT, createSources(preview)),
    );

    const differences = zip(expectedColor, colors[10] ?? []).map(([expected, actual]) =>
      Math.abs(expected - actual),
    );
    expect(Math.max(...differences)).toBeLessThanOrEqual(8);
  });

  test('shows the excerpt of a video, and holds its last frame if it is too short', async () => {
    const scene: Scene = { type: 'video', beatCount: 4, items: [ITEM], startSec: 1 };
    const clipGraph =
      'color=0xE61E1E:64x48:d=1[red];color=0x1EE61E:64x48:d=0.5[green];[red][green]concat';
    const preview = await createJpeg();

    const segment = await withGeneratedFile('clip.mp4', clipGraph, (filePath) =>
      encodeScene(scene, SMALL_FORMAT, createSources(preview, filePath)),
    );

    expect(await listMarkers(segment)).toEqual(['green']);
    expect((await probeFilm(segment)).packets).toHaveLength(4 * SMALL_FORMAT.framesPerBeat);
  });

  test('shows a video whose picture ends before its sound', async () => {
    const scene: Scene = { type: 'video', beatCount: 4, items: [ITEM], startSec: 2 };
    const preview = await createJpeg();

    const segment = await withGeneratedFile(
      'clip.mp4',
      'color=0xE61E1E:64x48:d=0.5;sine=d=6',
      (filePath) => encodeScene(scene, SMALL_FORMAT, createSources(preview, filePath)),
    );

    expect(await listMarkers(segment)).toEqual(['red']);
  });

  test('shows a greyscale photo that is one pixel high', async () => {
    const item = { ...ITEM, width: 1600, height: 1 };
    const preview = await sharp(await createJpeg(item))
      .toColourspace('b-w')
      .toBuffer();

    const segment = await encodeScene(
      { ...PHOTO_SCENE, items: [item] },
      SMALL_FORMAT,
      createSources(preview),
    );

    expect((await probeFilm(segment)).packets).toHaveLength(SMALL_FORMAT.framesPerBeat);
  });
});

describe('a title', () => {
  const format = createFilmFormat({ RECAP_FILM_WIDTH: 270, RECAP_SOUNDTRACK_BPM: 100 });

  async function measureText(text: string) {
    const style = { weight: 'black', fontSize: 20, letterSpacing: 0, color: '#FFFFFF' } as const;
    return (await renderText(text, style, { width: 1000, height: 100 }))?.width ?? 0;
  }

  test.each([
    `"Sam's": 100% %{pts} [in];a,b\\n`,
    '<span size="900000"></b> &amp; & <',
    '🎉👩‍👩‍👧'.repeat(13),
    '婚礼 حفل زفاف שמחה शादी งานแต่ง',
    'W'.repeat(80),
    `Z${'\u0301'.repeat(79)}`,
    'a\uFFFF',
  ])('fits inside the frame: %s', async (heading) => {
    const { layers } = await composePlate(createPlate(heading), format);

    expect(layers).toHaveLength(3);
    for (const { left, top, width, height } of layers) {
      expect(
        Math.min(left, top, format.width - left - width, format.height - top - height),
      ).toBeGreaterThan(0);
    }
  });

  test.each(['<b>x</b>', '&#120;'])('shows markup as text: %s', async (markup) => {
    expect(await measureText(markup)).toBeGreaterThan(4 * (await measureText('x')));
  });

  test('without a visible character leaves its line out', async () => {
    expect((await composePlate(createPlate('\u200B'), format)).layers).toHaveLength(2);
  });

  test('without a visible character is recognized while other titles are drawn', async () => {
    const widths = await Promise.all(
      range(400).map((index) => measureText(index % 2 ? 'x' : '\u200B')),
    );

    expect(widths.filter((width) => width === 0)).toHaveLength(200);
  });
});

describe('the soundtrack', () => {
  test('is audible throughout without clipping, then fades out', async () => {
    const levels = await readAudioLevels(
      await encodeSoundtrack({ type: 'soundtrack', beatCount: 32, filePath: null }, SMALL_FORMAT),
    );

    expect(Math.min(...levels.slice(50, -190))).toBeGreaterThan(0.02);
    expect(Math.max(...levels)).toBeLessThan(0.98);
    expect(Math.max(...levels.slice(-10))).toBeLessThan(0.005);
  });

  test("of an operator's file is repeated and stays on the cuts", async () => {
    const format = createFilmFormat({ RECAP_FILM_WIDTH: 90, RECAP_SOUNDTRACK_BPM: 125 });
    const clickGraph = "aevalsrc='sin(4000*t)*exp(-40*mod(t,0.48))':d=1.92";

    const levels = await withGeneratedFile("it's: 100%.wav", clickGraph, async (filePath) =>
      readAudioLevels(
        await encodeSoundtrack({ type: 'soundtrack', beatCount: 14, filePath }, format),
      ),
    );

    const cutIndexes = range(10).map((beat) =>
      Math.round((100 * beat * format.framesPerBeat) / 30),
    );
    const levelsAtCuts = cutIndexes.map((index) =>
      Math.max(...levels.slice(Math.max(0, index - 3), index + 3)),
    );
    expect(Math.min(...levelsAtCuts)).toBeGreaterThan(0.3);
  });
});
