import type { z } from 'zod';

/**
 * What the access gate demands before a handler runs.
 * - `anyone`: no session.
 * - `user`: a valid session.
 * - `member`, `cohost`, `host`: at least that role in the event named by `params.id`.
 * - `media`: permission to read the item named by `params.id`.
 */
export type AccessLevel = 'anyone' | 'user' | 'member' | 'cohost' | 'host' | 'media';

/** One HTTP route. The server validates and documents it, and the app derives its calls from it. */
export interface Endpoint {
  method: 'GET' | 'HEAD' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: AccessLevel;
  /** Accepts a `signature` query parameter in place of the bearer header, for images and video. */
  acceptsSignedLink?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The JSON response. Endpoints without one answer 204 or send bytes. */
  response?: z.ZodType;
  successStatus?: 201 | 202;
}

export type EndpointGroup = Record<string, Endpoint>;

type RequestPart = 'params' | 'query' | 'body';

/** The parts of a request as a client supplies them. */
export type EndpointInput<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.input<E[Part]>;
};

/** The parts of a request after validation. */
export type ParsedRequest<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;

/** Replaces each `:name` segment of `path` with its URL-encoded value from `params`. */
export function buildPath(path: string, params: Record<string, string | number> = {}): string {
  return path.replace(/:(\w+)/g, (_segment, name: string) => {
    const value = params[name];
    if (value === undefined) throw new Error(`Missing parameter "${name}" for path ${path}`);
    return encodeURIComponent(value);
  });
}
