// Runs the phone entry for iOS and Android under Jest, against a real server.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { HOUR_MS } from '@everyroll/contract/limits';
import sharp from 'sharp';

import { createEventWithGuest, createJpeg, uploadProcessedMedia } from '../support/fixtures';
import { startTestServer, type TestServer } from '../support/test-server';

const JEST_CLI_PATH = createRequire(import.meta.url).resolve('jest/bin/jest');
const JEST_CONFIG_PATH = fileURLToPath(new URL('entry/jest.config.cjs', import.meta.url));
const MODEL_NAME = 'iPhone 15 Pro';

async function createCameraPhoto(): Promise<Buffer> {
  return sharp(await createJpeg())
    .withExifMerge({ IFD0: { Model: MODEL_NAME } })
    .toBuffer();
}

async function createLiveEvent(server: TestServer) {
  const startAt = new Date(Date.now() - HOUR_MS).toISOString();
  const endAt = new Date(Date.now() + HOUR_MS).toISOString();
  const { host, guest, event } = await createEventWithGuest(server, { startAt, endAt });
  const item = await uploadProcessedMedia(guest, event, { capturedAt: startAt });
  const photos = await Promise.all([createCameraPhoto(), createCameraPhoto()]);
  const photosBase64 = photos.map((photo) => photo.toString('base64'));
  return { session: host.session, eventId: event.id, mediaId: item.id, photosBase64 };
}

const server = await startTestServer();
try {
  // The phone entry uses the system clock.
  server.clock.setTime(new Date().toISOString());
  const fixtures = { ios: await createLiveEvent(server), android: await createLiveEvent(server) };
  // An app never exits: its sockets and timers would keep Jest running.
  const jestArguments = ['--config', JEST_CONFIG_PATH, '--forceExit', ...process.argv.slice(2)];
  const jest = spawn(process.execPath, [JEST_CLI_PATH, ...jestArguments], {
    stdio: 'inherit',
    env: {
      ...process.env,
      EVERYROLL_SERVER_URL: server.url,
      ENTRY_MODEL_NAME: MODEL_NAME,
      ENTRY_FIXTURES: JSON.stringify(fixtures),
    },
  });
  const [exitCode] = await once(jest, 'exit');
  process.exitCode = exitCode ?? 1;
} finally {
  await server.stop();
}
