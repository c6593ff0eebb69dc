import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps } from '@/device/camera';
import type { MediaFile } from '@/device/files';

import { toLocalFile } from './file-store';

const JPEG_QUALITY = 0.92;
/** Within the server's limit, and the largest value that Android's 32-bit option holds. */
const MAX_RECORDING_BYTES = 2 ** 31 - 1;

async function takePhoto(view: CameraView | null): Promise<MediaFile> {
  const picture = await view?.takePictureAsync({ quality: JPEG_QUALITY });
  if (!picture) throw new Error('The camera returned no picture');
  const { uri, width, height } = picture;
  return { ...toLocalFile(new File(uri)), kind: 'photo', width, height };
}

async function recordVideo(view: CameraView | null): Promise<MediaFile> {
  const recording = await view?.recordAsync({ maxFileSize: MAX_RECORDING_BYTES });
  if (!recording) throw new Error('The camera returned no recording');
  return { ...toLocalFile(new File(recording.uri)), kind: 'video', width: 0, height: 0 };
}

export function CameraPreview({
  ref,
  facing,
  mode,
  flash,
  isMuted,
  onReady,
  onError,
  onQrCode,
}: CameraPreviewProps) {
  const viewRef = useRef<CameraView>(null);
  // Android never settles a capture that is requested before the camera has opened.
  const readyViewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePhoto: () => takePhoto(readyViewRef.current),
    recordVideo: () => recordVideo(readyViewRef.current),
    stopRecording: () => readyViewRef.current?.stopRecording(),
  }));

  function handleReady() {
    readyViewRef.current = viewRef.current;
    onReady?.();
  }

  const isVideo = mode === 'video';
  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      mode={isVideo ? 'video' : 'picture'}
      flash={flash}
      enableTorch={isVideo && flash === 'on'}
      // Keeps the microphone off for photos, selfies and QR codes.
      mute={!isVideo || isMuted}
      responsiveOrientationWhenOrientationLocked
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={onQrCode && (({ data }) => onQrCode(data))}
      onCameraReady={handleReady}
      onMountError={({ message }) => onError?.(new Error(message))}
    />
  );
}
