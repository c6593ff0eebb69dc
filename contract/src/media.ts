import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { idParamsSchema, idSchema, instantSchema } from './fields';

export const MEDIA_KINDS = ['photo', 'video'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MEDIA_STATES = ['uploading', 'processing', 'visible', 'hidden', 'deleted'] as const;
export const MODERATION_STATES = ['pending', 'ok', 'blocked'] as const;
export const REVIEW_STATES = ['requested', 'allowed', 'rejected'] as const;

export const mediaSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  uploaderId: idSchema,
  uploaderName: z.string(),
  kind: z.enum(MEDIA_KINDS),
  capturedAt: instantSchema,
  subEventId: idSchema.nullable(),
  /** The size as displayed. */
  width: z.int(),
  height: z.int(),
  durationSec: z.number().nullable(),
  bytes: z.int(),
  mimeType: z.string(),
  deviceAssetId: z.string(),
  state: z.enum(MEDIA_STATES),
  moderation: z.enum(MODERATION_STATES),
  isOutsideWindow: z.boolean(),
  /** The user-facing reason why the file could not be processed. */
  failureMessage: z.string().nullable(),
  /** The hosts' review of a blocked item; null until its uploader asks for one. */
  review: z.enum(REVIEW_STATES).nullable(),
  hashtags: z.array(z.string()),
  qualityScore: z.number().nullable(),
  heartCount: z.int(),
  /** Base64. */
  thumbhash: z.string().nullable(),
  /** Paths that need the bearer header. */
  storagePath: z.string(),
  thumbPath: z.string(),
  /** Paths signed for the caller's session, for image and video elements. */
  thumbUrl: z.string(),
  previewUrl: z.string(),
  originalUrl: z.string(),
  videoUrl: z.string().nullable(),
});
export type Media = z.infer<typeof mediaSchema>;

const fileEndpoint = {
  method: 'GET',
  access: 'media',
  acceptsSignedLink: true,
  params: idParamsSchema,
} as const;

export const mediaEndpoints = {
  getMedia: {
    method: 'GET',
    path: '/media/:id',
    summary: 'Read an item',
    access: 'media',
    params: idParamsSchema,
    response: mediaSchema,
  },
  deleteMedia: {
    method: 'DELETE',
    path: '/media/:id',
    summary: 'Delete an item for everyone',
    access: 'media',
    params: idParamsSchema,
  },
  getThumbnail: { ...fileEndpoint, path: '/media/:id/thumb', summary: 'Download the thumbnail' },
  getPreview: {
    ...fileEndpoint,
    path: '/media/:id/preview',
    summary: 'Download the preview or poster',
  },
  getOriginal: { ...fileEndpoint, path: '/media/:id/original', summary: 'Download the original' },
  getVideo: { ...fileEndpoint, path: '/media/:id/video', summary: 'Stream the playable rendition' },
} as const satisfies EndpointGroup;
