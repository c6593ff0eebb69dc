import { range } from 'es-toolkit';

import type { NetworkCondition } from '../../../dev/stand-ins/phone-state';

export type PauseScope = 'event' | 'global';

interface OraclePhoto {
  minute: number | null;
  isFromCamera: boolean;
  decision: 'approved' | 'private' | null;
}

/**
 * States what may be sent, as sets of whole minutes. It shares no code with the app, which works
 * with time ranges.
 */
export class ConsentOracle {
  readonly photos = new Map<string, OraclePhoto>();
  readonly pauseStartMinutes = new Map<PauseScope, number>();
  network: NetworkCondition = 'wifi';
  isEnabled = false;
  isWifiOnly = false;
  private windowMinutes = new Set<number>();
  private agreedMinutes = new Set<number>();
  private readonly reviewMinutes = new Set<number>();
  private readonly privateMinutes = new Set<number>();

  constructor(public currentMinute: number) {}

  setWindow(startMinute: number, endMinute: number) {
    this.windowMinutes = new Set(range(startMinute, endMinute));
  }

  acceptWindow() {
    for (const minute of this.windowMinutes) {
      const isNewPastTime = minute <= this.currentMinute && !this.agreedMinutes.has(minute);
      if (isNewPastTime) this.reviewMinutes.add(minute);
    }
    this.agreedMinutes = new Set(this.windowMinutes);
  }

  requireReviewOfPast() {
    for (const minute of range(this.currentMinute + 1)) this.reviewMinutes.add(minute);
  }

  enableAutoSend() {
    this.isEnabled = true;
    this.pauseStartMinutes.delete('event');
    this.acceptWindow();
    this.requireReviewOfPast();
    for (const photo of this.photos.values()) {
      if (photo.decision === 'approved') photo.decision = null;
    }
  }

  disableAutoSend() {
    this.isEnabled = false;
    this.pauseStartMinutes.delete('event');
  }

  startPause(scope: PauseScope) {
    if (!this.pauseStartMinutes.has(scope)) {
      this.pauseStartMinutes.set(scope, this.currentMinute + 1);
    }
  }

  endPause(scope: PauseScope, keepsPrivate: boolean) {
    const startMinute = this.pauseStartMinutes.get(scope);
    this.pauseStartMinutes.delete(scope);
    if (!keepsPrivate || startMinute === undefined) return;
    for (const minute of range(startMinute, this.currentMinute + 1))
      this.privateMinutes.add(minute);
  }

  keepReviewedTimePrivate() {
    for (const minute of this.reviewMinutes) {
      if (this.agreedMinutes.has(minute)) this.privateMinutes.add(minute);
    }
  }

  recordDecision(assetIds: string[], decision: OraclePhoto['decision']) {
    for (const [assetId, photo] of this.photos) {
      if (assetIds.includes(assetId)) photo.decision = decision;
    }
  }

  isInWindow(assetId: string): boolean {
    return this.windowMinutes.has(this.photos.get(assetId)?.minute ?? -1);
  }

  /** Applies every rule that the phone can apply without hearing from the server. */
  isAllowedByMember(assetId: string): boolean {
    const photo = this.photos.get(assetId);
    if (!photo?.isFromCamera || photo.minute === null || photo.decision === 'private') return false;
    if (!this.isEnabled || this.pauseStartMinutes.size > 0) return false;
    if (this.isWifiOnly && this.network !== 'wifi' && this.network !== 'ethernet') return false;
    if (!this.agreedMinutes.has(photo.minute)) return false;
    if (photo.decision === 'approved') return true;
    return !this.reviewMinutes.has(photo.minute) && !this.privateMinutes.has(photo.minute);
  }
}
