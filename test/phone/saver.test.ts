import { expect, test, vi } from 'vitest';

import { PermissionDeniedError } from '@/device/files';

import { describeContract } from '../support/phone/contract/describe-contract';
import { startNativePhone } from '../support/phone/contract/native-phone';
import { listAllAssets } from '../support/phone/contract/test-phone';
import { listCacheFileNames } from '../support/phone/doubles/file-system';
import { nativeLibrary } from '../support/phone/doubles/media-library';
import { Platform } from '../support/phone/doubles/react-native';
import { startRecordingServer } from '../support/phone/recording-server';

const fileName = 'Beach-day-highlights.mp4';

describeContract('saver', (startPhone) => {
  test('saves the download under the asset id that it returns', async () => {
    const { saver, library, readFile } = startPhone();
    const { url } = await startRecordingServer();
    const file = await library.openAsset(await saver.saveRemoteMedia({ url, fileName }));
    expect(String(await readFile(file))).toBe('response body');
  });

  test('marks the asset as the app’s own, whatever its name', async () => {
    const phone = startPhone();
    await phone.saver.saveRemoteMedia({ url: (await startRecordingServer()).url, fileName });
    expect(await listAllAssets(phone)).toMatchObject([{ origin: 'everyroll' }]);
  });

  test('reports its progress as a fraction', async () => {
    const { url } = await startRecordingServer();
    const onProgress = vi.fn();
    await startPhone().saver.saveRemoteMedia({ url, fileName, onProgress });
    await expect.poll(() => onProgress.mock.lastCall).toEqual([1]);
  });

  test('does not save an error response', async () => {
    const phone = startPhone();
    const { url } = await startRecordingServer(404);
    await expect(phone.saver.saveRemoteMedia({ url, fileName })).rejects.toThrow('404');
    expect(await listAllAssets(phone)).toEqual([]);
  });

  test('saves nothing once the signal has aborted', async () => {
    const phone = startPhone();
    const request = {
      url: (await startRecordingServer()).url,
      fileName,
      signal: AbortSignal.abort(),
    };
    await expect(phone.saver.saveRemoteMedia(request)).rejects.toThrow();
    expect(await listAllAssets(phone)).toEqual([]);
  });

  test('downloads nothing without a permission that the system requires', async () => {
    const { saver, setPermission } = startPhone();
    Platform.Version = 32;
    setPermission('library', 'denied');
    const { url, requests } = await startRecordingServer();
    await expect(saver.saveRemoteMedia({ url, fileName })).rejects.toThrow(PermissionDeniedError);
    expect(requests).toEqual([]);
  });
});

test('a download leaves no temporary copy', async () => {
  const { url } = await startRecordingServer();
  await startNativePhone('ios').saver.saveRemoteMedia({ url, fileName });
  expect(listCacheFileNames()).toEqual([]);
});

test('Android 13 saves without any permission', async () => {
  const { saver, setPermission } = startNativePhone('android');
  Platform.Version = 33;
  setPermission('library', 'denied');
  await saver.saveRemoteMedia({ url: (await startRecordingServer()).url, fileName });
  expect(nativeLibrary.assets).toHaveLength(1);
});
