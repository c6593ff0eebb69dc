import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { idParamsSchema, idSchema } from './fields';
import { slugParamsSchema } from './public-album';

const wallFieldsSchema = z.object({
  /** Whether the wall shows the current invite, so that everyone who sees it can join. */
  showsInvite: z.boolean(),
});
export type WallFields = z.infer<typeof wallFieldsSchema>;

const wallSchema = wallFieldsSchema.extend({ url: z.string() });
export type Wall = z.infer<typeof wallSchema>;

const wallPlaylistSchema = z.object({
  title: z.string(),
  /** The latest arrivals, newest first. A wall must not show any other photo. */
  photoUrls: z.array(z.string()),
  invite: z.object({ code: z.string(), qrCodeUrl: z.string() }).nullable(),
});
export type WallPlaylist = z.infer<typeof wallPlaylistSchema>;

const hostEndpoint = {
  path: '/events/:id/wall',
  access: 'cohost',
  params: idParamsSchema,
} as const;

export const wallEndpoints = {
  getWall: {
    ...hostEndpoint,
    method: 'GET',
    summary: "Read the live wall's link and options",
    response: z.object({ wall: wallSchema.nullable() }),
  },
  saveWall: {
    ...hostEndpoint,
    method: 'PUT',
    summary: 'Create the live wall, or change its options and keep its link',
    body: wallFieldsSchema,
    response: wallSchema,
  },
  deleteWall: { ...hostEndpoint, method: 'DELETE', summary: "Revoke the live wall's link" },
  getWallPlaylist: {
    method: 'GET',
    path: '/walls/:slug/playlist',
    summary: 'Read everything that a live wall may show now',
    access: 'anyone',
    params: slugParamsSchema,
    response: wallPlaylistSchema,
  },
  getWallPhoto: {
    method: 'GET',
    path: '/walls/:slug/photos/:mediaId',
    summary: 'Download the preview of a photo on a live wall',
    access: 'anyone',
    params: slugParamsSchema.extend({ mediaId: idSchema }),
  },
} as const satisfies EndpointGroup;
