import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { idSchema, pageQuerySchema } from './fields';
import { slugParamsSchema } from './public-album';

/** The items of one section that follow the cursor `after`, up to and including `until`. */
const blockRangeSchema = z.object({
  subEvent: idSchema.optional().describe('Absent for the items outside every sub-event'),
  after: pageQuerySchema.shape.cursor,
  until: pageQuerySchema.shape.cursor,
});
export type BlockRange = z.infer<typeof blockRangeSchema>;

const openEndpoint = { method: 'GET', access: 'anyone' } as const;
const codeParamsSchema = z.object({ code: z.string() });

export const pageEndpoints = {
  getInvitePage: {
    ...openEndpoint,
    path: '/j/:code',
    summary: "An invite's page",
    params: codeParamsSchema,
  },
  // Not below /j/, because phones open those links in the app.
  getTableCardPage: {
    ...openEndpoint,
    path: '/card/:code',
    summary: "A printable card with an invite's QR code",
    params: codeParamsSchema,
  },
  getAlbumPage: {
    ...openEndpoint,
    path: '/p/:slug',
    summary: "A public album's page",
    params: slugParamsSchema,
  },
  getAlbumTiles: {
    ...openEndpoint,
    path: '/p/:slug/tiles',
    summary: "The HTML of one block of a public album's grid",
    params: slugParamsSchema,
    query: blockRangeSchema,
  },
  getWallPage: {
    ...openEndpoint,
    path: '/w/:slug',
    summary: "A live wall's page",
    params: slugParamsSchema,
  },
  getPageAsset: {
    ...openEndpoint,
    path: '/assets/:fileName',
    summary: 'A stylesheet, script, font or icon of the pages',
    params: z.object({ fileName: z.string() }),
  },
  getAppleAssociation: {
    ...openEndpoint,
    path: '/.well-known/apple-app-site-association',
    summary: 'Lets the iOS app open invite links',
    response: z.looseObject({}),
  },
  getAndroidAssociation: {
    ...openEndpoint,
    path: '/.well-known/assetlinks.json',
    summary: 'Lets the Android app open invite links',
    response: z.array(z.looseObject({})),
  },
} as const satisfies EndpointGroup;
