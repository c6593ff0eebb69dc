import { encodeScene } from './scene-encoder';
import { encodeSoundtrack } from './soundtrack-encoder';

export const ffmpegFilmEncoder = { encodeScene, encodeSoundtrack };

/** Encodes the segments that `joinFilm` puts together. */
export type FilmEncoder = typeof ffmpegFilmEncoder;
