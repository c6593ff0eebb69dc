import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { idParamsSchema, idSchema, instantSchema } from './fields';
import { MEDIA_KINDS, mediaSchema } from './media';
import { MEDIA_SOURCES } from './rules/eligibility';

/** The error codes of a 409 that means "do not send this item again". */
export const DUPLICATE_MEDIA_CODE = 'duplicate_media';
export const DELETED_MEDIA_CODE = 'deleted_media';

const dimensionSchema = z.coerce.number<number | string>().int().min(0).max(1_000_000);

/** The multipart fields that precede `file`; also the keys of the tus `Upload-Metadata` header. */
export const uploadFieldsSchema = z.object({
  deviceAssetId: z
    .string()
    .min(1)
    .max(300)
    .refine((id) => !id.includes('\0'), 'Must not contain NUL'),
  capturedAt: instantSchema,
  kind: z.enum(MEDIA_KINDS),
  width: dimensionSchema,
  height: dimensionSchema,
  source: z.enum(MEDIA_SOURCES).default('auto'),
});
export type UploadFields = z.infer<typeof uploadFieldsSchema>;

export const TUS_VERSION = '1.0.0';
export const TUS_CHUNK_CONTENT_TYPE = 'application/offset+octet-stream';
/** Names the item in the last PATCH response and in later HEAD responses: the acknowledgement. */
export const MEDIA_ID_HEADER = 'everyroll-media-id';
/** The error code of the 409 that means "ask for the offset again". */
export const OFFSET_MISMATCH_CODE = 'offset_mismatch';

const resumableUploadEndpoint = {
  path: '/events/:id/uploads/:uploadId',
  access: 'member',
  params: idParamsSchema.extend({ uploadId: idSchema }),
} as const;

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
  createUpload: {
    method: 'POST',
    path: '/events/:id/uploads',
    summary: 'Start a resumable upload (tus 1.0), given Upload-Length and Upload-Metadata',
    access: 'member',
    params: idParamsSchema,
    successStatus: 201,
  },
  getUploadOffset: {
    ...resumableUploadEndpoint,
    method: 'HEAD',
    summary: 'Read the Upload-Offset at which a resumable upload continues',
  },
  appendToUpload: {
    ...resumableUploadEndpoint,
    method: 'PATCH',
    summary: 'Append bytes to a resumable upload at Upload-Offset',
  },
  cancelUpload: {
    ...resumableUploadEndpoint,
    method: 'DELETE',
    summary: 'Cancel a resumable upload',
  },
} as const satisfies EndpointGroup;
