// Doubles of expo-constants and expo-device.
import { createNativeState } from './native-state';

export const nativeDevice = createNativeState(() => ({ modelName: 'iPhone 15 Pro' }));
export const buildSettings = createNativeState(() => ({ serverUrl: '' }));

export default { expoConfig: { extra: buildSettings } };
