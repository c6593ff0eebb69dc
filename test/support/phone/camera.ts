// A double of expo-camera whose permissions are granted.
import { Component } from 'react';

import { writeCacheFile } from './file-system';

export const nativeCamera = { nextPhoto: new Uint8Array() };

export const Camera = {
  getCameraPermissionsAsync: async () => ({ status: 'granted', canAskAgain: true }),
};

export class CameraView extends Component<{ onCameraReady?: () => void }> {
  override componentDidMount() {
    this.props.onCameraReady?.();
  }
  async takePictureAsync() {
    return {
      uri: writeCacheFile('Camera/photo.jpg', nativeCamera.nextPhoto).uri,
      width: 640,
      height: 480,
    };
  }
  override render() {
    return null;
  }
}
