import { AwsV4Signer } from 'aws4fetch';
import { retry } from 'es-toolkit';

const RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 50;
/** Stores answer with these under load, and expect the client to repeat its request. */
const TRANSIENT_STATUSES = [429, 500, 502, 503, 504];

export interface S3Options {
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface S3Request {
  method: 'GET' | 'HEAD' | 'PUT' | 'DELETE';
  key: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  /** Called for each attempt, because a stream can be sent only once. */
  createBody?: () => Uint8Array | AsyncIterable<Uint8Array>;
}

class S3ResponseError extends Error {
  override name = 'S3ResponseError';
  readonly code?: string;

  constructor(
    { method, key }: S3Request,
    readonly status: number,
    description: string,
  ) {
    super(`S3 ${method} /${key} failed with ${status}: ${description}`);
    if (status === 507 || description.includes('QuotaExceeded')) this.code = 'ENOSPC';
  }
}

/** Any other error means that the connection failed. */
function isTransientError(error: unknown): boolean {
  return !(error instanceof S3ResponseError) || TRANSIENT_STATUSES.includes(error.status);
}

async function attemptRequest({ bucketUrl, ...credentials }: S3Options, request: S3Request) {
  const { method, key, query, createBody } = request;
  const encodedKey = key.split('/').map(encodeURIComponent).join('/');
  const url = `${bucketUrl.replace(/\/$/, '')}/${encodedKey}?${new URLSearchParams(query).toString()}`;
  const signer = new AwsV4Signer({
    ...credentials,
    service: 's3',
    method,
    url,
    headers: request.headers,
  });
  const { headers } = await signer.sign();
  const body = createBody?.();
  // While redirects are allowed, fetch keeps a copy of the whole body in memory to resend it.
  const options = { method, headers, body, duplex: 'half', redirect: 'error', window: null };
  const response = await fetch(url, options as RequestInit);
  const isAbsent = response.status === 404 && (method === 'HEAD' || method === 'DELETE');
  if (!response.ok && !isAbsent) {
    throw new S3ResponseError(request, response.status, await response.text());
  }
  if (method !== 'GET') await response.arrayBuffer();
  return response;
}

/** Rejects unless the store answers with success, or with 404 to HEAD or DELETE. */
export function sendS3Request(options: S3Options, request: S3Request): Promise<Response> {
  return retry(() => attemptRequest(options, request), {
    retries: RETRY_COUNT,
    delay: (attemptIndex) => FIRST_RETRY_DELAY_MS * 4 ** attemptIndex,
    shouldRetry: isTransientError,
  });
}
