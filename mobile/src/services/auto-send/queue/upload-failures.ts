import { MINUTE_MS } from '@everyroll/contract/limits';
import type { IneligibilityReason } from '@everyroll/contract/rules/eligibility';

import { ApiError } from '@/services/api/api-error';

import type { UploadItem } from '../storage/upload-item';

const MAX_ATTEMPT_COUNT = 8;
const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;

/** These mean that the phone's view of the event was out of date, which a server sync corrects. */
const STALE_STATE_CODES: string[] = [
  'outside_window',
  'outside_consent',
] satisfies IneligibilityReason[];

export class FileUnavailableError extends Error {
  override name = 'FileUnavailableError';

  constructor(
    readonly kind: 'missing' | 'unreadable',
    options?: ErrorOptions,
  ) {
    super(`The item's file is ${kind}`, options);
  }
}

function classifyFailure(error: unknown): NonNullable<UploadItem['failure']> {
  if (error instanceof FileUnavailableError) return { kind: error.kind, message: null };
  if (!(error instanceof ApiError)) return { kind: 'transient', message: null };
  const { status, code, message } = error;
  const isTransient =
    status >= 500 || status === 408 || status === 429 || STALE_STATE_CODES.includes(code);
  return { kind: isTransient ? 'transient' : 'refused', message };
}

/** Returns the changes to `item` after an attempt that failed with `error`. */
export function getFailureChanges(
  item: UploadItem,
  error: unknown,
  now: number,
): Partial<UploadItem> {
  const failure = classifyFailure(error);
  const attempts = item.attempts + 1;
  if (failure.kind === 'refused' || failure.kind === 'missing' || attempts >= MAX_ATTEMPT_COUNT) {
    return { state: 'failed', failure, attempts, retryAt: null };
  }
  const delayMs = Math.min(MINUTE_MS * 2 ** (attempts - 1), MAX_RETRY_DELAY_MS);
  return { failure, attempts, retryAt: now + delayMs };
}

export function hasExhaustedAttempts({ state, failure }: UploadItem): boolean {
  return state === 'failed' && (failure?.kind === 'transient' || failure?.kind === 'unreadable');
}
