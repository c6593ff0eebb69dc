import { buildPath } from '@everyroll/contract/endpoint';
import { TUS_CHUNK_CONTENT_TYPE, TUS_VERSION, uploadEndpoints } from '@everyroll/contract/uploads';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { Context } from '../../context';
import { RequestError } from '../../services/errors';
import {
  appendToUpload,
  cancelUpload,
  createUpload,
  getUpload,
} from '../../services/uploads/resumable-uploads';
import type { Router } from '../router';
import {
  chunkHeadersSchema,
  createProgressHeaders,
  creationHeadersSchema,
  parseUploadMetadata,
  TUS_DISCOVERY_HEADERS,
  versionHeaderSchema,
} from '../tus-headers';
import { describeRequest, receiveUploadBody } from '../upload-requests';

/** Ends normally when the connection is cut, so that the bytes that did arrive are kept. */
async function* readAvailableBody({ raw }: FastifyRequest): AsyncGenerator<Uint8Array> {
  try {
    yield* raw.iterator({ destroyOnReturn: false });
  } catch (error) {
    if (!raw.destroyed) throw error;
  }
}

function configureProtocol(scope: FastifyInstance) {
  // Chunks are streamed, and HTTP clients give the other requests' empty bodies arbitrary types.
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', (_request, _body, done) => done(null));

  scope.addHook('onRequest', async (_request, reply) => {
    reply.headers(TUS_DISCOVERY_HEADERS);
  });
  scope.addHook('preHandler', ({ method, headers }, _reply, done) => {
    if (method === 'OPTIONS' || versionHeaderSchema.safeParse(headers).success) return done();
    done(new RequestError(412, 'unsupported_version', `Send "Tus-Resumable: ${TUS_VERSION}".`));
  });
  // The CORS plugin would otherwise answer the discovery request without the protocol's headers.
  scope.options(
    uploadEndpoints.createUpload.path,
    { schema: { hide: true }, config: { cors: { preflightContinue: true } } },
    (_request, reply) => reply.code(204).send(),
  );
}

export function registerResumableUploadRoutes(
  router: Router,
  context: Context,
  scope: FastifyInstance,
) {
  configureProtocol(scope);

  router.addRoute(
    uploadEndpoints.createUpload,
    async ({ caller, params, request, reply }) => {
      const headers = creationHeadersSchema.parse(request.headers);
      const fields = parseUploadMetadata(headers['upload-metadata']);
      const upload = await createUpload(context, caller, fields, headers['upload-length']);
      const location = buildPath(uploadEndpoints.appendToUpload.path, {
        ...params,
        uploadId: upload.id,
      });
      reply.headers({ location, ...createProgressHeaders(upload) });
    },
    describeRequest({ headers: creationHeadersSchema }),
  );

  router.addRoute(
    uploadEndpoints.getUploadOffset,
    async ({ caller, params, reply }) => {
      reply.headers(createProgressHeaders(await getUpload(context, caller, params.uploadId)));
    },
    describeRequest({ headers: versionHeaderSchema }),
  );

  router.addRoute(
    uploadEndpoints.appendToUpload,
    async ({ caller, params, request, reply }) => {
      if (request.headers['content-type'] !== TUS_CHUNK_CONTENT_TYPE) {
        throw new RequestError(
          415,
          'malformed_request',
          `Send chunks as ${TUS_CHUNK_CONTENT_TYPE}.`,
        );
      }
      const offset = chunkHeadersSchema.parse(request.headers)['upload-offset'];
      const chunk = { uploadId: params.uploadId, offset, body: readAvailableBody(request) };
      const upload = await receiveUploadBody(request, () => appendToUpload(context, caller, chunk));
      reply.headers(createProgressHeaders(upload));
    },
    describeRequest({
      headers: chunkHeadersSchema,
      consumes: [TUS_CHUNK_CONTENT_TYPE],
      body: z.file(),
    }),
  );

  router.addRoute(
    uploadEndpoints.cancelUpload,
    ({ caller, params }) => cancelUpload(context, caller, params.uploadId),
    describeRequest({ headers: versionHeaderSchema }),
  );
}
