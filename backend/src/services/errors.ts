/** A refusal that is sent to the client. `message` is shown to the user as it stands. */
export class RequestError extends Error {
  override name = 'RequestError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export class UnauthorizedError extends RequestError {
  constructor() {
    super(401, 'unauthorized', 'Please sign in to continue.');
  }
}

export class ForbiddenError extends RequestError {
  constructor(message: string) {
    super(403, 'forbidden', message);
  }
}

/** Also thrown for things that exist but that the caller may not see. */
export class NotFoundError extends RequestError {
  constructor(message = 'This is no longer available.') {
    super(404, 'not_found', message);
  }
}

export class ValidationError extends RequestError {
  constructor(message: string, code = 'invalid_input') {
    super(422, code, message);
  }
}

export class RateLimitError extends RequestError {
  constructor(readonly retryAfterSeconds: number) {
    super(429, 'rate_limited', 'Too many attempts. Please wait a few minutes and try again.');
  }
}
