import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import {
  createLineSchema,
  createListSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
} from './fields';
import { imageModerationSchema } from './images';
import { MAX_TITLE_LENGTH } from './limits';
import { mediaSchema } from './media';
import { membershipSchema } from './memberships';
import { EVENT_STATUSES } from './rules/event-window';
import { timeRangeSchema, validateWindow, windowSchema } from './time-ranges';

export const RECAP_STATUSES = ['none', 'pending', 'ready', 'failed'] as const;

/** An item that illustrates an event or a sub-event. */
export const featuredItemSchema = mediaSchema.pick({
  id: true,
  thumbhash: true,
  thumbUrl: true,
  previewUrl: true,
});
export type FeaturedItem = z.infer<typeof featuredItemSchema>;

export const eventSchema = z.object({
  id: idSchema,
  title: z.string(),
  startAt: instantSchema,
  endAt: instantSchema,
  timeZone: z.string(),
  hostId: idSchema,
  isPublic: z.boolean(),
  publicSlug: z.string().nullable(),
  /** Whether a live wall shows the album's photos, which it can while the album is private. */
  hasWall: z.boolean(),
  inviteCode: z.string(),
  inviteUrl: z.string(),
  allowsNameOnlyGuests: z.boolean(),
  /** The cover that a host chose, once it has passed moderation. */
  coverUrl: z.string().nullable(),
  /** Always null for guests. */
  coverModeration: imageModerationSchema,
  /** An album photo to show while `coverUrl` is null. */
  featuredPhoto: featuredItemSchema.nullable(),
  status: z.enum(EVENT_STATUSES),
  recapStatus: z.enum(RECAP_STATUSES),
  /** The items that the caller sees. */
  mediaCount: z.int(),
  /** Also counts the items of people whom the caller has blocked. */
  totalMediaCount: z.int(),
  memberCount: z.int(),
  /** The caller's own membership. */
  membership: membershipSchema,
});
export type Event = z.infer<typeof eventSchema>;

export function isTimeZone(timeZone: string): boolean {
  // Newer engines also accept offsets such as +02:00, which Hermes rejects.
  if (!/^[a-z]/i.test(timeZone)) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const timeZoneSchema = z.string().refine(isTimeZone, 'Choose a time zone such as Europe/Paris.');

const eventFieldsSchema = timeRangeSchema.extend({
  title: createLineSchema(MAX_TITLE_LENGTH, 'Give your event a title.'),
  timeZone: timeZoneSchema,
  isPublic: z.boolean(),
  allowsNameOnlyGuests: z.boolean(),
});
export type EventFields = z.infer<typeof eventFieldsSchema>;

export const eventFormSchema = eventFieldsSchema.superRefine(validateWindow);

const newEventSchema = eventFieldsSchema
  .extend({
    timeZone: timeZoneSchema.default('UTC'),
    isPublic: z.boolean().default(false),
    allowsNameOnlyGuests: z.boolean().default(true),
  })
  .superRefine(validateWindow);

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
  updateEvent: {
    method: 'PATCH',
    path: '/events/:id',
    summary: "Change any of an event's fields",
    access: 'cohost',
    params: idParamsSchema,
    body: eventFieldsSchema.partial(),
    response: eventSchema,
  },
  previewWindowChange: {
    method: 'GET',
    path: '/events/:id/window-preview',
    summary: 'Count the visible items that another window would hide',
    access: 'cohost',
    params: idParamsSchema,
    query: windowSchema,
    response: z.object({ hiddenCount: z.int() }),
  },
  deleteEvent: {
    method: 'DELETE',
    path: '/events/:id',
    summary: 'Delete an event with its album and chat',
    access: 'host',
    params: idParamsSchema,
  },
} as const satisfies EndpointGroup;
