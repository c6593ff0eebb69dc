import { SOCKET_CLOSE_CODES, SOCKET_SUBPROTOCOL } from '@everyroll/contract/live';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { round } from 'es-toolkit';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import type { Context } from '../context';
import { NotFoundError } from '../services/errors';
import { handleError } from './error-handler';
import { startListener } from './listener';
import type { Metrics } from './metrics';
import { createRouter } from './router';
import { routeGroups } from './route-groups';
import { handlePageError } from './send-page';

const MAX_JSON_BODY_BYTES = 256 * 1024;
const MAX_SOCKET_FRAME_BYTES = 32 * 1024;
/** An invite code may arrive inside a pasted link or message. */
const MAX_PATH_PARAMETER_LENGTH = 2000;

function handleUnknownPath(request: FastifyRequest, reply: FastifyReply) {
  // A browser that opens a mistyped or truncated link asks for HTML by name; API clients do not.
  const sendError = request.headers.accept?.includes('text/html') ? handlePageError : handleError;
  return sendError(new NotFoundError('There is nothing at this address.'), request, reply);
}

export async function buildApi(
  context: Context,
  metrics: Metrics | null = null,
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance,
    // URLs hold invite codes and signatures, so the onResponse hook logs the route pattern instead.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.settings.TRUSTED_PROXIES ?? false,
    bodyLimit: MAX_JSON_BODY_BYTES,
    routerOptions: { maxParamLength: MAX_PATH_PARAMETER_LENGTH },
    // A path with a broken escape or an overlong parameter.
    frameworkErrors: (_error, request, reply) => void handleUnknownPath(request, reply),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownPath);
  app.addHook('onResponse', async (request, reply) => {
    const completedRequest = {
      method: request.method,
      route: request.routeOptions.url ?? 'unmatched',
      statusCode: reply.statusCode,
      durationMs: round(reply.elapsedTime, 1),
    };
    request.log.info(completedRequest, 'Request completed');
    metrics?.recordRequest(completedRequest);
  });

  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  // Sessions are bearer tokens and never cookies, so other origins gain nothing from CORS.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: '*',
    maxAge: 7200,
    strictPreflight: false,
  });
  await app.register(multipart);
  await app.register(websocket, {
    options: { maxPayload: MAX_SOCKET_FRAME_BYTES, handleProtocols: () => SOCKET_SUBPROTOCOL },
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Everyroll API', version: '1.0.0' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  // Each group has its own scope, so that its body parsers and hooks affect no other group.
  for (const registerRoutes of routeGroups) {
    await app.register(async (scope) =>
      registerRoutes(createRouter(scope, context), context, scope),
    );
  }
  return app;
}

export async function startApi(context: Context, metrics: Metrics | null) {
  const { settings } = context;
  const app = await buildApi(context, metrics);
  const address = { host: settings.HOST, port: settings.PORT, settingPrefix: '' };
  const stopListener = await startListener(app, settings, address);
  return {
    async stop() {
      for (const socket of app.websocketServer.clients) {
        socket.close(SOCKET_CLOSE_CODES.serviceRestart);
      }
      await stopListener();
    },
  };
}
