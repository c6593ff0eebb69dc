import { z } from 'zod';

import type { EndpointGroup } from './endpoint';

export const systemEndpoints = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Answer 200 once the server is ready and reaches its database',
    access: 'anyone',
    response: z.object({ status: z.literal('ok') }),
  },
  getOpenApiDocument: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'Describe the whole API',
    access: 'anyone',
    response: z.unknown(),
  },
} as const satisfies EndpointGroup;
