import { FRAME_RATE, scaleLength, type FilmFormat } from './film-format';
import type { Composition, Layer } from './scenes';

const ZOOM_FRACTION = 0.05;
const SLIDE_DISTANCE = 200;
const ENTRANCE_SLIDE_FRAME_COUNT = 16;
const ENTRANCE_FADE_FRAME_COUNT = 8;
const EXIT_SLIDE_FRAME_COUNT = 11;
const EXIT_FADE_FRAME_COUNT = 7;

/** Without these options, ffmpeg converts RGB with the BT.601 matrix. */
const BT709_OPTIONS = 'out_color_matrix=bt709:out_range=tv:flags=bicubic+accurate_rnd';
const CONSTANT_RATE_FILTERS = `settb=1/${FRAME_RATE},setpts=N`;

export type GraphInput = { image: Buffer } | { filePath: string; startSec: number };

/** Converts a still image once, then repeats the frame. */
function createStillFilters(pixelFormat: 'yuv420p' | 'yuva420p' | 'gray'): string {
  const conversion = pixelFormat === 'gray' ? '' : `scale=${BT709_OPTIONS},`;
  return `${conversion}format=${pixelFormat},loop=-1:1,${CONSTANT_RATE_FILTERS}`;
}

/**
 * `perspective` samples between pixels, whereas `zoompan` rounds to whole ones and jitters. The
 * zoom is anchored at the top edge, so that it never crops a head.
 */
function createZoomFilter(direction: 'in' | 'out', frameCount: number): string {
  const progress = direction === 'in' ? `in/${frameCount}` : `(1-in/${frameCount})`;
  const inset = `${ZOOM_FRACTION}*${progress}`;
  const left = `W*${inset}/2`;
  const right = `W-${left}`;
  const bottom = `H-H*${inset}`;
  return `perspective=${left}:0:${right}:0:${left}:${bottom}:${right}:${bottom}:eval=frame`;
}

/**
 * The input starts at the keyframe before the excerpt, with negative timestamps, and its last frame
 * is repeated. There is therefore a picture even if the video track ends before the excerpt does.
 */
function createVideoFilters({ width, height }: Layer): string {
  const excerpt = `fps=${FRAME_RATE}:eof_action=pass,tpad=stop=-1:stop_mode=clone,trim=start_pts=0`;
  return `${excerpt},scale=${width}:${height}:${BT709_OPTIONS},format=yuv420p,${CONSTANT_RATE_FILTERS}`;
}

/**
 * A layer rises and decelerates as it fades in, and accelerates upwards as it fades out. The motion
 * continues across a cut, so two scenes appear to share a transition that neither depends on.
 */
function createMotion(layer: Layer, format: FilmFormat, exitFrame: number | null) {
  const distance = scaleLength(format, SLIDE_DISTANCE);
  const getProgress = (startFrame: number, frameCount: number) =>
    `clip((t*${FRAME_RATE}-${startFrame})/${frameCount},0,1)`;
  const fadeFilters = [];
  let top = String(layer.top);
  if (layer.entranceFrame !== null) {
    fadeFilters.push(`fade=in:${layer.entranceFrame}:${ENTRANCE_FADE_FRAME_COUNT}:alpha=1`);
    top += `+${distance}*pow(1-${getProgress(layer.entranceFrame, ENTRANCE_SLIDE_FRAME_COUNT)},2.5)`;
  }
  if (exitFrame !== null) {
    const slideProgress = getProgress(exitFrame - EXIT_SLIDE_FRAME_COUNT, EXIT_SLIDE_FRAME_COUNT);
    fadeFilters.push(
      `fade=out:${exitFrame - EXIT_FADE_FRAME_COUNT}:${EXIT_FADE_FRAME_COUNT}:alpha=1`,
    );
    top += `-${distance}*pow(${slideProgress},2.5)`;
  }
  return { fadeFilters, top };
}

/** Builds the filter graph of a scene. It holds only numbers: users' text arrives as images. */
export function createSceneGraph(composition: Composition, format: FilmFormat, frameCount: number) {
  const inputs: GraphInput[] = [];
  const addInput = (input: GraphInput) => `[${inputs.push(input) - 1}:v:0]`;

  function createLayerSource(layer: Layer, index: number): string {
    if (layer.type === 'text') return addInput(layer) + createStillFilters('yuva420p');
    const filters =
      layer.type === 'video'
        ? createVideoFilters(layer)
        : `${createStillFilters('yuv420p')},${createZoomFilter(layer.zoomDirection, frameCount)}`;
    return [
      `${addInput(layer)}${filters}[picture${index}]`,
      `${addInput({ image: layer.mask })}${createStillFilters('gray')}[mask${index}]`,
      `[picture${index}][mask${index}]alphamerge`,
    ].join(';');
  }

  const scroll = `crop=${format.width}:${format.height}:0:n*${composition.scrollPixelsPerFrame}`;
  const chains = [
    `${addInput({ image: composition.backdrop })}${createStillFilters('yuv420p')},${scroll}[canvas0]`,
  ];
  for (const [index, layer] of composition.layers.entries()) {
    const { fadeFilters, top } = createMotion(
      layer,
      format,
      composition.hasExit ? frameCount : null,
    );
    chains.push(
      `${[createLayerSource(layer, index), ...fadeFilters].join(',')}[layer${index}]`,
      `[canvas${index}][layer${index}]overlay=x=${layer.left}:y='${top}'[canvas${index + 1}]`,
    );
  }
  const colorTags = 'range=tv:colorspace=bt709:color_primaries=bt709:color_trc=bt709';
  chains.push(`[canvas${composition.layers.length}]setsar=1,setparams=${colorTags}`);
  return { inputs, filterGraph: chains.join(';') };
}
