import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import pLimit from 'p-limit';

import { createInputArguments, runFfmpeg } from '../ffmpeg/ffmpeg';
import { withTemporaryDirectory } from '../temporary-directories';
import { composePhotos, composeVideo } from './card-composition';
import { ENCODING_TIMEOUT_MS, FRAME_RATE, type FilmFormat } from './film-format';
import { composePlate } from './plate-composition';
import { createSceneGraph, type GraphInput } from './scene-graph';
import type { Composition, Scene, SceneSources } from './scenes';

const ENCODER_ARGUMENTS = [
  ...['-r', String(FRAME_RATE), '-pix_fmt', 'yuv420p', '-an', '-threads', '1'],
  ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '22', '-maxrate', '8M', '-bufsize', '16M'],
  // `stitchable` makes the parameter sets of all segments equal, as a stream copy requires.
  ...['-x264-params', 'stitchable=1:keyint=90:scenecut=0'],
  ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
  ...['-color_range', 'tv', '-map_metadata', '-1', '-map_chapters', '-1'],
];

/** Compositions are rendered in this process, so rendering one at a time bounds its memory. */
const limitRendering = pLimit(1);

async function prepareInput(input: GraphInput, imagePath: string): Promise<string[]> {
  if ('filePath' in input) {
    return [
      '-noaccurate_seek',
      '-ss',
      String(input.startSec),
      ...createInputArguments(input.filePath, 'mov'),
    ];
  }
  await writeFile(imagePath, input.image);
  return ['-f', 'png_pipe', '-framerate', String(FRAME_RATE), '-i', imagePath];
}

function encodeComposition(
  composition: Composition,
  format: FilmFormat,
  frameCount: number,
  signal?: AbortSignal,
): Promise<Buffer> {
  const { inputs, filterGraph } = createSceneGraph(composition, format, frameCount);
  return withTemporaryDirectory(async (directory) => {
    const inputArguments = [];
    for (const [index, input] of inputs.entries()) {
      const imagePath = path.join(directory, `${index}.png`);
      inputArguments.push('-threads', '1', ...(await prepareInput(input, imagePath)));
    }
    const outputPath = path.join(directory, 'scene.mp4');
    await runFfmpeg(
      [
        ...inputArguments,
        ...['-filter_complex_threads', '1', '-filter_complex', filterGraph],
        ...['-frames:v', String(frameCount), ...ENCODER_ARGUMENTS, outputPath],
      ],
      { timeoutMs: ENCODING_TIMEOUT_MS, signal },
    );
    return readFile(outputPath);
  });
}

/** Resolves to a silent MP4 that lasts exactly `scene.beatCount` beats. Uses one core. */
export async function encodeScene(
  scene: Scene,
  format: FilmFormat,
  sources: SceneSources,
  signal?: AbortSignal,
): Promise<Buffer> {
  const frameCount = scene.beatCount * format.framesPerBeat;
  const encodeFrames = (composition: Composition) =>
    encodeComposition(composition, format, frameCount, signal);
  switch (scene.type) {
    case 'plate':
      return encodeFrames(await limitRendering(composePlate, scene, format));
    case 'photos':
      return encodeFrames(await limitRendering(composePhotos, scene, format, sources));
    case 'video':
      return sources.withVideoFile(scene.items[0].id, async (filePath) =>
        encodeFrames(await limitRendering(composeVideo, scene, format, sources, filePath)),
      );
  }
}
