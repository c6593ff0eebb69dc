import { Camera as ExpoCamera } from 'expo-camera';

import type { Camera } from '@/device/camera';

import { CameraPreview } from './CameraPreview';
import { toPermission } from './expo-results';

export const phoneCamera: Camera = {
  getPermission: () => ExpoCamera.getCameraPermissionsAsync().then(toPermission),
  requestPermission: () => ExpoCamera.requestCameraPermissionsAsync().then(toPermission),
  requestMicrophonePermission: () =>
    ExpoCamera.requestMicrophonePermissionsAsync().then(toPermission),
  Preview: CameraPreview,
};
