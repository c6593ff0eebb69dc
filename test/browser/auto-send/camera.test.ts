import { expect, test } from 'vitest';

import { openPhoneAtGallery, pressButton } from '../../support/auto-send/screens';
import type { PhoneOptions } from '../../support/browser/phone';
import { createEventWithGuest } from '../../support/fixtures';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer();
const { guest } = await createEventWithGuest(server);

async function openCamera(options?: PhoneOptions) {
  const phone = await openPhoneAtGallery(server, guest, options);
  await pressButton(phone.page, 'Open camera');
  return phone;
}

test('flipping and the flash reach the camera', async () => {
  const { page, getState } = await openCamera();

  await pressButton(page, 'Flip camera');
  await pressButton(page, 'Flash off');
  await pressButton(page, 'Flash automatic');

  await expect.poll(getState).toMatchObject({ cameraSettings: { facing: 'front', flash: 'on' } });
});

test('a denied camera leads to the system settings, and starts on return', async () => {
  const phone = await openCamera({ permissions: { camera: 'denied' } });

  await pressButton(phone.page, 'Open Settings');
  await expect.poll(phone.listSystemRequests).toMatchObject([{ type: 'open-settings' }]);
  await phone.sendToBackground();
  await phone.setPermission('camera', 'granted');
  await phone.resume();

  await expect.poll(() => phone.page.getByText('Goes to Beach day').count()).toBe(1);
});

test('a camera that another app held starts on the next try', async () => {
  const { page, setState } = await openCamera({ state: { isCameraBusy: true } });
  await page.getByRole('heading', { name: 'The camera did not start' }).waitFor();

  await setState({ isCameraBusy: false });
  await pressButton(page, 'Try again');

  await expect.poll(() => page.getByRole('button', { name: 'Take photo' }).isEnabled()).toBe(true);
});
