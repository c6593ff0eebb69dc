import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { idParamsSchema, idSchema } from './fields';

export const MAX_SELECTED_ITEM_COUNT = 25_000;

/** An item must match every field that is given; an empty scope is the whole album. */
const exportScopeSchema = z
  .strictObject({
    subEvent: idSchema,
    folder: idSchema,
    person: idSchema,
    mediaIds: z
      .array(idSchema)
      .max(MAX_SELECTED_ITEM_COUNT, 'Select fewer photos, or download the whole album.'),
  })
  .partial();
export type ExportScope = z.infer<typeof exportScopeSchema>;

const albumExportSchema = z.object({
  /** A path signed for the caller's session. */
  url: z.string(),
  fileName: z.string(),
  itemCount: z.int(),
  /** The total size of the originals, which approximates that of the archive. */
  bytes: z.int(),
});
export type AlbumExport = z.infer<typeof albumExportSchema>;

export const exportEndpoints = {
  createExport: {
    method: 'POST',
    path: '/events/:id/exports',
    summary: 'Create a link to a ZIP of originals',
    access: 'member',
    params: idParamsSchema,
    body: exportScopeSchema,
    response: albumExportSchema,
    successStatus: 201,
  },
  downloadExport: {
    method: 'GET',
    path: '/events/:id/exports/:exportId',
    summary: 'Stream a ZIP of originals',
    access: 'member',
    acceptsSignedLink: true,
    params: idParamsSchema.extend({ exportId: idSchema }),
  },
} as const satisfies EndpointGroup;
