import type { Event } from '@everyroll/contract/events';
import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraHandle } from '@/device/camera';
import type { MediaFile } from '@/device/files';
import { useServices } from '@/hooks/use-runtime';
import { showToast } from '@/stores/toast-store';

type CaptureState = { status: 'idle' | 'exposing' } | { status: 'recording'; startedAt: number };

/** Takes photos and videos and hands them to the queue. The shutter is free while one is saved. */
export function useCapture(event: Event, cameraRef: RefObject<CameraHandle | null>) {
  const { t } = useTranslation('camera');
  const { autoSend, device } = useServices();
  const [state, setState] = useState<CaptureState>({ status: 'idle' });
  const isFocused = useIsFocused();
  const hasExplainedLibraryRef = useRef(false);

  const stopRecording = () => cameraRef.current?.stopRecording();
  // Leaving the screen or the app ends the recording, so that it is saved rather than lost.
  usePreventRemove(state.status === 'recording', stopRecording);
  useEffect(() => {
    if (state.status !== 'recording') return undefined;
    if (!isFocused) cameraRef.current?.stopRecording();
    return device.lifecycle.subscribe(() => cameraRef.current?.stopRecording());
  }, [device, cameraRef, isFocused, state]);

  async function saveShot(capture: Promise<MediaFile>, capturedAt: number) {
    device.haptics?.playFeedback('impact');
    try {
      const shot = await capture.finally(() => setState({ status: 'idle' }));
      const { isInLibrary } = await autoSend.addCameraShot(event, shot, capturedAt);
      if (isInLibrary || hasExplainedLibraryRef.current) return;
      hasExplainedLibraryRef.current = true;
      showToast(t('notInLibrary'));
    } catch {
      device.haptics?.playFeedback('error');
      showToast(t('captureFailed'));
    }
  }

  function takePhoto() {
    if (!cameraRef.current) return;
    setState({ status: 'exposing' });
    void saveShot(cameraRef.current.takePhoto(), device.clock.getTime());
  }

  function startRecording() {
    if (!cameraRef.current) return;
    const startedAt = device.clock.getTime();
    setState({ status: 'recording', startedAt });
    void saveShot(cameraRef.current.recordVideo(), startedAt);
  }

  return { state, takePhoto, startRecording, stopRecording };
}
