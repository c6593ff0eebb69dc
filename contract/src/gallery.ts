import type { EndpointGroup } from './endpoint';
import { createPageSchema, idParamsSchema, pageQuerySchema } from './fields';
import { mediaSchema } from './media';

export const galleryEndpoints = {
  listMedia: {
    method: 'GET',
    path: '/events/:id/media',
    summary: "List an event's visible items, newest first",
    access: 'member',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(mediaSchema),
  },
} as const satisfies EndpointGroup;
