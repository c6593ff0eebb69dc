import { pageEndpoints } from '@everyroll/contract/pages';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../../context';
import { createAlbumPage } from '../../pages/AlbumPage';
import { renderTiles } from '../../pages/AlbumTiles';
import { loadPageAssets } from '../../pages/assets';
import { createPageFormatters } from '../../pages/formatters';
import { createInvitePage } from '../../pages/InvitePage';
import { createTableCardPage } from '../../pages/TableCardPage';
import { createWallPage } from '../../pages/WallPage';
import { NotFoundError } from '../../services/errors';
import { getInvitedEvent, getInvitePreview } from '../../services/events/invites';
import { getAlbumOutline, listBlockItems } from '../../services/sharing/album-outline';
import {
  getAndroidAssociation,
  getAppleAssociation,
} from '../../services/sharing/app-associations';
import { createInviteDisplay } from '../../services/sharing/invite-display';
import { getPublicEvent } from '../../services/sharing/public-album';
import { getWallBySlug } from '../../services/sharing/wall';
import { registerCompression } from '../compression';
import type { Router } from '../router';
import {
  addUnlistedHeaders,
  getRequestLocale,
  handlePageError,
  sendHtml,
  sendPage,
} from '../send-page';

export async function registerPageRoutes(router: Router, context: Context, scope: FastifyInstance) {
  const { settings } = context;
  await registerCompression(scope);
  addUnlistedHeaders(scope);
  scope.setErrorHandler(handlePageError);

  router.addRoute(pageEndpoints.getInvitePage, async ({ params, request, reply }) => {
    const invite = await getInvitePreview(context, params.code, request.ip);
    const formatters = createPageFormatters(getRequestLocale(request), invite.timeZone);
    await sendPage(reply, createInvitePage({ invite, formatters, settings }));
  });
  router.addRoute(pageEndpoints.getTableCardPage, async ({ params, request, reply }) => {
    const event = await getInvitedEvent(context, params.code, request.ip);
    const formatters = createPageFormatters(getRequestLocale(request), event.timeZone);
    const invite = await createInviteDisplay(context, event);
    await sendPage(reply, createTableCardPage({ event, invite, formatters, settings }));
  });
  router.addRoute(pageEndpoints.getAlbumPage, async ({ params, request, reply }) => {
    const event = await getPublicEvent(context, params.slug);
    const formatters = createPageFormatters(getRequestLocale(request), event.timeZone);
    const outline = await getAlbumOutline(context, event);
    await sendPage(reply, createAlbumPage({ event, outline, formatters, settings }));
  });
  router.addRoute(pageEndpoints.getAlbumTiles, async ({ params, query, request, reply }) => {
    const event = await getPublicEvent(context, params.slug);
    const formatters = createPageFormatters(getRequestLocale(request), event.timeZone);
    const items = await listBlockItems(context, event, query);
    await sendHtml(reply, renderTiles({ items, formatters }));
  });
  router.addRoute(pageEndpoints.getWallPage, async ({ params: { slug }, reply }) => {
    const { event } = await getWallBySlug(context, slug);
    await sendPage(reply, createWallPage({ title: event.title, slug }));
  });

  router.addRoute(pageEndpoints.getPageAsset, async ({ params, reply }) => {
    const { files } = await loadPageAssets();
    const file = files.find(({ fileName }) => fileName === params.fileName);
    if (!file) throw new NotFoundError();
    await reply
      .type(file.contentType)
      .header('cache-control', 'public, max-age=31536000, immutable')
      .send(Buffer.from(file.base64Content, 'base64'));
  });
  router.addRoute(pageEndpoints.getAppleAssociation, () => getAppleAssociation(settings));
  router.addRoute(pageEndpoints.getAndroidAssociation, () => getAndroidAssociation(settings));
}
