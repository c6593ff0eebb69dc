import { setImmediate as waitForTick } from 'node:timers/promises';

import { MINUTE_MS } from '@everyroll/contract/limits';
import { partition } from 'es-toolkit';

import type { AssetOrigin } from '@/device/library';
import { selectResumableEntries, type QueueEntry } from '@/services/auto-send/queue/queue-entries';

import type { NetworkCondition } from '../../../dev/stand-ins/phone-state';
import { getTestTime } from '../fixtures';
import { startHeadlessPhone } from '../phone/headless-phone';
import { ConsentOracle, type PauseScope } from './consent-oracle';
import {
  createFakeUploadServer,
  type ResponseTemplate,
  type TRANSFER_FAULTS,
} from './fake-upload-server';

const FIRST_MINUTE = 10;
const LONGEST_BACKOFF_MINUTES = 30;

function toInstant(minute: number): string {
  return new Date(Date.parse(getTestTime('14:00')) + minute * MINUTE_MS).toISOString();
}

const getKeys = (entries: QueueEntry[]) => entries.map(({ key }) => key);
const getAssetIds = (entries: QueueEntry[]) => entries.map(({ item }) => item.assetId);

/** Runs the real app against the fake server, and checks each transfer against the oracle. */
export async function startSimulation(template: ResponseTemplate) {
  const oracle = new ConsentOracle(FIRST_MINUTE);
  const violations: string[] = [];
  const server = createFakeUploadServer(template, (assetId, phase) => {
    if (!oracle.isAllowedByMember(assetId)) violations.push(`${assetId} lacks consent (${phase})`);
    if (phase === 'last') return;
    if (!oracle.isInWindow(assetId)) violations.push(`${assetId} is outside the window`);
    if (server.acknowledgedIds.has(assetId)) violations.push(`${assetId} is sent again`);
  });
  const { event, transports } = server;
  const { session } = template;

  function editWindow(startMinute: number, durationMinutes: number) {
    const endMinute = startMinute + durationMinutes;
    oracle.setWindow(startMinute, endMinute);
    server.setWindow({ startAt: toInstant(startMinute), endAt: toInstant(endMinute) });
  }

  // Photos are taken on the minute and actions follow half a minute later, so that none coincide.
  const getActionTime = () => toInstant(oracle.currentMinute + 0.5);
  editWindow(5, 45);
  const serverUrl = 'http://server.invalid';
  const phone = await startHeadlessPhone({ serverUrl, session, transports, time: getActionTime() });

  function advanceClock(minuteCount: number) {
    oracle.currentMinute += minuteCount;
    phone.setTime(getActionTime());
  }

  const actions = {
    editWindow,
    async takePhoto(ageMinutes: number | null, origin: AssetOrigin) {
      const minute = ageMinutes === null ? null : Math.max(oracle.currentMinute - ageMinutes, 0);
      const id = `photo-${oracle.photos.size}`;
      oracle.photos.set(id, { minute, isFromCamera: origin === 'camera', decision: null });
      const creationTime = minute === null ? null : Date.parse(toInstant(minute));
      await phone.takePhoto({ id, origin, creationTime, content: new Uint8Array(1) });
    },
    pauseSending(scope: PauseScope) {
      oracle.startPause(scope);
      return phone.autoSend.pauseSending(scope === 'event' ? event.id : null);
    },
    async resumeSending(keepsPrivate: boolean) {
      const [scope] = oracle.pauseStartMinutes.keys();
      if (!scope) return;
      const eventId = scope === 'event' ? event.id : null;
      await phone.autoSend.scanLibrary();
      const state = phone.autoSend.consentStore.getState();
      const shownEntries = selectResumableEntries(phone.listEntries(), state, eventId);
      if (keepsPrivate) oracle.recordDecision(getAssetIds(shownEntries), 'private');
      oracle.endPause(scope, keepsPrivate);
      await phone.autoSend.resumeSending(eventId, { keepsPrivate });
    },
    disableAutoSend() {
      oracle.disableAutoSend();
      return phone.autoSend.disableAutoSend(event.id);
    },
    async enableAutoSend() {
      if (oracle.isEnabled) return;
      oracle.enableAutoSend();
      await phone.autoSend.answerConsent(event, { isEnabled: true, isWifiOnly: oracle.isWifiOnly });
      await phone.autoSend.scanLibrary();
    },
    acceptWindow() {
      oracle.acceptWindow();
      return phone.autoSend.acceptWindow(event);
    },
    async reviewItems(approvalMask: number) {
      await phone.autoSend.scanLibrary();
      const shownEntries = phone.listEntries().filter(({ group }) => group === 'review');
      if (shownEntries.length === 0) return;
      const [approved, excluded] = partition(
        shownEntries,
        (entry) => (approvalMask >> shownEntries.indexOf(entry)) % 2 === 1,
      );
      oracle.recordDecision(getAssetIds(approved), 'approved');
      oracle.recordDecision(getAssetIds(excluded), 'private');
      if (approved.length === 0) oracle.keepReviewedTimePrivate();
      const decision = { approvedKeys: getKeys(approved), excludedKeys: getKeys(excluded) };
      await phone.autoSend.submitReview(event.id, decision);
    },
    setWifiOnly(isWifiOnly: boolean) {
      oracle.isWifiOnly = isWifiOnly;
      return phone.autoSend.setEventWifiOnly(event.id, isWifiOnly);
    },
    setNetwork(network: NetworkCondition) {
      oracle.network = network;
      phone.setNetwork(network);
    },
    addFault: (fault: (typeof TRANSFER_FAULTS)[number]) => void server.pendingFaults.push(fault),
    killAndRestart: phone.restartApp,
    async signOutAndIn() {
      await phone.getRuntime().endSession('signed-out');
      oracle.requireReviewOfPast();
      await phone.getRuntime().startSession(session);
    },
  };
  await actions.enableAutoSend();

  /** Few ticks leave the scan or transfer that the action started unfinished. */
  async function runStep(action: () => unknown, tickCount: number) {
    // A tap or a socket frame always starts its own task, never between two microtasks.
    await waitForTick();
    advanceClock(1);
    await action();
    for (let tick = 0; tick < tickCount; tick++) await waitForTick();
  }

  /** Removes every obstacle that is not a decision, and lists the eligible photos still missing. */
  async function finishSending(): Promise<string[]> {
    server.pendingFaults.length = 0;
    actions.setNetwork('wifi');
    while (oracle.pauseStartMinutes.size > 0) await actions.resumeSending(false);
    await phone.killApp();
    advanceClock(LONGEST_BACKOFF_MINUTES + 1);
    await phone.restartApp();
    await phone.drainQueue();
    return [...oracle.photos.keys()].filter(
      (id) => oracle.isInWindow(id) && oracle.isAllowedByMember(id) && !server.storedIds.has(id),
    );
  }

  return { actions, violations, server, runStep, finishSending, stop: phone.killApp };
}

export type SimulationActions = Awaited<ReturnType<typeof startSimulation>>['actions'];
