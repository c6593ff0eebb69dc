import type { Settings } from '../../settings/settings';
import type { Size } from '../imaging/imaging';

export const FRAME_RATE = 30;
export const ENCODING_TIMEOUT_MS = 15 * 60_000;

/** Layouts are defined at this size and scaled to the film's. */
export const DESIGN_SIZE = { width: 1080, height: 1920 };

/** Faster music is counted in half time, so that scenes stay long enough to be seen. */
const MAX_CUT_TEMPO_BPM = 130;

export interface FilmFormat extends Size {
  /** A whole number, so that cuts stay on the beat however many scenes are joined. */
  framesPerBeat: number;
  /** The playback speed, within 4% of 1, at which the soundtrack matches `framesPerBeat`. */
  tempoFactor: number;
}

export function createFilmFormat(
  settings: Pick<Settings, 'RECAP_FILM_WIDTH' | 'RECAP_SOUNDTRACK_BPM'>,
): FilmFormat {
  const { RECAP_FILM_WIDTH: width, RECAP_SOUNDTRACK_BPM: tempoBpm } = settings;
  const cutTempoBpm = tempoBpm > MAX_CUT_TEMPO_BPM ? tempoBpm / 2 : tempoBpm;
  const exactFramesPerBeat = (FRAME_RATE * 60) / cutTempoBpm;
  const framesPerBeat = Math.round(exactFramesPerBeat);
  return {
    width,
    height: (width * DESIGN_SIZE.height) / DESIGN_SIZE.width,
    framesPerBeat,
    tempoFactor: exactFramesPerBeat / framesPerBeat,
  };
}

export function getDurationSec(format: FilmFormat, beatCount: number): number {
  return (beatCount * format.framesPerBeat) / FRAME_RATE;
}

/** Converts a design length to pixels. 4:2:0 video needs even sizes and offsets. */
export function scaleLength(format: FilmFormat, designLength: number): number {
  return Math.max(2, 2 * Math.round((designLength * format.width) / DESIGN_SIZE.width / 2));
}
