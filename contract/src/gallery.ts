import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import {
  boundedInstantSchema,
  createListSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './fields';
import { MEDIA_KINDS, mediaSchema } from './media';

export const MAX_SEARCH_LENGTH = 200;
/** Keeps the URL of a request with `ids` within the limits of common proxies. */
export const MAX_LOOKUP_ID_COUNT = 100;
const MAX_OFFSET = 10_000_000;

/** The filters whose values come from the album's content. */
const FACETS = ['person', 'subEvent', 'date', 'hashtag', 'uploader'] as const;
export type Facet = (typeof FACETS)[number];

const galleryItemSchema = mediaSchema.extend({
  /** The capture date in the event's time zone, as YYYY-MM-DD. */
  date: z.string(),
  subEventName: z.string().nullable(),
  /** Whether the caller has hearted the item. */
  isHearted: z.boolean(),
});
export type GalleryItem = z.infer<typeof galleryItemSchema>;

const searchTextSchema = z
  .string()
  .max(MAX_SEARCH_LENGTH, `Search for ${MAX_SEARCH_LENGTH} characters or fewer.`);

/** An item must match every filter that is given. */
const galleryFiltersSchema = z
  .object({
    person: idSchema,
    subEvent: idSchema,
    date: z.iso.date('Give the date as YYYY-MM-DD.'),
    hashtag: searchTextSchema,
    folder: idSchema,
    uploader: idSchema,
    kind: z.enum(MEDIA_KINDS),
    q: searchTextSchema.describe('Names, hashtags, sub-event names and dates'),
    sort: z.enum(['newest', 'loved']).describe('`loved` lists hearted items, most hearts first'),
  })
  .partial();
export type GalleryFilters = z.infer<typeof galleryFiltersSchema>;

const galleryQuerySchema = z.object({
  ...galleryFiltersSchema.shape,
  ...pageQuerySchema.shape,
  direction: z
    .enum(['forward', 'backward'])
    .default('forward')
    .describe('`backward` reverses the order, to list the items before `cursor`'),
  offset: z.coerce.number<number>().int().min(0).max(MAX_OFFSET).default(0),
  ids: z
    .string()
    .transform((ids) => ids.split(','))
    .pipe(z.array(idSchema).max(MAX_LOOKUP_ID_COUNT))
    .optional()
    .describe('Restricts the list to these comma-separated ids'),
});
export type GalleryQuery = z.output<typeof galleryQuerySchema>;
export type GalleryQueryInput = z.input<typeof galleryQuerySchema>;

const timelineSchema = z.object({
  /** The days that have matching items, newest first. */
  days: z.array(z.object({ date: z.string(), count: z.int() })),
  /** The number of matching items before `cursor`. */
  cursorIndex: z.int(),
});
export type Timeline = z.infer<typeof timelineSchema>;

const facetOptionSchema = z.object({ value: z.string(), label: z.string(), count: z.int() });
export type FacetOption = z.infer<typeof facetOptionSchema>;

const ownItemSchema = mediaSchema.extend({ eventTitle: z.string(), timeZone: z.string() });
export type OwnItem = z.infer<typeof ownItemSchema>;

const deletionListSchema = z.object({
  mediaIds: z.array(idSchema),
  /** True when there were too many deletions to list; the client then clears its caches. */
  isTruncated: z.boolean(),
  /** The events that the caller is a member of. */
  eventIds: z.array(idSchema),
  /** The value of `since` for the next call. */
  nextSince: instantSchema,
});
export type DeletionList = z.infer<typeof deletionListSchema>;

const albumEndpoint = { method: 'GET', access: 'member', params: idParamsSchema } as const;
const itemEndpoint = {
  access: 'media',
  params: idParamsSchema,
  response: galleryItemSchema,
} as const;

export const galleryEndpoints = {
  listMedia: {
    ...albumEndpoint,
    path: '/events/:id/media',
    summary: "List an event's visible items, newest first",
    query: galleryQuerySchema,
    response: createPageSchema(galleryItemSchema),
  },
  getTimeline: {
    ...albumEndpoint,
    path: '/events/:id/timeline',
    summary: 'Count the items that match the filters, by day',
    query: galleryFiltersSchema.extend({ cursor: pageQuerySchema.shape.cursor }),
    response: timelineSchema,
  },
  listFacetOptions: {
    ...albumEndpoint,
    path: '/events/:id/facets',
    summary: "List a filter's values with their item counts",
    query: z.object({ facet: z.enum(FACETS) }),
    response: createListSchema(facetOptionSchema),
  },
  getGalleryItem: {
    ...itemEndpoint,
    method: 'GET',
    path: '/media/:id/details',
    summary: "Read an item with its sub-event's name and the caller's heart",
  },
  addHeart: { ...itemEndpoint, method: 'PUT', path: '/media/:id/heart', summary: 'Heart an item' },
  removeHeart: {
    ...itemEndpoint,
    method: 'DELETE',
    path: '/media/:id/heart',
    summary: "Remove the caller's heart from an item",
  },
  listOwnMedia: {
    method: 'GET',
    path: '/me/media',
    summary: "List the caller's own items in every state but deleted, also in events they left",
    access: 'user',
    query: pageQuerySchema.extend({ eventId: idSchema.optional() }),
    response: createPageSchema(ownItemSchema),
  },
  listDeletions: {
    method: 'GET',
    path: '/me/media-deletions',
    summary: "List the items deleted from the caller's events, so that a client can evict them",
    access: 'user',
    query: z.object({ since: boundedInstantSchema.optional() }),
    response: deletionListSchema,
  },
} as const satisfies EndpointGroup;
