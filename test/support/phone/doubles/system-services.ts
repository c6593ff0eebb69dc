// Doubles of expo-clipboard, expo-linking and expo-sharing, and of React Native's `Share`.
import path from 'node:path';

import type { SystemRequest } from '../../../../dev/stand-ins/phone-state';
import { File } from './file-system';
import { addNativeListener, createCodedError, createNativeState } from './native-state';

type UrlListener = (event: { url: string }) => void;

export const nativeServices = createNativeState(() => ({
  requests: [] as SystemRequest[],
  sharedFile: null as File | null,
  initialUrl: null as string | null,
  urlListeners: new Set<UrlListener>(),
}));

function recordRequest(type: SystemRequest['type'], value: unknown) {
  if (typeof value !== 'string') throw new TypeError(`The value of ${type} must be a string`);
  nativeServices.requests.push({ type, value });
  return true;
}

export const setStringAsync = async (text: string) => recordRequest('copy-text', text);
export const openURL = async (url: string) => recordRequest('open-url', url);
export const openSettings = async () => void recordRequest('open-settings', '');
export const getInitialURL = async () => nativeServices.initialUrl;

export function addEventListener(_eventName: 'url', listener: UrlListener) {
  return addNativeListener(nativeServices.urlListeners, listener);
}

/** Both platforms accept only a readable local file. */
export async function shareAsync(uri: string) {
  const file = new File(uri);
  if (!file.exists) throw createCodedError('ERR_FILE_PERMISSION');
  nativeServices.sharedFile = file;
  recordRequest('share-file', path.basename(file.path));
}

/** The user always dismisses the sheet, which is no error. */
export const Share = {
  async share({ message }: { message?: string }) {
    recordRequest('share-text', message);
    return { action: 'dismissedAction', activityType: null };
  },
};
