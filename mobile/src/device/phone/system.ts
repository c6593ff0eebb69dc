import { noop } from 'es-toolkit';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import {
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from 'expo-haptics';
import * as Linking from 'expo-linking';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { getCalendars, getLocales } from 'expo-localization';

import type { Biometrics, CryptoProvider, Haptics, Links, Locale } from '@/device/system';

export function readLocale(): Locale {
  const [{ languageTag }] = getLocales();
  const [{ timeZone, uses24hourClock }] = getCalendars();
  return { languageTag, timeZone: timeZone ?? 'UTC', uses24HourClock: uses24hourClock };
}

export const phoneCrypto: CryptoProvider = {
  createUuid: randomUUID,
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};

export const phoneLinks: Links = {
  getInitialUrl: Linking.getInitialURL,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
};

export const phoneBiometrics: Biometrics = {
  async authenticateOwner(promptMessage) {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    const { success } = await authenticateAsync({ promptMessage });
    return success ? 'success' : 'failure';
  },
};

const FEEDBACK_PLAYERS = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const phoneHaptics: Haptics = {
  // Feedback is optional, and a tablet may have no vibration motor.
  playFeedback: (kind) => void FEEDBACK_PLAYERS[kind]().catch(noop),
};
