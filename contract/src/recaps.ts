import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { idParamsSchema, idSchema, instantSchema } from './fields';

const readyRecapSchema = z.object({
  status: z.literal('ready'),
  /** A path that needs the bearer header. It changes with every rebuild. */
  videoPath: z.string(),
  /** `videoPath`, signed for the caller's session. */
  videoUrl: z.string(),
  posterUrl: z.string(),
  /** Base64. */
  posterThumbhash: z.string().nullable(),
  durationSec: z.number(),
  /** The film's items, in order of appearance. */
  mediaIds: z.array(idSchema),
  createdAt: instantSchema,
});
export type ReadyRecap = z.infer<typeof readyRecapSchema>;

const recapSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('none'), reason: z.enum(['not_ended', 'no_media']) }),
  z.object({ status: z.literal('not_enough_photos'), itemCount: z.int() }),
  /** `progress` is from 0 to 1. A finished film stays pending until `dueAt`. */
  z.object({ status: z.literal('pending'), progress: z.number() }),
  z.object({ status: z.literal('failed') }),
  readyRecapSchema,
]);
export type Recap = z.infer<typeof recapSchema>;

const eventRecapsSchema = z.object({
  dueAt: instantSchema,
  group: recapSchema,
  /** The caller's own. */
  personal: recapSchema,
});
export type EventRecaps = z.infer<typeof eventRecapsSchema>;
export type RecapKind = 'group' | 'personal';

export const recapEndpoints = {
  getRecaps: {
    method: 'GET',
    path: '/events/:id/recaps',
    summary: "Read the state of the group recap and of the caller's personal recap",
    access: 'member',
    params: idParamsSchema,
    response: eventRecapsSchema,
  },
  retryRecaps: {
    method: 'POST',
    path: '/events/:id/recaps/retry',
    summary: "Build the event's failed recaps again",
    access: 'cohost',
    params: idParamsSchema,
    response: eventRecapsSchema,
  },
  retryPersonalRecap: {
    method: 'POST',
    path: '/events/:id/recaps/personal/retry',
    summary: "Build the caller's failed personal recap again",
    access: 'member',
    params: idParamsSchema,
    response: eventRecapsSchema,
  },
  getRecapFilm: {
    method: 'GET',
    path: '/events/:id/recaps/films/:filmId',
    summary: 'Stream a recap as MP4',
    access: 'member',
    acceptsSignedLink: true,
    params: idParamsSchema.extend({ filmId: idSchema }),
  },
} as const satisfies EndpointGroup;
