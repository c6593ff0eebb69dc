import { z } from 'zod';

import { chatMessageSchema, messageParamsSchema } from './chat';
import type { EndpointGroup } from './endpoint';
import { createParagraphSchema, idParamsSchema, idSchema, instantSchema } from './fields';
import { mediaSchema } from './media';

const MAX_NOTE_LENGTH = 500;

/** `shows-me` asks for a picture of the reporter to be removed. */
export const REPORT_REASONS = ['inappropriate', 'shows-me'] as const;

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS).default('inappropriate'),
  note: createParagraphSchema(MAX_NOTE_LENGTH).default(''),
});
export type ReportForm = z.infer<typeof reportFormSchema>;

const reportSchema = z.object({
  id: idSchema,
  reason: z.enum(REPORT_REASONS),
  note: z.string(),
  reporterName: z.string(),
  createdAt: instantSchema,
});
export type Report = z.infer<typeof reportSchema>;

const inboxSchema = z.object({
  /** Blocked items whose uploaders asked for a review. */
  reviews: z.array(mediaSchema),
  mediaReports: z.array(reportSchema.extend({ item: mediaSchema })),
  messageReports: z.array(reportSchema.extend({ message: chatMessageSchema })),
  /** Blocked items without a review request; hosts cannot see these. */
  heldCount: z.int(),
});
export type Inbox = z.infer<typeof inboxSchema>;

const reviewDecisionSchema = z.enum(['allowed', 'rejected']);
export type ReviewDecision = z.infer<typeof reviewDecisionSchema>;

const itemEndpoint = { access: 'media', params: idParamsSchema } as const;

export const inboxEndpoints = {
  getInbox: {
    method: 'GET',
    path: '/events/:id/inbox',
    summary: 'List the oldest open reports and review requests',
    access: 'cohost',
    params: idParamsSchema,
    response: inboxSchema,
  },
  dismissReport: {
    method: 'DELETE',
    path: '/events/:id/reports/:reportId',
    summary: 'Close a report and keep what it names; deleting that closes its reports too',
    access: 'cohost',
    params: idParamsSchema.extend({ reportId: idSchema }),
  },
  reportMessage: {
    method: 'POST',
    path: '/events/:id/messages/:messageId/reports',
    summary: 'Report a chat message to the hosts',
    access: 'member',
    params: messageParamsSchema,
    body: reportFormSchema,
  },
  reportMedia: {
    ...itemEndpoint,
    method: 'POST',
    path: '/media/:id/reports',
    summary: 'Report an item to the hosts, or ask for its removal',
    body: reportFormSchema,
  },
  requestReview: {
    ...itemEndpoint,
    method: 'POST',
    path: '/media/:id/review',
    summary: "Let the hosts see the caller's blocked item and decide on it",
  },
  decideReview: {
    ...itemEndpoint,
    method: 'PUT',
    path: '/media/:id/review',
    summary: 'Allow or reject a blocked item, as a host',
    body: z.object({ decision: reviewDecisionSchema }),
  },
} as const satisfies EndpointGroup;
