import { accountEndpoints, type Session } from '@everyroll/contract/accounts';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { Device } from '@/device/device';

import { createApiClient } from './api/api-client';
import { createExclusiveRunner } from './exclusive-runner';
import type { StopReason } from './session/account-scope';
import { startAccountServices, type AccountServices } from './session/account-services';
import {
  deleteStoredSession,
  readStoredSession,
  writeStoredSession,
} from './session/stored-session';

type SessionState =
  | { status: 'restoring' }
  | { status: 'signed-out'; reason?: StopReason }
  | { status: 'signed-in'; services: AccountServices };

/**
 * Owns the session and its services. An entry point creates one runtime per process and shares it
 * between the user interface and background windows, so that there is only ever one upload queue.
 */
export function createRuntime(device: Device) {
  const sessionStore = createStore<SessionState>(() => ({ status: 'restoring' }));
  const runExclusively = createExclusiveRunner();

  function runTransition(transition: (state: SessionState) => Promise<void>): Promise<void> {
    return runExclusively(() => transition(sessionStore.getState()));
  }

  async function activateSession(session: Session) {
    const services = await startAccountServices(
      device,
      session,
      () => void expireSession(session.token),
    );
    sessionStore.setState({ status: 'signed-in', services }, true);
  }

  async function deactivateSession(state: SessionState, reason: StopReason) {
    if (state.status !== 'signed-in') return;
    sessionStore.setState({ status: 'signed-out', reason }, true);
    await state.services.stop(reason);
    if (reason !== 'shutdown') await deleteStoredSession(device);
  }

  /** A late 401 for an earlier session must not end the current one. */
  function expireSession(token: string): Promise<void> {
    return runTransition(async (state) => {
      if (state.status === 'signed-in' && state.services.token === token) {
        await deactivateSession(state, 'session-expired');
      }
    });
  }

  /** Does nothing once it has succeeded. */
  function restoreSession(): Promise<void> {
    return runTransition(async (state) => {
      if (state.status !== 'restoring') return;
      const session = await readStoredSession(device);
      if (session) await activateSession(session);
      else sessionStore.setState({ status: 'signed-out' }, true);
    });
  }

  function startSession(session: Session): Promise<void> {
    return runTransition(async (state) => {
      await deactivateSession(state, 'signed-out');
      await writeStoredSession(device, session);
      await activateSession(session);
    });
  }

  function endSession(reason: StopReason): Promise<void> {
    return runTransition((state) => deactivateSession(state, reason));
  }

  /** Works offline too: the token is then only deleted from this device. */
  function signOut(): Promise<void> {
    return runTransition(async (state) => {
      if (state.status !== 'signed-in') return;
      await deactivateSession(state, 'signed-out');
      state.services.api.callEndpoint(accountEndpoints.logOut).catch(noop);
    });
  }

  /** The request is part of the transition, so the 401s that it causes cannot end the session first. */
  function deleteAccount(): Promise<void> {
    return runTransition(async (state) => {
      if (state.status !== 'signed-in') return;
      await state.services.api.callEndpoint(accountEndpoints.deleteAccount);
      await deactivateSession(state, 'account-deleted');
    });
  }

  async function runBackgroundWindow(signal: AbortSignal): Promise<void> {
    await restoreSession();
    const state = sessionStore.getState();
    if (state.status === 'signed-in') await state.services.runBackgroundWork(signal);
  }

  return {
    device,
    sessionStore,
    publicApi: createApiClient(device),
    restoreSession,
    startSession,
    endSession,
    signOut,
    deleteAccount,
    runBackgroundWindow,
  };
}

export type Runtime = ReturnType<typeof createRuntime>;
