import { act, createElement, createRef } from 'react';
import { expect, test, vi } from 'vitest';

import type { Camera, CameraHandle, CameraPreviewProps } from '@/device/camera';

import { describeContract } from '../support/phone/contract/describe-contract';
import { startNativePhone } from '../support/phone/contract/native-phone';
import { nativeCamera } from '../support/phone/doubles/camera';
import { renderElement } from '../support/phone/render-element';

async function mountPreview(camera: Camera, props: Partial<CameraPreviewProps> = {}) {
  const ref = createRef<CameraHandle>();
  await renderElement(createElement(camera.Preview, { ref, facing: 'back', ...props }));
  return ref.current;
}

function recordShortVideo(preview: CameraHandle) {
  const recording = preview.recordVideo();
  preview.stopRecording();
  return recording;
}

describeContract('camera', (startPhone) => {
  test('reads the permission without asking for it', async () => {
    const { camera, setPermission } = startPhone();
    setPermission('camera', 'undetermined');
    expect(await camera.getPermission()).toEqual({ status: 'undetermined', canAskAgain: true });
  });

  test.each([
    ['camera', 'requestPermission', 'microphone'],
    ['microphone', 'requestMicrophonePermission', 'camera'],
  ] as const)('obtains the %s permission through %s', async (name, method, deniedName) => {
    const { camera, setPermission } = startPhone();
    setPermission(name, 'undetermined');
    setPermission(deniedName, 'denied');
    expect(await camera[method]()).toEqual({ status: 'granted', canAskAgain: true });
  });

  test('reports that the preview is ready', async () => {
    const onReady = vi.fn();
    await mountPreview(startPhone().camera, { onReady });
    expect(onReady).toHaveBeenCalledOnce();
  });

  test('reports an error while another app holds the camera', async () => {
    const { camera, occupyCamera } = startPhone();
    const onError = vi.fn();
    occupyCamera();
    await mountPreview(camera, { onError });
    expect(onError).toHaveBeenCalledExactlyOnceWith(expect.any(Error));
  });

  test('applies the lens and the flash mode', async () => {
    const { camera, getCameraSettings } = startPhone();
    await mountPreview(camera, { facing: 'front', flash: 'auto' });
    expect(getCameraSettings()).toEqual({ facing: 'front', flash: 'auto' });
  });

  test('takes a photo as a readable file', async () => {
    const { camera, readFile } = startPhone();
    const photo = await act((await mountPreview(camera)).takePhoto);
    const bytes = (await readFile(photo)).length;
    expect(photo).toMatchObject({ kind: 'photo', width: 640, height: 480, bytes });
  });

  test('delivers a readable video when the recording is stopped', async () => {
    const { camera, readFile } = startPhone();
    const video = await recordShortVideo(await mountPreview(camera, { mode: 'video' }));
    expect(video).toMatchObject({ kind: 'video', bytes: (await readFile(video)).length });
  });

  test('records a muted video without the microphone permission', async () => {
    const { camera, setPermission } = startPhone();
    setPermission('microphone', 'denied');
    const preview = await mountPreview(camera, { mode: 'video', isMuted: true });
    expect((await recordShortVideo(preview)).kind).toBe('video');
  });

  test('takes a selfie that the app can delete', async () => {
    const { camera, files } = startPhone();
    const selfie = await act((await mountPreview(camera, { facing: 'front' })).takePhoto);
    await files.deleteFile(selfie);
    expect(await files.hasFile(selfie)).toBe(false);
  });

  test('reports the text of a QR code repeatedly while it is in view', async () => {
    const { camera, showQrCode } = startPhone();
    const onQrCode = vi.fn();
    vi.useFakeTimers({ toFake: ['setInterval'] });
    showQrCode('everyroll://j/ABCD2345');
    await mountPreview(camera, { onQrCode });
    vi.advanceTimersByTime(1000);
    expect(onQrCode).toHaveBeenNthCalledWith(2, 'everyroll://j/ABCD2345');
  });
});

test('on Android, a photo rejects instead of hanging if the camera has not opened', async () => {
  const { camera, occupyCamera } = startNativePhone('android');
  occupyCamera();
  await expect((await mountPreview(camera)).takePhoto()).rejects.toThrow('no picture');
});

test.each([
  ['photo', true],
  ['video', false],
] as const)('in %s mode, the native view’s mute is %s', async (mode, expectedMute) => {
  await mountPreview(startNativePhone('ios').camera, { mode, isMuted: false });
  expect(nativeCamera.props.mute).toBe(expectedMute);
});
