import { mediaEndpoints } from '@everyroll/contract/media';

import type { Context } from '../../context';
import { getUser } from '../../services/accounts/users';
import { deleteMedia } from '../../services/media/media-deletion';
import { serializeMedia } from '../../services/media/media-serializer';
import { getMediaKey } from '../../services/media/storage-keys';
import type { Router } from '../router';
import { sendObject } from '../send-object';

export function registerMediaRoutes(router: Router, context: Context) {
  router.addRoute(mediaEndpoints.getMedia, async ({ caller }) => {
    const uploader = await getUser(context.database, caller.item.uploaderId);
    return serializeMedia(context, caller, caller.item, uploader.displayName);
  });
  router.addRoute(mediaEndpoints.deleteMedia, ({ caller }) => deleteMedia(context, caller));
  router.addRoute(mediaEndpoints.getPreview, ({ caller, reply }) =>
    sendObject(context.storage, reply, {
      key: getMediaKey(caller.item.id, 'preview'),
      contentType: 'image/jpeg',
    }),
  );
}
