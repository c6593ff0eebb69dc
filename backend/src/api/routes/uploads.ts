import { uploadEndpoints, uploadFieldsSchema } from '@everyroll/contract/uploads';
import type { MultipartFields } from '@fastify/multipart';
import { mapValues } from 'es-toolkit';

import type { Context } from '../../context';
import { ValidationError } from '../../services/errors';
import { serializeMediaRow } from '../../services/media/media-serializer';
import { ingestMedia } from '../../services/uploads/ingest';
import { assertUploadAllowed } from '../../services/uploads/upload-checks';
import type { Router } from '../router';

/** Ingest applies the file size limit, which depends on the type that it detects. */
const MULTIPART_LIMITS = { fileSize: Infinity, fields: 20, fieldSize: 2000 };
/** An upper bound for the bytes of a multipart body that are not the file's. */
const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;

function getFieldValues(fields: MultipartFields) {
  return mapValues(fields, (field) => (field && 'value' in field ? field.value : undefined));
}

export function registerUploadRoutes(router: Router, context: Context) {
  router.addRoute(uploadEndpoints.uploadMedia, async ({ caller, request }) => {
    try {
      const part = await request.file({ limits: MULTIPART_LIMITS });
      if (!part) throw new ValidationError('Attach the photo or video as "file".');
      const fields = uploadFieldsSchema.parse(getFieldValues(part.fields));
      const bodyBytes = Number(request.headers['content-length'] ?? 0);
      const minimumBytes = Math.max(bodyBytes - MAX_MULTIPART_OVERHEAD_BYTES, 1);
      await assertUploadAllowed(context, caller, fields, minimumBytes);
      const item = await ingestMedia(context, caller, fields, part.file);
      return await serializeMediaRow(context, caller, item);
    } finally {
      // Many clients read a refusal only after they have sent the whole body, so it is drained.
      request.raw.unpipe().resume();
    }
  });
}
