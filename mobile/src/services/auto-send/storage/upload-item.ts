import { MEDIA_KINDS } from '@everyroll/contract/media';
import { MEDIA_SOURCES } from '@everyroll/contract/rules/eligibility';
import { z } from 'zod';

/** One photo or video, for one event. Whether it may be sent is derived by `getItemStatus`. */
export const uploadItemSchema = z.object({
  eventId: z.string(),
  /** The id in the library or from the picker. */
  assetId: z.string(),
  source: z.enum(MEDIA_SOURCES),
  origin: z.enum(['camera', 'screenshot', 'screen-recording', 'other-app']),
  kind: z.enum(MEDIA_KINDS),
  capturedAt: z.number(),
  width: z.number(),
  height: z.number(),
  /** Null unless the item was found in the library. */
  displayUri: z.string().nullable(),
  /** The app's own copy of a picked or captured file. */
  file: z.object({ uri: z.string(), bytes: z.number() }).nullable(),
  /** True for a camera shot that is not in the library, whose `file` must not be deleted. */
  isOnlyCopy: z.boolean(),
  /** A transfer under way is not stored, so that a restart finds its item queued. */
  state: z.enum(['queued', 'private', 'failed', 'done']),
  /** The `grantNumber` of the consent under which the member approved the item in a review. */
  approvedGrantNumber: z.number().nullable(),
  ignoresWifiOnly: z.boolean(),
  attempts: z.number(),
  retryAt: z.number().nullable(),
  failure: z
    .object({
      kind: z.enum(['transient', 'unreadable', 'missing', 'refused']),
      /** The server's reason, fit to show. */
      message: z.string().nullable(),
    })
    .nullable(),
  /** When a request last began. The server may hold the item even though no response came. */
  requestStartedAt: z.number().nullable(),
  resumableUpload: z.object({ id: z.string(), bytes: z.number() }).nullable(),
  mediaId: z.string().nullable(),
  /** What became of the item on the server; null until it is done. */
  outcome: z
    .enum(['processing', 'visible', 'duplicate', 'hidden', 'blocked', 'undecodable', 'deleted'])
    .nullable(),
});
export type UploadItem = z.infer<typeof uploadItemSchema>;

type RequiredField = 'eventId' | 'assetId' | 'source' | 'kind' | 'capturedAt' | 'width' | 'height';

export const NEW_RETRY_CYCLE = {
  state: 'queued',
  attempts: 0,
  retryAt: null,
  failure: null,
} as const satisfies Partial<UploadItem>;

export function createUploadItem(
  fields: Pick<UploadItem, RequiredField> & Partial<UploadItem>,
): UploadItem {
  return {
    ...NEW_RETRY_CYCLE,
    origin: 'camera',
    displayUri: null,
    file: null,
    isOnlyCopy: false,
    approvedGrantNumber: null,
    ignoresWifiOnly: false,
    requestStartedAt: null,
    resumableUpload: null,
    mediaId: null,
    outcome: null,
    ...fields,
  };
}

export function getDeviceAssetId(installationId: string, item: UploadItem): string {
  return `${installationId}:${item.assetId}`;
}

export function getItemKey(item: Pick<UploadItem, 'eventId' | 'assetId'>): string {
  return `${item.eventId}:${item.assetId}`;
}
