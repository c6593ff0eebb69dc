import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { StartupError } from '@everyroll/backend/startup-error';
import { execa } from 'execa';
import getPort, { portNumbers } from 'get-port';
import { MailDev } from 'maildev';

export const LOOPBACK_ADDRESS = '127.0.0.1';
const POLL_INTERVAL_MS = 250;

/** Resolves to `preferredPort`, or to the next free port if that one is in use. */
export function findFreePort(preferredPort: number, host = LOOPBACK_ADDRESS): Promise<number> {
  return getPort({ host, port: portNumbers(preferredPort, preferredPort + 50) });
}

export async function startMailInbox(mailDirectory: string) {
  const smtpPort = await findFreePort(1025);
  const webPort = await findFreePort(1080);
  const inbox = new MailDev({
    ip: LOOPBACK_ADDRESS,
    smtp: smtpPort,
    webIp: LOOPBACK_ADDRESS,
    web: webPort,
    mailDirectory,
    silent: true,
  });
  await inbox.start();
  return {
    smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${smtpPort}?ignoreTLS=true`,
    webUrl: `http://${LOOPBACK_ADDRESS}:${webPort}`,
    stop: () => inbox.stop(),
  };
}

/** Starts Expo's dev server, with hot reload, for the simulator page. */
export function startBundler(appUrl: string, controlUrl: string) {
  const subprocess = execa('expo', ['start', '--localhost', '--port', new URL(appUrl).port], {
    cwd: path.dirname(import.meta.dirname),
    preferLocal: true,
    reject: false,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      EXPO_PUBLIC_CONTROL_URL: controlUrl,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Otherwise Expo downloads React Native DevTools and announces itself on the network.
      EXPO_UNSTABLE_HEADLESS: '1',
      // Expo does not watch files when CI is set.
      CI: undefined,
    },
  });

  return {
    async waitUntilReady() {
      while (!(await fetch(`${appUrl}/status`).catch(() => null))?.ok) {
        const exitStatus = subprocess.exitCode ?? subprocess.signalCode;
        if (exitStatus !== null) {
          throw new StartupError(`Expo exited with status ${exitStatus}: see its output above.`);
        }
        await delay(POLL_INTERVAL_MS);
      }
    },
    async stop() {
      subprocess.kill();
      await subprocess;
    },
  };
}
