import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { idParamsSchema, idSchema } from './fields';

/** The longest edge, in pixels, at which each kind of image is stored. */
export const IMAGE_MAX_EDGES = { cover: 1920, avatar: 512 };

export const UNAPPROVED_IMAGE_STATES = ['pending', 'blocked'] as const;

/** Why the latest upload is not shown; null if there is none or it passed moderation. */
export const imageModerationSchema = z.enum(UNAPPROVED_IMAGE_STATES).nullable();
export type ImageModeration = z.infer<typeof imageModerationSchema>;

const imageStatusSchema = z.object({ moderation: imageModerationSchema });
const imageParamsSchema = idParamsSchema.extend({ imageId: idSchema });

export const imageEndpoints = {
  uploadCover: {
    method: 'POST',
    path: '/events/:id/cover',
    summary: "Submit an event's cover for moderation, as the multipart field `file`",
    access: 'cohost',
    params: idParamsSchema,
    response: imageStatusSchema,
    successStatus: 202,
  },
  deleteCover: {
    method: 'DELETE',
    path: '/events/:id/cover',
    summary: "Remove an event's cover",
    access: 'cohost',
    params: idParamsSchema,
  },
  getCover: {
    method: 'GET',
    path: '/events/:id/covers/:imageId',
    summary: "Download an event's cover",
    access: 'member',
    acceptsSignedLink: true,
    params: imageParamsSchema,
  },
  uploadAvatar: {
    method: 'POST',
    path: '/me/avatar',
    summary: "Submit the caller's avatar for moderation, as the multipart field `file`",
    access: 'user',
    response: imageStatusSchema,
    successStatus: 202,
  },
  getAvatarStatus: {
    method: 'GET',
    path: '/me/avatar',
    summary: "Read the moderation state of the caller's latest avatar",
    access: 'user',
    response: imageStatusSchema,
  },
  deleteAvatar: {
    method: 'DELETE',
    path: '/me/avatar',
    summary: "Remove the caller's avatar",
    access: 'user',
  },
  getAvatar: {
    method: 'GET',
    path: '/users/:id/avatars/:imageId',
    summary: 'Download the avatar of the caller or of someone who shares an event with them',
    access: 'user',
    acceptsSignedLink: true,
    params: imageParamsSchema,
  },
} as const satisfies EndpointGroup;
