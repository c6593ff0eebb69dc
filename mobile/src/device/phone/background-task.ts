import { MINUTE_MS } from '@everyroll/contract/limits';
import {
  addExpirationListener,
  BackgroundTaskResult,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { refreshNetworkState } from './network-monitor';

const TASK_NAME = 'background-window';
/** The shortest interval that Android allows. Both systems treat it as a lower bound. */
const MINIMUM_INTERVAL_MINUTES = 15;

type WindowRunner = (signal: AbortSignal) => Promise<void>;

/**
 * Android stops a task after ten minutes without notice. iOS allows a few minutes, and the library
 * drops its expiry event (BackgroundTaskModule.swift requires a URL that the event lacks).
 */
function getTimeoutMs(): number {
  return (Platform.OS === 'ios' ? 4 : 9) * MINUTE_MS;
}

async function runTask(runWindow: WindowRunner): Promise<BackgroundTaskResult> {
  const expiry = new AbortController();
  const timer = setTimeout(() => expiry.abort(), getTimeoutMs());
  const subscription = Platform.OS === 'ios' ? addExpirationListener(() => expiry.abort()) : null;
  try {
    await refreshNetworkState();
    await runWindow(expiry.signal);
    return BackgroundTaskResult.Success;
  } catch (error) {
    console.warn('The background window failed', error);
    return BackgroundTaskResult.Failed;
  } finally {
    clearTimeout(timer);
    subscription?.remove();
  }
}

/** Call this at module scope: the library unregisters a task that is undefined when it is due. */
export function registerBackgroundTask(runWindow: WindowRunner) {
  defineTask(TASK_NAME, () => runTask(runWindow));
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(
    (error: unknown) => console.warn('Registering the background task failed', error),
  );
}
