import { z } from 'zod';

import { userSchema } from './accounts';
import type { EndpointGroup } from './endpoint';
import { createListSchema, idParamsSchema, idSchema, instantSchema } from './fields';
import { ROLES } from './rules/roles';

const preferencesSchema = z.object({
  autoSend: z.boolean(),
  wifiOnly: z.boolean(),
  paused: z.boolean(),
  /** Switches new-media alerts off for this event. */
  muted: z.boolean(),
  /** Keeps this member's items out of the public album. */
  excludedFromPublic: z.boolean(),
  lastScanAt: instantSchema.nullable(),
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

/** The window as the member saw it, so that a concurrent edit cannot widen their consent. */
const consentedRangeSchema = z.object({ startAt: instantSchema, endAt: instantSchema });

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
      consentedRange: consentedRangeSchema.optional(),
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
    body: consentedRangeSchema,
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
} as const satisfies EndpointGroup;
