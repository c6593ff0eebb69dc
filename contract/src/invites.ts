import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { eventSchema } from './events';
import { idParamsSchema, idSchema } from './fields';
import { parseInviteCode } from './rules/invite-code';

const invitePreviewSchema = eventSchema
  .pick({
    title: true,
    startAt: true,
    endAt: true,
    timeZone: true,
    status: true,
    coverUrl: true,
    inviteCode: true,
    memberCount: true,
    isPublic: true,
    hasWall: true,
    allowsNameOnlyGuests: true,
  })
  .extend({ hostName: z.string() });
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

export const inviteFormSchema = z.object({
  code: z
    .string()
    .transform(parseInviteCode)
    .pipe(z.string('Enter the 8 letters and digits of the code, or paste the invite link.')),
});

export const inviteEndpoints = {
  getInvitePreview: {
    method: 'GET',
    path: '/invites/:code',
    summary: 'Preview the event that an invite code names',
    access: 'anyone',
    params: z.object({ code: z.string() }),
    response: invitePreviewSchema,
  },
  getInviteCover: {
    method: 'GET',
    path: '/invites/:code/covers/:imageId',
    summary: "Download the cover of an invite's event",
    access: 'anyone',
    params: z.object({ code: z.string(), imageId: idSchema }),
  },
  renewInvite: {
    method: 'POST',
    path: '/events/:id/invite',
    summary: 'Replace the invite code, which ends the previous one',
    access: 'cohost',
    params: idParamsSchema,
    response: eventSchema,
  },
} as const satisfies EndpointGroup;
