import { expect, test } from 'vitest';

import { describeContract } from '../support/phone/contract/describe-contract';
import { startNativePhone } from '../support/phone/contract/native-phone';
import { nativeServices } from '../support/phone/doubles/system-services';
import { startRecordingServer } from '../support/phone/recording-server';

async function serveFile(status = 200) {
  const { url } = await startRecordingServer(status);
  return { url, fileName: 'cake.jpg', mimeType: 'image/jpeg' };
}

describeContract('sharing', (startPhone) => {
  test.each([
    ['copyText', 'copy-text'],
    ['shareText', 'share-text'],
  ] as const)('%s hands the text to the system', async (method, type) => {
    const { sharing, listSystemRequests } = startPhone();
    await sharing[method]('Join Beach day');
    expect(listSystemRequests()).toEqual([{ type, value: 'Join Beach day' }]);
  });

  test('shares a file under its name', async () => {
    const { sharing, listSystemRequests } = startPhone();
    await sharing.shareFile(await serveFile());
    expect(listSystemRequests()).toEqual([{ type: 'share-file', value: 'cake.jpg' }]);
  });

  test('opens no share sheet if the download fails', async () => {
    const { sharing, listSystemRequests } = startPhone();
    await expect(sharing.shareFile(await serveFile(404))).rejects.toThrow('404');
    expect(listSystemRequests()).toEqual([]);
  });
});

test('a shared file stays readable for an Android app after the share sheet closes', async () => {
  const { sharing, readFile } = startNativePhone('android');
  await sharing.shareFile(await serveFile());
  expect(String(await readFile(nativeServices.sharedFile))).toBe('response body');
});
