import { mediaEndpoints } from '@everyroll/contract/media';

import type { Context } from '../../context';
import { deleteMedia } from '../../services/media/media-deletion';
import { getCallerOriginalObject, getRenditionObject } from '../../services/media/media-objects';
import { serializeMediaRow } from '../../services/media/media-serializer';
import type { Router } from '../router';
import { sendObject } from '../send-object';

export function registerMediaRoutes(router: Router, context: Context) {
  router.addRoute(mediaEndpoints.getMedia, ({ caller }) =>
    serializeMediaRow(context, caller, caller.item),
  );
  router.addRoute(mediaEndpoints.deleteMedia, ({ caller }) => deleteMedia(context, caller));
  router.addRoute(mediaEndpoints.getThumbnail, ({ caller, reply }) =>
    sendObject(context.storage, reply, getRenditionObject(caller.item.id, 'thumbnail')),
  );
  router.addRoute(mediaEndpoints.getPreview, ({ caller, reply }) =>
    sendObject(context.storage, reply, getRenditionObject(caller.item.id, 'preview')),
  );
  router.addRoute(mediaEndpoints.getVideo, ({ caller, reply }) =>
    sendObject(context.storage, reply, getRenditionObject(caller.item.id, 'video')),
  );
  router.addRoute(mediaEndpoints.getOriginal, async ({ caller, reply }) =>
    sendObject(context.storage, reply, await getCallerOriginalObject(context, caller)),
  );
}
