import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { createPageSchema, idSchema, pageQuerySchema } from './fields';
import { mediaSchema } from './media';

/** The unguessable part of a link that needs no session. */
export const slugParamsSchema = z.object({ slug: z.string().regex(/^[\w-]{1,64}$/) });

/**
 * An allow-list: nothing here may identify a person. That rules out originals, whose metadata can
 * name their author.
 */
const publicItemSchema = mediaSchema.pick({
  id: true,
  kind: true,
  capturedAt: true,
  subEventId: true,
  width: true,
  height: true,
  durationSec: true,
  thumbhash: true,
  thumbUrl: true,
  previewUrl: true,
  videoUrl: true,
});
export type PublicItem = z.infer<typeof publicItemSchema>;

const publicEndpoint = { method: 'GET', access: 'anyone', params: slugParamsSchema } as const;
const fileEndpoint = { ...publicEndpoint, params: slugParamsSchema.extend({ mediaId: idSchema }) };

export const publicAlbumEndpoints = {
  listPublicMedia: {
    ...publicEndpoint,
    path: '/public/:slug/media',
    summary: "List a public album's items, oldest first",
    query: pageQuerySchema,
    response: createPageSchema(publicItemSchema),
  },
  getPublicThumbnail: {
    ...fileEndpoint,
    path: '/public/:slug/media/:mediaId/thumb',
    summary: "Download a public item's thumbnail",
  },
  getPublicPreview: {
    ...fileEndpoint,
    path: '/public/:slug/media/:mediaId/preview',
    summary: "Download a public item's preview or poster",
  },
  getPublicVideo: {
    ...fileEndpoint,
    path: '/public/:slug/media/:mediaId/video',
    summary: "Stream a public video's playable rendition",
  },
  getPublicCover: {
    ...publicEndpoint,
    path: '/public/:slug/covers/:imageId',
    summary: "Download a public album's cover",
    params: slugParamsSchema.extend({ imageId: idSchema }),
  },
  getPublicRecap: {
    ...publicEndpoint,
    path: '/public/:slug/recap',
    summary: 'Stream the group recap, if all of its items are public',
  },
} as const satisfies EndpointGroup;
