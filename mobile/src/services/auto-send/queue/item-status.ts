import { findIneligibilityReason } from '@everyroll/contract/rules/eligibility';
import { containsInstant, type TimeRange } from '@everyroll/contract/rules/time-range';

import type { NetworkState } from '@/device/network';

import {
  findEventConsent,
  getEffectivePreferences,
  isEventWifiOnly,
  type ConsentState,
} from '../consent/consent-state';
import type { KnownEvent, KnownEvents } from '../storage/known-events';
import type { UploadItem } from '../storage/upload-item';

export interface Connection {
  network: NetworkState;
  canDetectWifi: boolean;
  /** False from a failed server sync until a successful one. */
  isServerReachable: boolean;
}

export interface SendConditions {
  consentState: ConsentState;
  events: KnownEvents;
  connection: Connection;
  now: number;
}

/** Every status, with the line of the receipt that counts it. Only `ready` items are sent. */
export const GROUP_BY_STATUS = {
  ready: 'sending',

  cellular: 'wifi',
  metered: 'wifi',
  vpn: 'wifi',
  'unknown-network': 'wifi',

  offline: 'waiting',
  'no-internet': 'waiting',
  unreachable: 'waiting',
  backoff: 'waiting',

  unreviewed: 'review',

  failed: 'problem',
  blocked: 'problem',
  undecodable: 'problem',

  processing: 'sent',
  visible: 'sent',
  duplicate: 'sent',
  hidden: 'sent',
  deleted: 'sent',

  paused: 'kept',
  private: 'kept',
  screenshot: 'kept',
  'screen-recording': 'kept',
  'other-app': 'kept',
  'other-event': 'kept',
  'auto-send-off': 'kept',
  'no-access': 'kept',
  'not-member': 'kept',
  outside_window: 'kept',
  outside_consent: 'kept',
  uploads_closed: 'kept',
} as const;

export type ItemStatus = keyof typeof GROUP_BY_STATUS;
export type StatusGroup = (typeof GROUP_BY_STATUS)[ItemStatus];

function findAutoSendHold(
  item: UploadItem,
  state: ConsentState,
  event: KnownEvent,
): ItemStatus | null {
  const consent = findEventConsent(state, event);
  const isCapturedIn = (ranges: TimeRange[]) =>
    ranges.some((range) => containsInstant(range, item.capturedAt));

  if (item.origin !== 'camera') return item.origin;
  if (!consent?.isEnabled) return 'auto-send-off';
  if (isCapturedIn(Object.values(consent.cededRanges))) return 'other-event';
  const isApproved = item.approvedGrantNumber === consent.grantNumber;
  if (!isApproved && isCapturedIn(consent.privateRanges)) return 'private';
  if (state.libraryAccess === 'none') return 'no-access';
  if (!isApproved && isCapturedIn(consent.reviewRanges)) return 'unreviewed';
  return getEffectivePreferences(state, event).paused ? 'paused' : null;
}

export function findNetworkHold(connection: Connection, isWifiOnly: boolean): ItemStatus | null {
  const { network } = connection;
  if (network.type === 'none') return 'offline';
  if (!network.isInternetReachable) return 'no-internet';
  if (isWifiOnly && connection.canDetectWifi) {
    if (network.type === 'cellular' || network.type === 'vpn') return network.type;
    if (network.type === 'unknown') return 'unknown-network';
    if (network.isMetered) return 'metered';
  }
  return connection.isServerReachable ? null : 'unreachable';
}

export function requiresWifi(item: UploadItem, { consentState, events }: SendConditions): boolean {
  return isEventWifiOnly(consentState, events[item.eventId]) && !item.ignoresWifiOnly;
}

/** The one rule that decides whether an item may leave the device now, and if not, why. */
export function getItemStatus(item: UploadItem, conditions: SendConditions): ItemStatus {
  const { consentState, connection, now } = conditions;
  if (item.state === 'done') return item.outcome ?? 'processing';

  const event = conditions.events[item.eventId];
  if (!event?.joinedAt) return 'not-member';
  const ineligibilityReason = findIneligibilityReason({
    window: event,
    consentedRange: findEventConsent(consentState, event)?.range ?? event,
    capturedAt: item.capturedAt,
    source: item.source,
    now,
  });
  if (ineligibilityReason) return ineligibilityReason;
  if (item.state === 'private') return 'private';

  const autoSendHold = item.source === 'auto' && findAutoSendHold(item, consentState, event);
  if (autoSendHold) return autoSendHold;
  if (item.state === 'failed') return 'failed';

  const networkHold = findNetworkHold(connection, requiresWifi(item, conditions));
  if (networkHold) return networkHold;
  return item.retryAt !== null && item.retryAt > now ? 'backoff' : 'ready';
}
