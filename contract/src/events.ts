import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import {
  createLineSchema,
  createListSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
} from './fields';
import { MAX_TITLE_LENGTH } from './limits';
import { membershipSchema } from './memberships';
import { EVENT_STATUSES, findWindowError } from './rules/event-window';

export const RECAP_STATUSES = ['none', 'pending', 'ready', 'failed'] as const;

const eventSchema = z.object({
  id: idSchema,
  title: z.string(),
  startAt: instantSchema,
  endAt: instantSchema,
  timeZone: z.string(),
  hostId: idSchema,
  isPublic: z.boolean(),
  publicSlug: z.string().nullable(),
  inviteCode: z.string(),
  inviteUrl: z.string(),
  allowsNameOnlyGuests: z.boolean(),
  coverUrl: z.string().nullable(),
  status: z.enum(EVENT_STATUSES),
  recapStatus: z.enum(RECAP_STATUSES),
  mediaCount: z.int(),
  memberCount: z.int(),
  /** The caller's own membership. */
  membership: membershipSchema,
});
export type Event = z.infer<typeof eventSchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const newEventSchema = z
  .object({
    title: createLineSchema(MAX_TITLE_LENGTH, 'Give your event a title.'),
    startAt: instantSchema,
    endAt: instantSchema,
    timeZone: z
      .string()
      .refine(isTimeZone, 'Choose a time zone such as Europe/Paris.')
      .default('UTC'),
    isPublic: z.boolean().default(false),
  })
  .superRefine((event, context) => {
    const message = findWindowError(event);
    if (message) context.addIssue({ code: 'custom', path: ['endAt'], message });
  });

export const eventEndpoints = {
  createEvent: {
    method: 'POST',
    path: '/events',
    summary: 'Create an event hosted by the caller',
    access: 'user',
    body: newEventSchema,
    response: eventSchema,
    successStatus: 201,
  },
  listEvents: {
    method: 'GET',
    path: '/events',
    summary: 'List the events that the caller has joined',
    access: 'user',
    response: createListSchema(eventSchema),
  },
  getEvent: {
    method: 'GET',
    path: '/events/:id',
    summary: 'Read an event',
    access: 'member',
    params: idParamsSchema,
    response: eventSchema,
  },
} as const satisfies EndpointGroup;
