import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ZodError } from 'zod';

import { isForeignKeyViolation, isTransientDatabaseError } from '../db/database-errors';
import { NotFoundError, RateLimitError, RequestError, ValidationError } from '../services/errors';

const OUTAGE_RETRY_AFTER_SECONDS = 5;

/** The schemas' own messages are whole sentences; Zod's defaults need the field's name. */
function createValidationError(fieldName: string, message: string): ValidationError {
  if (message.endsWith('.')) return new ValidationError(message);
  return new ValidationError(`Check ${fieldName ? `"${fieldName}"` : 'the request'}. ${message}.`);
}

/** Returns null for an error that the client did not cause. */
export function toRequestError(error: unknown): RequestError | null {
  if (error instanceof RequestError) return error;
  // The event, item or account was deleted after the request passed the access gate.
  if (isForeignKeyViolation(error)) return new NotFoundError();
  if (error instanceof ZodError && error.issues[0]) {
    return createValidationError(error.issues[0].path.join('.'), error.issues[0].message);
  }
  const { statusCode = 500, validationContext } = error as FastifyError;
  if (validationContext === 'params') return new NotFoundError();
  if (hasZodFastifySchemaValidationErrors(error) && error.validation[0]) {
    const { instancePath, message = '' } = error.validation[0];
    return createValidationError(instancePath.slice(1), message);
  }
  if (statusCode === 413) return new RequestError(413, 'too_large', 'This is too large to send.');
  if (statusCode < 500)
    return new ValidationError('The request could not be read.', 'malformed_request');
  return null;
}

/** Logs `error` unless the client caused it, sets Retry-After, and returns what to answer. */
export function prepareErrorResponse(error: unknown, reply: FastifyReply): RequestError {
  if (error instanceof RateLimitError) reply.header('retry-after', error.retryAfterSeconds);
  const requestError = toRequestError(error);
  if (requestError) return requestError;
  if (isTransientDatabaseError(error)) {
    reply.log.warn({ err: error }, 'Request failed because the database is unavailable');
    reply.header('retry-after', OUTAGE_RETRY_AFTER_SECONDS);
    return new RequestError(
      503,
      'unavailable',
      'The server is busy. Please try again in a moment.',
    );
  }
  reply.log.error({ err: error }, 'Request failed');
  return new RequestError(500, 'internal_error', 'Something went wrong. Please try again.');
}

export function handleError(error: unknown, _request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message } = prepareErrorResponse(error, reply);
  return reply
    .code(status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({ code, message });
}
