import type { FastifyRequest, FastifySchema, RouteShorthandOptions } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { throwUploadError } from '../services/uploads/upload-errors';

/** A phone that loses its network never closes the connection. */
const BODY_IDLE_TIMEOUT_MS = 120_000;

/** Runs `operation`, which streams the body of `request`. */
export async function receiveUploadBody<T>(
  request: FastifyRequest,
  operation: () => Promise<T>,
): Promise<T> {
  const { socket } = request.raw;
  socket.setTimeout(BODY_IDLE_TIMEOUT_MS);
  const clearIdleTimeout = () => socket.setTimeout(0);
  request.raw.once('end', clearIdleTimeout);
  try {
    return await operation().catch(throwUploadError);
  } finally {
    // Many clients read a refusal only after they have sent the whole body, so it is drained.
    request.raw.off('end', clearIdleTimeout).unpipe().resume();
  }
}

/** Adds request parts that the handler parses itself to the route's OpenAPI description. */
export function describeRequest(parts: FastifySchema): RouteShorthandOptions {
  return {
    config: {
      swaggerTransform: (route) =>
        jsonSchemaTransform({ ...route, schema: { ...route.schema, ...parts } }),
    },
  };
}
