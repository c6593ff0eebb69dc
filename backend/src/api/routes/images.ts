import { imageEndpoints } from '@everyroll/contract/images';
import { inviteEndpoints } from '@everyroll/contract/invites';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../../context';
import { ValidationError } from '../../services/errors';
import { getInvitedEvent } from '../../services/events/invites';
import { getAvatarModeration } from '../../services/images/image-moderation';
import { getAvatarObject, getCoverObject } from '../../services/images/image-objects';
import { createAvatarOwner, createCoverOwner } from '../../services/images/image-owners';
import { removeImage } from '../../services/images/image-removal';
import { submitImage } from '../../services/images/image-submission';
import type { Router } from '../router';
import { sendObject } from '../send-object';

const MULTIPART_LIMITS = { fileSize: 32 * 1024 ** 2, files: 1, fields: 5, fieldSize: 1000 };

async function readUploadedFile(request: FastifyRequest): Promise<Uint8Array> {
  const part = await request.file({ limits: MULTIPART_LIMITS });
  if (!part) throw new ValidationError('Attach the photo as "file".');
  return part.toBuffer();
}

export function registerImageRoutes(router: Router, context: Context) {
  router.addRoute(imageEndpoints.uploadCover, async ({ caller, request }) =>
    submitImage(
      context,
      caller,
      createCoverOwner(caller.event.id),
      await readUploadedFile(request),
    ),
  );
  router.addRoute(imageEndpoints.deleteCover, ({ caller }) =>
    removeImage(context, createCoverOwner(caller.event.id)),
  );
  router.addRoute(imageEndpoints.getCover, ({ caller, params, reply }) =>
    sendObject(context.storage, reply, getCoverObject(caller.event, params.imageId)),
  );
  router.addRoute(inviteEndpoints.getInviteCover, async ({ params, request, reply }) => {
    const event = await getInvitedEvent(context, params.code, request.ip);
    await sendObject(context.storage, reply, getCoverObject(event, params.imageId));
  });

  router.addRoute(imageEndpoints.uploadAvatar, async ({ caller, request }) =>
    submitImage(context, caller, createAvatarOwner(caller.userId), await readUploadedFile(request)),
  );
  router.addRoute(imageEndpoints.getAvatarStatus, async ({ caller }) => ({
    moderation: await getAvatarModeration(context, caller.userId),
  }));
  router.addRoute(imageEndpoints.deleteAvatar, ({ caller }) =>
    removeImage(context, createAvatarOwner(caller.userId)),
  );
  router.addRoute(imageEndpoints.getAvatar, async ({ caller, params, reply }) => {
    const avatar = await getAvatarObject(context, caller, params.id, params.imageId);
    await sendObject(context.storage, reply, avatar);
  });
}
