// Doubles of expo-background-task and expo-task-manager.
import { addNativeListener, createNativeState } from './native-state';

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

const scheduler = createNativeState(() => ({
  executors: new Map<string, () => Promise<number>>(),
  registeredName: '',
  expirationListeners: new Set<() => void>(),
}));

export function runRegisteredTask(): Promise<number> {
  const executeTask = scheduler.executors.get(scheduler.registeredName);
  if (!executeTask) throw new Error('No task is registered');
  return executeTask();
}

export function expireRunningTask() {
  for (const listener of scheduler.expirationListeners) listener();
}

export function defineTask(name: string, executeTask: () => Promise<number>) {
  scheduler.executors.set(name, executeTask);
}

export async function registerTaskAsync(name: string) {
  if (!scheduler.executors.has(name)) throw new Error(`Task '${name}' is not defined`);
  scheduler.registeredName = name;
}

export function addExpirationListener(listener: () => void) {
  return addNativeListener(scheduler.expirationListeners, listener);
}
