import { wallEndpoints } from '@everyroll/contract/wall';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../../context';
import { getShareableRendition } from '../../services/sharing/shareable-items';
import {
  deleteWall,
  findWall,
  getWallBySlug,
  getWallPlaylist,
  saveWall,
} from '../../services/sharing/wall';
import { registerCompression } from '../compression';
import type { Router } from '../router';
import { sendObject } from '../send-object';
import { addUnlistedHeaders } from '../send-page';

export async function registerWallRoutes(router: Router, context: Context, scope: FastifyInstance) {
  await registerCompression(scope);
  addUnlistedHeaders(scope);

  router.addRoute(wallEndpoints.getWall, async ({ caller }) => ({
    wall: await findWall(context, caller),
  }));
  router.addRoute(wallEndpoints.saveWall, ({ caller, body }) => saveWall(context, caller, body));
  router.addRoute(wallEndpoints.deleteWall, ({ caller }) => deleteWall(context, caller));
  router.addRoute(wallEndpoints.getWallPlaylist, ({ params }) =>
    getWallPlaylist(context, params.slug),
  );
  router.addRoute(wallEndpoints.getWallPhoto, async ({ params, reply }) => {
    const { event } = await getWallBySlug(context, params.slug);
    const photo = await getShareableRendition(context, event.id, params.mediaId, 'preview');
    await sendObject(context.storage, reply, photo);
  });
}
