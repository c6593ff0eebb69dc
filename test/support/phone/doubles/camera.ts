// A double of expo-camera, after CameraView.swift and ExpoCameraView.kt.
import type { CameraRecordingOptions, CameraViewProps } from 'expo-camera';
import { Component } from 'react';
import { Platform } from 'react-native';

import { writeCacheFile } from './file-system';
import { createCodedError, createNativeState } from './native-state';

/** CameraView.tsx reports an unchanged barcode at this interval. */
const BARCODE_INTERVAL_MS = 500;
const MAX_KOTLIN_INT = 2 ** 31 - 1;

export const nativeCamera = createNativeState(() => ({
  permissions: { camera: 'granted', microphone: 'granted' },
  isBusy: false,
  qrCodeText: null as string | null,
  nextPhoto: Uint8Array.of(0xff, 0xd8),
  props: {} as CameraViewProps,
}));

type PermissionName = keyof typeof nativeCamera.permissions;

async function getPermission(name: PermissionName) {
  const status = nativeCamera.permissions[name];
  return {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
    expires: 'never',
  };
}

function requestPermission(name: PermissionName) {
  if (nativeCamera.permissions[name] === 'undetermined') nativeCamera.permissions[name] = 'granted';
  return getPermission(name);
}

export const Camera = {
  getCameraPermissionsAsync: () => getPermission('camera'),
  requestCameraPermissionsAsync: () => requestPermission('camera'),
  requestMicrophonePermissionsAsync: () => requestPermission('microphone'),
};

export class CameraView extends Component<CameraViewProps> {
  private barcodeTimer: ReturnType<typeof setInterval> | undefined;
  private finishRecording: (() => void) | undefined;

  override componentDidMount() {
    this.barcodeTimer = setInterval(() => this.scanBarcode(), BARCODE_INTERVAL_MS);
    queueMicrotask(() => {
      if (nativeCamera.isBusy)
        this.props.onMountError?.({ message: 'Camera could not be started' });
      else this.props.onCameraReady?.();
    });
  }
  override componentWillUnmount() {
    clearInterval(this.barcodeTimer);
  }
  async takePictureAsync() {
    // Without a capture use case, Android drops the promise.
    if (nativeCamera.isBusy) await new Promise<never>(() => {});
    const { uri } = writeCacheFile('Camera/photo.jpg', nativeCamera.nextPhoto);
    return { uri, width: 640, height: 480 };
  }
  async recordAsync({ maxFileSize = 0 }: CameraRecordingOptions) {
    if (this.props.mode !== 'video') throw createCodedError('ERR_CAMERA_OUTPUT_NOT_READY');
    if (Platform.OS === 'android') {
      const hasMicrophone = nativeCamera.permissions.microphone === 'granted';
      if (!this.props.mute && !hasMicrophone) throw createCodedError('ERR_MISSING_PERMISSIONS');
      if (maxFileSize > MAX_KOTLIN_INT) throw new Error('maxFileSize does not fit an Int');
    }
    await new Promise<void>((resolve) => (this.finishRecording = resolve));
    return { uri: writeCacheFile('Camera/video.mov', 'video').uri };
  }
  stopRecording() {
    this.finishRecording?.();
  }
  override render() {
    nativeCamera.props = this.props;
    return null;
  }

  /** Android binds its barcode analyzer in picture mode only. */
  private scanBarcode() {
    const { mode = 'picture', barcodeScannerSettings, onBarcodeScanned } = this.props;
    const isScanning = mode === 'picture' && barcodeScannerSettings?.barcodeTypes.includes('qr');
    const data = nativeCamera.qrCodeText;
    if (isScanning && data !== null) onBarcodeScanned?.({ type: 'qr', data });
  }
}
