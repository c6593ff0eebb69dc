import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { createListSchema, idParamsSchema, idSchema } from './fields';
import { MIN_TAG_CONFIDENCE } from './limits';

const CONFIDENCE_MESSAGE = `Give a confidence between ${MIN_TAG_CONFIDENCE} and 1.`;

export const TAG_ERROR_CODES = {
  consentOff: 'face_consent_off',
  erased: 'face_data_erased',
  rejected: 'tag_rejected',
} as const;

const personTagSchema = z.object({
  mediaId: idSchema,
  userId: idSchema,
  displayName: z.string(),
  confidence: z.number(),
  createdBy: idSchema,
});
export type PersonTag = z.infer<typeof personTagSchema>;

const tagRequestSchema = z.object({
  confidence: z
    .number(CONFIDENCE_MESSAGE)
    .min(MIN_TAG_CONFIDENCE, CONFIDENCE_MESSAGE)
    .max(1, CONFIDENCE_MESSAGE),
  /** Only a `manual` tag is accepted on an item from which the caller has removed their tag. */
  source: z.enum(['match', 'manual']).default('match'),
  /** The `erasureCount` at enrolment. The tag is refused if face data has been erased since. */
  erasureCount: z.int().optional(),
});
export type TagRequest = z.infer<typeof tagRequestSchema>;

const faceConsentSchema = z.object({
  enabled: z.boolean(),
  /** How often the caller has erased their face data. A phone wipes an older enrolment. */
  erasureCount: z.int(),
  /** The number of visible items on which the caller is tagged. */
  tagCount: z.int(),
});
export type FaceConsent = z.infer<typeof faceConsentSchema>;

export const personTagEndpoints = {
  getFaceConsent: {
    method: 'GET',
    path: '/me/faces',
    summary: "Read the caller's face consent",
    access: 'user',
    response: faceConsentSchema,
  },
  updateFaceConsent: {
    method: 'PUT',
    path: '/me/faces',
    summary: 'Switch face consent on or off, keeping tags',
    access: 'user',
    body: z.object({ enabled: z.boolean('Give enabled as true or false.') }),
    response: faceConsentSchema,
  },
  eraseFaceData: {
    method: 'DELETE',
    path: '/me/faces',
    summary: "Switch face consent off, and erase the caller's tags and personal recaps",
    access: 'user',
  },
  listMediaIds: {
    method: 'GET',
    path: '/events/:id/media-ids',
    summary: "List the ids of an event's visible items, newest first, for on-device matching",
    access: 'member',
    params: idParamsSchema,
    query: z.object({ knownRevision: z.coerce.number<number>().int().optional() }),
    response: z.object({
      revision: z.int(),
      mediaIds: z.array(z.string()).nullable().describe('Null if `knownRevision` is current'),
    }),
  },
  listTags: {
    method: 'GET',
    path: '/media/:id/tags',
    summary: 'List the members who are tagged on an item',
    access: 'media',
    params: idParamsSchema,
    response: createListSchema(personTagSchema),
  },
  addOwnTag: {
    method: 'PUT',
    path: '/media/:id/tags/me',
    summary: 'Tag the caller on an item; needs face consent',
    access: 'media',
    params: idParamsSchema,
    body: tagRequestSchema,
    response: personTagSchema,
  },
  removeOwnTag: {
    method: 'DELETE',
    path: '/media/:id/tags/me',
    summary: "Remove the caller's tag, and refuse later matches on this item",
    access: 'media',
    params: idParamsSchema,
  },
} as const satisfies EndpointGroup;
