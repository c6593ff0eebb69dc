import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { featuredItemSchema } from './events';
import {
  createLineSchema,
  createListSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
} from './fields';
import { MAX_NAME_LENGTH } from './limits';
import { timeRangeSchema, validateWindow } from './time-ranges';

export const SUB_EVENT_THUMBNAIL_COUNT = 3;

const subEventSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  name: z.string(),
  startAt: instantSchema,
  endAt: instantSchema,
  mediaCount: z.int(),
  thumbnails: z.array(featuredItemSchema),
});
export type SubEvent = z.infer<typeof subEventSchema>;

const subEventFieldsSchema = timeRangeSchema.extend({
  name: createLineSchema(MAX_NAME_LENGTH, 'Give this sub-event a name.'),
});
export type SubEventFields = z.infer<typeof subEventFieldsSchema>;

export const subEventFormSchema = subEventFieldsSchema.superRefine(validateWindow);

const subEventParamsSchema = idParamsSchema.extend({ subEventId: idSchema });

export const subEventEndpoints = {
  listSubEvents: {
    method: 'GET',
    path: '/events/:id/sub-events',
    summary: "List an event's sub-events in time order",
    access: 'member',
    params: idParamsSchema,
    response: createListSchema(subEventSchema),
  },
  createSubEvent: {
    method: 'POST',
    path: '/events/:id/sub-events',
    summary: 'Add a sub-event and place the items captured during it',
    access: 'cohost',
    params: idParamsSchema,
    body: subEventFormSchema,
    response: subEventSchema,
    successStatus: 201,
  },
  updateSubEvent: {
    method: 'PATCH',
    path: '/events/:id/sub-events/:subEventId',
    summary: 'Change a sub-event and place items again',
    access: 'cohost',
    params: subEventParamsSchema,
    body: subEventFieldsSchema.partial(),
    response: subEventSchema,
  },
  deleteSubEvent: {
    method: 'DELETE',
    path: '/events/:id/sub-events/:subEventId',
    summary: 'Delete a sub-event; its items stay in the album',
    access: 'cohost',
    params: subEventParamsSchema,
  },
} as const satisfies EndpointGroup;
