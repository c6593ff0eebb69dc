import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { idParamsSchema, idSchema } from './fields';

export const MAX_PENDING_UPLOAD_COUNT = 100_000;

const pendingUploadsSchema = z.object({ itemCount: z.int(), deviceCount: z.int() });
export type PendingUploads = z.infer<typeof pendingUploadsSchema>;

const pendingUploadReportSchema = z.object({
  installationId: idSchema,
  itemCount: z.int().min(0).max(MAX_PENDING_UPLOAD_COUNT),
});
export type PendingUploadReport = z.infer<typeof pendingUploadReportSchema>;

export const pendingUploadEndpoints = {
  getPendingUploads: {
    method: 'GET',
    path: '/events/:id/pending-uploads',
    summary: "Count the items that members' devices have queued for an event",
    access: 'member',
    params: idParamsSchema,
    response: pendingUploadsSchema,
  },
  reportPendingUploads: {
    method: 'PUT',
    path: '/events/:id/pending-uploads',
    summary: 'Report how many items this installation has queued for an event',
    access: 'member',
    params: idParamsSchema,
    body: pendingUploadReportSchema,
  },
} as const satisfies EndpointGroup;
