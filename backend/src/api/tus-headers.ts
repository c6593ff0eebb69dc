import { MAX_VIDEO_BYTES } from '@everyroll/contract/limits';
import {
  MEDIA_ID_HEADER,
  TUS_VERSION,
  uploadFieldsSchema,
  type UploadFields,
} from '@everyroll/contract/uploads';
import { z } from 'zod';

import type { ResumableUploadRow } from '../db/schema/uploads';
import { getResumeOffset } from '../services/uploads/resumable-uploads';

export const TUS_DISCOVERY_HEADERS = {
  'tus-resumable': TUS_VERSION,
  'tus-version': TUS_VERSION,
  'tus-extension': 'creation,termination,expiration',
  'tus-max-size': MAX_VIDEO_BYTES,
};

const byteCountSchema = z
  .string()
  .regex(/^\d{1,15}$/, 'Expected a number of bytes')
  .transform(Number);

export const versionHeaderSchema = z.object({ 'tus-resumable': z.literal(TUS_VERSION) });

export const creationHeadersSchema = versionHeaderSchema.extend({
  'upload-length': byteCountSchema,
  'upload-metadata': z
    .string()
    .describe('The fields of the multipart upload, as "name base64" pairs.'),
});

export const chunkHeadersSchema = versionHeaderSchema.extend({ 'upload-offset': byteCountSchema });

export function parseUploadMetadata(header: string): UploadFields {
  const entries = header.split(',').map((pair) => {
    const [name, encodedValue = ''] = pair.trim().split(' ');
    return [name, Buffer.from(encodedValue, 'base64').toString()];
  });
  return uploadFieldsSchema.parse(Object.fromEntries(entries));
}

export function createProgressHeaders(upload: ResumableUploadRow) {
  return {
    'cache-control': 'no-store',
    'upload-offset': getResumeOffset(upload),
    'upload-length': upload.totalBytes,
    'upload-expires': upload.expiresAt.toUTCString(),
    'upload-metadata': Object.entries(upload.fields)
      .map(([name, value]) => `${name} ${Buffer.from(String(value)).toString('base64')}`)
      .join(),
    ...(upload.mediaId && { [MEDIA_ID_HEADER]: upload.mediaId }),
  };
}
