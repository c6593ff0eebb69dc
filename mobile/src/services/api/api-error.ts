import { errorBodySchema } from '@everyroll/contract/errors';

/** The server refused the request. `message` is fit to show. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** No response arrived, or it came from something else, such as a proxy or a captive portal. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

export function createResponseError(status: number, body: unknown): ApiError | NetworkError {
  const { data: errorBody } = errorBodySchema.safeParse(body);
  if (!errorBody) return new NetworkError(`Received HTTP ${status} without an API error body`);
  return new ApiError(status, errorBody.code, errorBody.message);
}

/** True for a 4xx response of the API, which a repeated request would get again. */
export function isClientError(error: unknown): boolean {
  return error instanceof ApiError && error.status < 500;
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}
