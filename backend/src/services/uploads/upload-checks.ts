import { LATE_UPLOAD_DAYS, MAX_PHOTO_BYTES, MAX_VIDEO_BYTES } from '@everyroll/contract/limits';
import type { MediaKind } from '@everyroll/contract/media';
import {
  findIneligibilityReason,
  getConsentedRange,
  type IneligibilityReason,
} from '@everyroll/contract/rules/eligibility';
import {
  DELETED_MEDIA_CODE,
  DUPLICATE_MEDIA_CODE,
  type UploadFields,
} from '@everyroll/contract/uploads';
import { and, eq, or } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Executor } from '../../db/database';
import { media } from '../../db/schema/media';
import type { MemberCaller } from '../access';
import { RequestError, ValidationError } from '../errors';
import { assertWithinQuotas } from './quotas';
import { FileTooLargeError } from './upload-errors';

const INELIGIBILITY_MESSAGES: Record<IneligibilityReason, string> = {
  outside_window: 'This was not taken during the event.',
  outside_consent: 'This was taken outside the hours that you agreed to share.',
  uploads_closed: `This album closed ${LATE_UPLOAD_DAYS} days after the event ended.`,
};

export function assertEligible(caller: MemberCaller, fields: UploadFields, now: Date): void {
  const reason = findIneligibilityReason({
    window: caller.event,
    consentedRange: getConsentedRange(caller.membership),
    capturedAt: fields.capturedAt,
    source: fields.source,
    now,
  });
  if (reason) throw new ValidationError(INELIGIBILITY_MESSAGES[reason], reason);
}

export function assertWithinSizeLimit(kind: MediaKind, byteCount: number): void {
  if (byteCount > (kind === 'photo' ? MAX_PHOTO_BYTES : MAX_VIDEO_BYTES)) {
    throw new FileTooLargeError(kind);
  }
}

/** A row exists only once its file is durable, so a 409 is never given for a partial upload. */
export async function assertNotDuplicate(
  executor: Executor,
  caller: MemberCaller,
  { deviceAssetId, contentHash }: { deviceAssetId: string; contentHash?: string },
): Promise<void> {
  const isSameAsset = and(
    eq(media.uploaderId, caller.userId),
    eq(media.deviceAssetId, deviceAssetId),
  );
  const isSameContent = contentHash ? eq(media.contentHash, contentHash) : undefined;
  const matches = await executor
    .select({ uploaderId: media.uploaderId, state: media.state })
    .from(media)
    .where(and(eq(media.eventId, caller.event.id), or(isSameAsset, isSameContent)));
  // What became of another member's copy is private, so only the caller's own reads as deleted.
  if (matches.some((item) => item.uploaderId === caller.userId && item.state === 'deleted')) {
    throw new RequestError(409, DELETED_MEDIA_CODE, 'This was deleted from the album.');
  }
  if (matches.length > 0) {
    throw new RequestError(409, DUPLICATE_MEDIA_CODE, 'This was already sent to the event.');
  }
}

/** Applies every rule that does not need the file, which has at least `minimumBytes`. */
export async function assertUploadAllowed(
  context: Context,
  caller: MemberCaller,
  fields: UploadFields,
  minimumBytes: number,
): Promise<void> {
  // First, so that the retry of a stored item counts as done even after the album has closed.
  await assertNotDuplicate(context.database, caller, fields);
  assertEligible(caller, fields, context.clock.getDate());
  assertWithinSizeLimit(fields.kind, minimumBytes);
  await assertWithinQuotas(context.database, context.settings, caller.membership, minimumBytes);
}
