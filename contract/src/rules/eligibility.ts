import { getUploadDeadline } from './event-window';
import { containsInstant, toTimestamp, type Instant, type TimeRange } from './time-range';

export const MEDIA_SOURCES = ['auto', 'camera', 'manual'] as const;
type MediaSource = (typeof MEDIA_SOURCES)[number];

/** Also the error `code` with which the server refuses the upload. */
export type IneligibilityReason = 'outside_window' | 'outside_consent' | 'uploads_closed';

interface UploadCandidate {
  window: TimeRange;
  consentedRange: TimeRange;
  capturedAt: Instant;
  source: MediaSource;
  now: Instant;
}

/** The upload rule that phone and server both enforce. Returns null if the item is eligible. */
export function findIneligibilityReason(candidate: UploadCandidate): IneligibilityReason | null {
  const { window, consentedRange, capturedAt, source, now } = candidate;
  if (!containsInstant(window, capturedAt)) return 'outside_window';
  if (source === 'auto' && !containsInstant(consentedRange, capturedAt)) return 'outside_consent';
  if (toTimestamp(now) >= getUploadDeadline(window)) return 'uploads_closed';
  return null;
}

export function getConsentedRange<T extends Instant>(membership: {
  consentStartAt: T;
  consentEndAt: T;
}): TimeRange<T> {
  return { startAt: membership.consentStartAt, endAt: membership.consentEndAt };
}
