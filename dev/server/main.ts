import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { assertProgramsInstalled } from '@everyroll/backend/integrations/external-programs';
import { createIntegrations } from '@everyroll/backend/integrations/integrations';
import { startServer } from '@everyroll/backend/server';
import { parseSettings } from '@everyroll/backend/settings/settings';
import { runEntryPoint } from '@everyroll/backend/startup-error';
import { once } from 'es-toolkit';

import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from '../sample-accounts';
import { createAdjustableClock } from './adjustable-clock';
import { startControlServer } from './control-server';
import { DATA_DIRECTORY, prepareDevData, writeDevState } from './dev-data';
import { findFreePort, LOOPBACK_ADDRESS, startBundler, startMailInbox } from './dev-services';
import { copyFaceAssets } from './face-assets';
import { checkLanAddress } from './lan-address';
import { listPhotoPaths } from './seed/sample-media';
import { seedServer } from './seed/seed';

const API_PORT = 3000;
/** 8081 stays free for the Metro server of a development build. */
const SIMULATOR_PORT = 8090;

const { DEV_LAN_ADDRESS, DEV_PHOTOS_DIR } = process.env;

async function stopServices(services: { stop: () => Promise<void> }[]) {
  console.log('\nStopping…');
  for (const service of services) await service.stop();
  process.exit();
}

async function startBackend(databaseUrl: string, smtpUrl: string, clockOffsetMs: number) {
  const host = DEV_LAN_ADDRESS || LOOPBACK_ADDRESS;
  const port = process.env.PORT || String(await findFreePort(API_PORT, host));
  const settings = parseSettings({
    LOG_LEVEL: 'warn',
    RECAP_FILM_WIDTH: '720',
    ...process.env,
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: path.join(DATA_DIRECTORY, 'media'),
    SMTP_URL: smtpUrl,
    HOST: host,
    PORT: port,
    PUBLIC_URL: `http://${host}:${port}`,
  });
  const clock = createAdjustableClock();
  clock.advanceTime(clockOffsetMs);
  const { stop } = await startServer(settings, { ...createIntegrations(settings), clock });
  return { url: settings.PUBLIC_URL, clock, stop };
}

function printAddresses(urls: { appUrl: string; serverUrl: string; inboxUrl: string }) {
  const emails = Object.values(SAMPLE_ACCOUNTS).map(({ email }) => email);
  console.log(`
Everyroll is running. Press Ctrl-C to stop it.

  App         ${urls.appUrl}
  API         ${urls.serverUrl}
  Mail inbox  ${urls.inboxUrl}

  Logins      ${emails.join('\n              ')}
  Password    ${SAMPLE_PASSWORD}

The app is compiled on its first load. For fresh sample data, run: npm run dev -- --reset
`);
}

await runEntryPoint(async () => {
  assertProgramsInstalled();
  if (DEV_LAN_ADDRESS) checkLanAddress(DEV_LAN_ADDRESS);
  const photoPaths = DEV_PHOTOS_DIR ? await listPhotoPaths(DEV_PHOTOS_DIR) : [];
  const data = await prepareDevData({ shouldReset: process.argv.includes('--reset') });
  const state = data.state ?? { datasetId: randomUUID(), clockOffsetMs: 0 };

  const inbox = await startMailInbox(path.join(DATA_DIRECTORY, 'mail'));
  const backend = await startBackend(data.databaseUrl, inbox.smtpUrl, state.clockOffsetMs);
  if (!data.state) {
    console.log('Creating the sample events…');
    await seedServer(backend, { photoPaths });
    await writeDevState(state);
  }

  const urls = {
    appUrl: `http://${LOOPBACK_ADDRESS}:${await findFreePort(SIMULATOR_PORT)}`,
    serverUrl: backend.url,
    inboxUrl: inbox.webUrl,
  };
  const controlServer = await startControlServer({
    ...urls,
    ...state,
    clock: backend.clock,
    onClockChange: (clockOffsetMs) => writeDevState({ ...state, clockOffsetMs }),
  });
  await copyFaceAssets();
  const bundler = startBundler(urls.appUrl, controlServer.url);
  await bundler.waitUntilReady();

  // An earlier signal ends the process at once, and the next run discards an unfinished seed.
  const handleSignal = once(() => void stopServices([bundler, controlServer, backend, inbox]));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, handleSignal);
  printAddresses(urls);
});
