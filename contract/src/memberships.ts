import { z } from 'zod';

import { userSchema } from './accounts';
import type { EndpointGroup } from './endpoint';
import {
  boundedInstantSchema,
  createListSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
} from './fields';
import { ROLES } from './rules/roles';
import { windowSchema } from './time-ranges';

const preferencesSchema = z.object({
  autoSend: z.boolean(),
  wifiOnly: z.boolean(),
  paused: z.boolean(),
  /** Switches new-media alerts off for this event. */
  muted: z.boolean(),
  /** Keeps this member's items out of the public album. */
  excludedFromPublic: z.boolean(),
  lastScanAt: boundedInstantSchema.nullable(),
});

export const membershipSchema = preferencesSchema.extend({
  eventId: idSchema,
  userId: idSchema,
  role: z.enum(ROLES),
  joinedAt: instantSchema,
  /** The capture times that this member agreed to auto-send. */
  consentStartAt: instantSchema,
  consentEndAt: instantSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

const memberSchema = userSchema.extend({ role: z.enum(ROLES), joinedAt: instantSchema });
export type Member = z.infer<typeof memberSchema>;

const memberParamsSchema = idParamsSchema.extend({ userId: idSchema });

/** The error code of a join that the event refuses because the account has no e-mail address. */
export const EMAIL_REQUIRED_CODE = 'email_required';

export const membershipEndpoints = {
  joinEvent: {
    method: 'POST',
    path: '/invites/:code/join',
    summary: 'Join the event that an invite code names',
    access: 'user',
    params: z.object({ code: z.string() }),
    body: z.object({
      autoSend: z.boolean().default(false),
      wifiOnly: z.boolean().default(false),
      /** The window as previewed, so that a concurrent edit cannot widen the consent. */
      consentedRange: windowSchema.optional(),
    }),
    response: membershipSchema,
  },
  updateMembership: {
    method: 'PATCH',
    path: '/events/:id/membership',
    summary: "Change the caller's settings for an event",
    access: 'member',
    params: idParamsSchema,
    body: preferencesSchema.partial(),
    response: membershipSchema,
  },
  updateConsent: {
    method: 'PUT',
    path: '/events/:id/membership/consent',
    summary: 'Set the range of capture times that the caller agrees to auto-send',
    access: 'member',
    params: idParamsSchema,
    body: windowSchema,
    response: membershipSchema,
  },
  listMembers: {
    method: 'GET',
    path: '/events/:id/members',
    summary: "List an event's members",
    access: 'member',
    params: idParamsSchema,
    response: createListSchema(memberSchema),
  },
  leaveEvent: {
    method: 'DELETE',
    path: '/events/:id/membership',
    summary: "Leave an event. The host's role passes to a co-host, else to the earliest member",
    access: 'member',
    params: idParamsSchema,
  },
  updateMemberRole: {
    method: 'PATCH',
    path: '/events/:id/members/:userId',
    summary: 'Make a member a co-host or a guest',
    access: 'cohost',
    params: memberParamsSchema,
    body: z.object({ role: z.enum(ROLES).exclude(['host']) }),
  },
  removeMember: {
    method: 'DELETE',
    path: '/events/:id/members/:userId',
    summary: 'Remove a member, who then cannot join again',
    access: 'cohost',
    params: memberParamsSchema,
  },
} as const satisfies EndpointGroup;
