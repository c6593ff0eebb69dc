import { expect, test } from 'vitest';

import { openPhone } from '../support/browser/phone';
import { createUser, getTestTime } from '../support/fixtures';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();

test('the camera roll survives a restart of the app', async () => {
  const phone = await openPhone(server, { user: await createUser(server) });
  await phone.takePhoto({ capturedAt: getTestTime('14:30') });
  await phone.takeScreenshot();
  await phone.takeVideo();

  await phone.restartApp();

  expect(await phone.listLibrary()).toMatchObject([
    { origin: 'camera', creationTime: Date.parse(getTestTime('14:30')), width: 640, height: 480 },
    { origin: 'screenshot' },
    { kind: 'video', width: 480 },
  ]);
});
