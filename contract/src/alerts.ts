import { z } from 'zod';

import type { EndpointGroup } from './endpoint';
import { createListSchema, idSchema, instantSchema } from './fields';

export const ALERT_FEED_SIZE = 100;

export const ALERT_KINDS = [
  'new-media',
  'media-blocked',
  'review-requested',
  'review-allowed',
  'review-rejected',
  'report-received',
  'recap-ready',
  'personal-recap-ready',
  'album-public',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** An alert names no item and has no preview. */
const alertSchema = z.object({
  id: idSchema,
  kind: z.enum(ALERT_KINDS),
  eventId: idSchema,
  eventTitle: z.string(),
  itemCount: z.int(),
  isRead: z.boolean(),
  createdAt: instantSchema,
});
export type Alert = z.infer<typeof alertSchema>;

export const alertEndpoints = {
  listAlerts: {
    method: 'GET',
    path: '/me/alerts',
    summary: "List the caller's latest alerts, newest first",
    access: 'user',
    response: createListSchema(alertSchema),
  },
  markAlertsRead: {
    method: 'POST',
    path: '/me/alerts/read',
    summary: 'Mark alerts as read',
    access: 'user',
    body: z.object({ ids: z.array(idSchema).max(ALERT_FEED_SIZE) }),
  },
} as const satisfies EndpointGroup;
