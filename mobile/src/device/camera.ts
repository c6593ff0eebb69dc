import type { MediaKind } from '@everyroll/contract/media';
import type { ComponentType, Ref } from 'react';

import type { MediaFile } from './files';
import type { Permission } from './system';

/** Captured files are temporary: retain or delete them through the FileStore. */
export interface CameraHandle {
  takePhoto: () => Promise<MediaFile>;
  /** Starts recording, and resolves after `stopRecording`. */
  recordVideo: () => Promise<MediaFile>;
  stopRecording: () => void;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  facing: 'front' | 'back';
  mode?: MediaKind;
  flash?: 'off' | 'on' | 'auto';
  /** Records video without sound, for when the microphone permission is denied. */
  isMuted?: boolean;
  onReady?: () => void;
  onError?: (error: Error) => void;
  /** Enables QR scanning. Called repeatedly while a code is in view. */
  onQrCode?: (text: string) => void;
}

export interface Camera {
  getPermission: () => Promise<Permission>;
  requestPermission: () => Promise<Permission>;
  requestMicrophonePermission: () => Promise<Permission>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
