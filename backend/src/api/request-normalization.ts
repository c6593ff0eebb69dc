import { TUS_CHUNK_CONTENT_TYPE } from '@everyroll/contract/uploads';
import { omitBy } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';

/** Accepts the ways in which HTTP clients send "nothing", on all routes of `scope`. */
export function addNormalizationHooks(scope: FastifyInstance): void {
  // Many clients set a content type on every request, and Fastify refuses one without a body.
  scope.addHook('onRequest', ({ headers }, _reply, done) => {
    const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
    const isChunk = headers['content-type'] === TUS_CHUNK_CONTENT_TYPE;
    if (!hasBody && !isChunk) delete headers['content-type'];
    done();
  });
  scope.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    request.query = omitBy(request.query as Record<string, unknown>, (value) => value === '');
    done();
  });
}
