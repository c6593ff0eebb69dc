import { hash } from 'node:crypto';

import {
  ffmpegFilmEncoder,
  type FilmEncoder,
} from '@everyroll/backend/integrations/film/film-encoder';

/** The real encoder, which encodes each distinct plate, photo and soundtrack only once. */
export function createCachingFilmEncoder(): FilmEncoder {
  const segmentsByKey = new Map<string, Buffer>();

  async function encodeOnce(inputs: object[], encodeSegment: () => Promise<Buffer>) {
    const key = JSON.stringify(inputs);
    const segment = segmentsByKey.get(key) ?? (await encodeSegment());
    segmentsByKey.set(key, segment);
    return segment;
  }

  return {
    encodeSoundtrack: (soundtrack, format, signal) =>
      encodeOnce([soundtrack, format], () =>
        ffmpegFilmEncoder.encodeSoundtrack(soundtrack, format, signal),
      ),
    async encodeScene(scene, format, sources, signal) {
      const encodeSegment = () => ffmpegFilmEncoder.encodeScene(scene, format, sources, signal);
      if (scene.type === 'video') return encodeSegment();
      if (scene.type === 'plate') return encodeOnce([scene, format], encodeSegment);
      const items = await Promise.all(
        scene.items.map(async (item) => ({
          ...item,
          id: hash('sha1', await sources.readPreview(item.id)),
        })),
      );
      return encodeOnce([{ ...scene, items }, format], encodeSegment);
    },
  };
}
