import type { Endpoint, EndpointResponse, ParsedRequest } from '@everyroll/contract/endpoint';
import { errorBodySchema } from '@everyroll/contract/errors';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
  RouteShorthandOptions,
} from 'fastify';

import type { Context } from '../context';
import type { Caller, CallerByAccessLevel } from '../services/access';
import { authorizeRequest } from './authentication';
import { addNormalizationHooks } from './request-normalization';
import { createSocketConnection, type SocketConnection } from './socket-connection';

export type RouteInput<E extends Endpoint> = ParsedRequest<E> & {
  caller: CallerByAccessLevel[E['access']];
  request: FastifyRequest;
};

/** Returns the JSON response. A handler that sends bytes awaits `reply.send` instead. */
type RouteHandler<E extends Endpoint> = (
  input: RouteInput<E> & { reply: FastifyReply },
) => Promise<EndpointResponse<E>> | EndpointResponse<E>;

type SocketHandler<E extends Endpoint> = (
  connection: SocketConnection,
  input: RouteInput<E>,
) => Promise<void> | void;

/** Registers endpoints behind the access gate, with validation and OpenAPI documentation. */
export interface Router {
  addRoute: <E extends Endpoint>(
    endpoint: E,
    handler: RouteHandler<E>,
    options?: RouteShorthandOptions,
  ) => void;
  addSocket: <E extends Endpoint>(endpoint: E, handler: SocketHandler<E>) => void;
}

function createRouteSchema(endpoint: Endpoint): FastifySchema {
  return {
    summary: endpoint.summary,
    security: endpoint.access === 'anyone' ? [] : [{ bearer: [] }],
    ...(endpoint.params && { params: endpoint.params }),
    ...(endpoint.query && { querystring: endpoint.query }),
    ...(endpoint.body && { body: endpoint.body }),
    response: {
      ...(endpoint.response && { [endpoint.successStatus ?? 200]: endpoint.response }),
      '4xx': errorBodySchema,
    },
  };
}

export function createRouter(app: FastifyInstance, context: Context): Router {
  const callers = new WeakMap<FastifyRequest, Caller | null>();
  addNormalizationHooks(app);

  function createRouteOptions(endpoint: Endpoint) {
    return {
      schema: createRouteSchema(endpoint),
      // The gate runs before the body is read or validated.
      onRequest: async (request: FastifyRequest) => {
        callers.set(request, await authorizeRequest(context, endpoint, request));
      },
    };
  }

  // Fastify has validated these parts against the endpoint's schemas.
  function getRouteInput<E extends Endpoint>(request: FastifyRequest): RouteInput<E> {
    const { params, query, body } = request;
    return {
      params,
      query,
      body,
      request,
      caller: callers.get(request),
    } as unknown as RouteInput<E>;
  }

  return {
    addRoute(endpoint, handler, options) {
      app.route({
        ...options,
        ...createRouteOptions(endpoint),
        method: endpoint.method,
        url: endpoint.path,
        async handler(request, reply) {
          const response = await handler({ ...getRouteInput<typeof endpoint>(request), reply });
          if (reply.raw.headersSent || reply.raw.destroyed) return reply;
          const defaultStatus = endpoint.response ? 200 : 204;
          return reply.code(endpoint.successStatus ?? defaultStatus).send(response);
        },
      });
    },
    addSocket(endpoint, handler) {
      app.get(
        endpoint.path,
        { ...createRouteOptions(endpoint), websocket: true },
        async (socket, request) => {
          const caller = callers.get(request);
          if (!caller) throw new Error(`Socket endpoint ${endpoint.path} must require a session`);
          const connection = createSocketConnection(context, socket, caller, () =>
            authorizeRequest(context, endpoint, request),
          );
          await handler(connection, getRouteInput<typeof endpoint>(request));
        },
      );
    },
  };
}
