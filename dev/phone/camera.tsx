import type { BrowserFileStore } from '@everyroll/web/device/file-store';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useStore } from 'zustand';

import type { Camera, CameraPreviewProps } from '@/device/camera';

import type { StandInPermissions } from '../stand-ins/permissions';
import type { PhoneStore } from '../stand-ins/phone-state';
import { capturePhoto, captureVideo, loadImage, VIDEO_SIZE } from './canvas';
import { createSceneUri } from './sample-pictures';

const QR_SCAN_INTERVAL_MS = 300;

export function createStandInCamera(
  store: PhoneStore,
  permissions: StandInPermissions,
  files: BrowserFileStore,
): Camera {
  function Preview({ ref, facing, flash, onReady, onError, onQrCode }: CameraPreviewProps) {
    const [sceneUri, setSceneUri] = useState(createSceneUri);
    const imageUri = useStore(store, (state) => state.cameraImageUri) ?? sceneUri;
    const qrCodeText = useStore(store, (state) => state.qrCodeText);
    const stopRecordingRef = useRef<() => void>(null);

    useEffect(() => store.setState({ cameraSettings: { facing, flash } }), [facing, flash]);

    const reportStart = useEffectEvent(() => {
      if (store.getState().isCameraBusy) onError?.(new Error('The camera is in use'));
      else onReady?.();
    });
    const scanQrCode = useEffectEvent(() => {
      if (qrCodeText !== null) onQrCode?.(qrCodeText);
    });
    useEffect(() => {
      reportStart();
      const timer = setInterval(() => scanQrCode(), QR_SCAN_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        stopRecordingRef.current?.();
      };
    }, []);

    useImperativeHandle(ref, () => ({
      async takePhoto() {
        const image = await loadImage(imageUri);
        const file = files.addTemporaryFile(await capturePhoto(image));
        setSceneUri(createSceneUri());
        return { ...file, kind: 'photo', width: image.width, height: image.height };
      },
      async recordVideo() {
        const stopRequest = new Promise<void>((resolve) => (stopRecordingRef.current = resolve));
        const video = await captureVideo(await loadImage(imageUri), stopRequest);
        return { ...files.addTemporaryFile(video), kind: 'video', ...VIDEO_SIZE };
      },
      stopRecording: () => stopRecordingRef.current?.(),
    }));

    return (
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.preview]}>
        <Image source={{ uri: imageUri }} style={StyleSheet.absoluteFill} />
        {!!qrCodeText && onQrCode && (
          <View>
            <QRCode value={qrCodeText} size={180} quietZone={12} />
          </View>
        )}
      </View>
    );
  }

  return {
    getPermission: () => permissions.getPermission('camera'),
    requestPermission: () => permissions.requestPermission('camera'),
    requestMicrophonePermission: () => permissions.requestPermission('microphone'),
    Preview,
  };
}

const styles = StyleSheet.create({ preview: { alignItems: 'center', justifyContent: 'center' } });
