import { systemEndpoints } from '@everyroll/contract/system';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../../context';
import { RequestError } from '../../services/errors';
import type { Router } from '../router';

export function registerSystemRoutes(router: Router, context: Context, scope: FastifyInstance) {
  router.addRoute(systemEndpoints.getHealth, async () => {
    await context.database.$client.query('select 1').catch(() => {
      throw new RequestError(503, 'unavailable', 'The server cannot reach its database.');
    });
    return { status: 'ok' as const };
  });
  router.addRoute(systemEndpoints.getOpenApiDocument, () => scope.swagger());
}
