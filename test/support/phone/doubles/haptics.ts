// A double of expo-haptics, after HapticsModule.swift and HapticsModule.kt.
import { createCodedError, createNativeState } from './native-state';

export const NotificationFeedbackType = { Success: 'success', Error: 'error' };

export const nativeHaptics = createNativeState(() => ({
  isAvailable: true,
  patterns: [] as string[],
}));

async function playPattern(pattern: string) {
  if (!nativeHaptics.isAvailable) throw createCodedError('ERR_UNAVAILABLE');
  nativeHaptics.patterns.push(pattern);
}

export const selectionAsync = () => playPattern('selection');
export const impactAsync = (style = 'medium') => playPattern(`impact:${style}`);
export const notificationAsync = (type = 'success') => playPattern(`notification:${type}`);
