// Doubles of expo-constants, expo-device and expo-localization.
import { createNativeState } from './native-state';

export const nativeDevice = createNativeState(() => ({ modelName: 'iPhone 15 Pro' }));
export const buildSettings = createNativeState(() => ({ serverUrl: '' }));

export const getLocales = () => [{ languageTag: 'en-US' }];
export const getCalendars = () => [{ timeZone: process.env.TZ ?? null, uses24hourClock: true }];

export default { expoConfig: { extra: buildSettings } };
