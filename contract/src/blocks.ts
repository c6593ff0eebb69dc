import { userSchema } from './accounts';
import type { EndpointGroup } from './endpoint';
import { createListSchema, idParamsSchema } from './fields';

const blockEndpoint = { path: '/me/blocks/:id', access: 'user', params: idParamsSchema } as const;

export const blockEndpoints = {
  listBlockedUsers: {
    method: 'GET',
    path: '/me/blocks',
    summary: 'List the people whom the caller has blocked',
    access: 'user',
    response: createListSchema(userSchema),
  },
  blockUser: {
    ...blockEndpoint,
    method: 'PUT',
    summary: "Hide a person's messages and media from the caller",
  },
  unblockUser: { ...blockEndpoint, method: 'DELETE', summary: 'Unblock a person' },
} as const satisfies EndpointGroup;
