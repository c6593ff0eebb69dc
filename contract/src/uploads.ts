import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { idParamsSchema, instantSchema } from './fields';
import { MEDIA_KINDS, mediaSchema } from './media';
import { MEDIA_SOURCES } from './rules/eligibility';

/** The error codes of a 409 that means "do not send this item again". */
export const DUPLICATE_MEDIA_CODE = 'duplicate_media';
export const DELETED_MEDIA_CODE = 'deleted_media';

const dimensionSchema = z.coerce.number<number | string>().int().min(0).max(1_000_000);

/** The multipart fields that precede `file`; also the keys of the tus `Upload-Metadata` header. */
export const uploadFieldsSchema = z.object({
  deviceAssetId: z.string().min(1).max(300),
  capturedAt: instantSchema,
  kind: z.enum(MEDIA_KINDS),
  width: dimensionSchema,
  height: dimensionSchema,
  source: z.enum(MEDIA_SOURCES).default('auto'),
});
export type UploadFields = z.infer<typeof uploadFieldsSchema>;

export const uploadEndpoints = {
  uploadMedia: {
    method: 'POST',
    path: '/events/:id/media',
    summary: 'Upload a photo or video as multipart/form-data',
    access: 'member',
    params: idParamsSchema,
    response: mediaSchema,
    successStatus: 201,
  },
} as const satisfies EndpointGroup;
