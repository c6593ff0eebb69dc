import { publicAlbumEndpoints } from '@everyroll/contract/public-album';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../../context';
import { NotFoundError } from '../../services/errors';
import { getCoverObject } from '../../services/images/image-objects';
import { getPublicRecapObject } from '../../services/recaps/public-recap';
import { getPublicEvent, listPublicItems } from '../../services/sharing/public-album';
import { getShareableRendition } from '../../services/sharing/shareable-items';
import { registerCompression } from '../compression';
import type { Router } from '../router';
import { sendObject } from '../send-object';
import { addUnlistedHeaders } from '../send-page';

const RENDITION_ENDPOINTS = [
  [publicAlbumEndpoints.getPublicThumbnail, 'thumbnail'],
  [publicAlbumEndpoints.getPublicPreview, 'preview'],
  [publicAlbumEndpoints.getPublicVideo, 'video'],
] as const;

export async function registerPublicAlbumRoutes(
  router: Router,
  context: Context,
  scope: FastifyInstance,
) {
  await registerCompression(scope);
  addUnlistedHeaders(scope);

  router.addRoute(publicAlbumEndpoints.listPublicMedia, async ({ params, query }) =>
    listPublicItems(context, await getPublicEvent(context, params.slug), query),
  );
  for (const [endpoint, rendition] of RENDITION_ENDPOINTS) {
    router.addRoute(endpoint, async ({ params, reply }) => {
      const event = await getPublicEvent(context, params.slug);
      const object = await getShareableRendition(context, event.id, params.mediaId, rendition);
      await sendObject(context.storage, reply, object);
    });
  }
  router.addRoute(publicAlbumEndpoints.getPublicCover, async ({ params, reply }) => {
    const event = await getPublicEvent(context, params.slug);
    await sendObject(context.storage, reply, getCoverObject(event, params.imageId));
  });
  router.addRoute(publicAlbumEndpoints.getPublicRecap, async ({ params, reply }) => {
    const event = await getPublicEvent(context, params.slug);
    const film = await getPublicRecapObject(context, event.id);
    if (!film) throw new NotFoundError();
    await sendObject(context.storage, reply, film);
  });
}
