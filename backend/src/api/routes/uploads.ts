import { uploadEndpoints, uploadFieldsSchema } from '@everyroll/contract/uploads';
import type { MultipartFile } from '@fastify/multipart';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';

import type { Context } from '../../context';
import { ValidationError } from '../../services/errors';
import { serializeMediaRow } from '../../services/media/media-serializer';
import { ingestMedia } from '../../services/uploads/ingest';
import { assertUploadAllowed } from '../../services/uploads/upload-checks';
import type { RouteInput, Router } from '../router';
import { describeRequest, receiveUploadBody } from '../upload-requests';

/** Ingest applies the file size limit, which depends on the type that it detects. */
const MULTIPART_LIMITS = { fileSize: Infinity, fields: 20, fieldSize: 2000 };
/** An upper bound for the bytes of a multipart body that are not the file's. */
const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;

const MULTIPART_DESCRIPTION = describeRequest({
  consumes: ['multipart/form-data'],
  body: uploadFieldsSchema.extend({ file: z.file().describe('The last part of the body.') }),
});

class MalformedFormError extends ValidationError {
  constructor() {
    super('Send a complete multipart form: the fields, then "file".', 'malformed_request');
  }
}

function parseFields({ fields }: MultipartFile) {
  const values = mapValues(fields, (field) =>
    field && 'value' in field ? field.value : undefined,
  );
  return uploadFieldsSchema.parse(values);
}

async function* readFileContent({ file }: MultipartFile): AsyncGenerator<Uint8Array> {
  try {
    yield* file;
  } catch {
    throw new MalformedFormError();
  }
}

async function receiveForm(
  context: Context,
  { caller, request }: RouteInput<typeof uploadEndpoints.uploadMedia>,
) {
  const part = await request.file({ limits: MULTIPART_LIMITS }).catch(() => undefined);
  if (!part) throw new MalformedFormError();
  const fields = parseFields(part);
  const bodyBytes = Number(request.headers['content-length'] ?? 0);
  const minimumBytes = Math.max(bodyBytes - MAX_MULTIPART_OVERHEAD_BYTES, 1);
  await assertUploadAllowed(context, caller, fields, minimumBytes);
  const item = await ingestMedia(context, { caller, fields, body: readFileContent(part) });
  return serializeMediaRow(context, caller, item);
}

export function registerUploadRoutes(router: Router, context: Context) {
  router.addRoute(
    uploadEndpoints.uploadMedia,
    (input) => receiveUploadBody(input.request, () => receiveForm(context, input)),
    MULTIPART_DESCRIPTION,
  );
}
