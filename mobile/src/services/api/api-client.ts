import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@everyroll/contract/endpoint';
import axios, { type AxiosRequestConfig } from 'axios';
import { attempt } from 'es-toolkit';

import type { Device } from '@/device/device';
import type { LocalFile } from '@/device/files';

import { createResponseError, hasErrorStatus, NetworkError } from './api-error';

const REQUEST_TIMEOUT_MS = 30_000;

interface RequestParts {
  params?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
}

type CallInput<E extends Endpoint> = EndpointInput<E> & { signal?: AbortSignal };
type CallArguments<E extends Endpoint> = keyof EndpointInput<E> extends never
  ? [input?: CallInput<E>]
  : [input: CallInput<E>];

interface Authentication {
  token: string;
  onUnauthorized: () => void;
}

/** A client is bound to one token, so work begun for one account can never use another's. */
export function createApiClient(
  device: Pick<Device, 'serverUrl' | 'httpAdapter' | 'transfer'>,
  authentication?: Authentication,
) {
  const authHeaders: Record<string, string> = authentication
    ? { Authorization: `Bearer ${authentication.token}` }
    : {};
  const http = axios.create({
    adapter: device.httpAdapter,
    headers: authHeaders,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'text',
    validateStatus: null,
  });

  function resolveUrl(path: string): string {
    return device.serverUrl + path;
  }

  /** Returns the validated body of a successful response; throws ApiError or NetworkError. */
  function parseResponse<E extends Endpoint>(
    endpoint: E,
    response: { status: number; body: string },
  ): EndpointResponse<E> {
    const [, body] = attempt((): unknown => JSON.parse(response.body));
    if (response.status >= 300) {
      const error = createResponseError(response.status, body);
      if (hasErrorStatus(error, 401)) authentication?.onUnauthorized();
      throw error;
    }
    const result = endpoint.response?.safeParse(body);
    const isExpectedResponse = result ? result.success : response.status === 204;
    if (!isExpectedResponse) {
      throw new NetworkError(
        `The response to ${endpoint.method} ${endpoint.path} does not match its schema`,
        { cause: result?.error },
      );
    }
    return result?.data as EndpointResponse<E>;
  }

  // An axios error holds the Authorization header, so only its text is kept for logs.
  function throwNetworkError(endpoint: Endpoint, error: unknown): never {
    throw new NetworkError(`${endpoint.method} ${endpoint.path} failed: ${String(error)}`);
  }

  /** Resolves for every HTTP status, with the unparsed response. Throws NetworkError. */
  function sendRequest<Body = string>(
    endpoint: Endpoint,
    pathParams: RequestParts['params'],
    config: AxiosRequestConfig,
  ) {
    const url = resolveUrl(buildPath(endpoint.path, pathParams));
    return http
      .request<Body>({ ...config, method: endpoint.method, url })
      .catch((error: unknown) => throwNetworkError(endpoint, error));
  }

  async function callEndpoint<E extends Endpoint>(
    endpoint: E,
    ...[input]: CallArguments<E>
  ): Promise<EndpointResponse<E>> {
    const { params, query, body, signal } = (input ?? {}) as RequestParts;
    const response = await sendRequest(endpoint, params, {
      params: query,
      // React Native's Android client and axios both label a POST without a body as form data.
      data: body ?? (['POST', 'PUT', 'PATCH'].includes(endpoint.method) ? {} : undefined),
      signal,
    });
    return parseResponse(endpoint, { status: response.status, body: response.data });
  }

  /** Sends a cover or avatar to a multipart POST endpoint. */
  async function uploadFile<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E> & { file: LocalFile },
  ): Promise<EndpointResponse<E>> {
    const url = resolveUrl(buildPath(endpoint.path, (input as RequestParts).params));
    const response = await device.transfer
      .uploadMultipart({ url, headers: authHeaders, fields: {}, file: input.file })
      .catch((error: unknown) => throwNetworkError(endpoint, error));
    return parseResponse(endpoint, response);
  }

  return { authHeaders, resolveUrl, parseResponse, sendRequest, callEndpoint, uploadFile };
}

export type ApiClient = ReturnType<typeof createApiClient>;
