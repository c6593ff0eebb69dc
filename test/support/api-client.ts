import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@everyroll/contract/endpoint';

interface RequestParts {
  params?: Record<string, string | number>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** Match with `expect(promise).rejects.toMatchObject({ status, code })`. */
export class ApiResponseError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Resolves to the JSON body of a successful response, and throws ApiResponseError otherwise. */
export async function parseResponse<T>(response: Response): Promise<T> {
  const text = await response.text();
  const body = text === '' ? undefined : JSON.parse(text);
  if (!response.ok) throw new ApiResponseError(response.status, body?.code, body?.message);
  return body;
}

export function createTestClient(serverUrl: string, token?: string) {
  function fetchPath(path: string, init: RequestInit = {}): Promise<Response> {
    const headers = new Headers(init.headers);
    if (token) headers.set('authorization', `Bearer ${token}`);
    return fetch(new URL(path, serverUrl), { ...init, headers });
  }

  async function callEndpoint<E extends Endpoint>(
    endpoint: E,
    input?: EndpointInput<E>,
  ): Promise<EndpointResponse<E>> {
    const { params, query = {}, body } = (input ?? {}) as RequestParts;
    const url = new URL(buildPath(endpoint.path, params), serverUrl);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    const response = await fetchPath(url.href, {
      method: endpoint.method,
      ...(body !== undefined && {
        body: JSON.stringify(body),
        headers: { 'content-type': 'application/json' },
      }),
    });
    return parseResponse(response);
  }

  return { serverUrl, fetchPath, callEndpoint };
}
