import path from 'node:path';

import { execa } from 'execa';

import { findFreePort } from './free-port';
import { createServerEnvironment, type ServerEnvironment } from './server-environment';
import { startSmtpInbox } from './smtp-inbox';
import { waitUntil } from './wait-until';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Vitest sets these variables, and build tools change their output when they see them. */
export const UNSET_TEST_VARIABLES = { NODE_ENV: undefined, VITEST: undefined, TEST: undefined };

/** Runs `npm run build`. SKIP_BUILD=1 reuses the last build. */
export async function buildProduction(): Promise<void> {
  if (process.env.SKIP_BUILD) return;
  await execa('npm', ['run', 'build'], { cwd: PROJECT_DIRECTORY, env: UNSET_TEST_VARIABLES });
}

export interface ProductionServerOptions {
  /** Another server's environment, to run a second process on the same database and storage. */
  environment?: ServerEnvironment;
  variables?: Record<string, string>;
  /** A module that runs the built server with other integrations. */
  entryPath?: string;
  /** Collects the output in `(await subprocess).all` instead of printing it. */
  capturesOutput?: boolean;
}

/** Runs the built server as `npm start` does: real clock, real models, and no stand-in. */
export async function startProductionServer(options: ProductionServerOptions = {}) {
  const environment = options.environment ?? (await createServerEnvironment());
  const inbox = await startSmtpInbox();
  const port = options.variables?.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const isWorker = options.variables?.PROCESS_ROLE === 'worker';
  const subprocess = execa(process.execPath, [options.entryPath ?? 'backend/dist/main.js'], {
    cwd: PROJECT_DIRECTORY,
    stdio: options.capturesOutput ? 'pipe' : 'inherit',
    all: true,
    reject: false,
    forceKillAfterDelay: 60_000,
    env: {
      ...UNSET_TEST_VARIABLES,
      ...environment.variables,
      HOST: '127.0.0.1',
      [isWorker ? 'METRICS_PORT' : 'PORT']: port,
      PUBLIC_URL: url,
      SMTP_URL: inbox.url,
      ...options.variables,
    },
  });

  const isRunning = () => subprocess.exitCode === null && subprocess.signalCode === null;

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    subprocess.kill(signal);
    await subprocess;
    await inbox.stop();
    if (!options.environment) await environment.remove();
  }

  const readinessUrl = `${url}/${isWorker ? 'metrics' : 'health'}`;
  await waitUntil(`${readinessUrl} answers 200`, async () => {
    if (!isRunning()) {
      const { exitCode, all = '' } = await subprocess;
      throw new Error(`The server exited with status ${exitCode} during start-up\n${all}`);
    }
    const response = await fetch(readinessUrl).catch(() => null);
    return response?.ok;
  }).catch(async (error: unknown) => {
    await stop('SIGKILL');
    throw error;
  });

  return { url, port: Number(port), environment, inbox, subprocess, isRunning, stop };
}

export type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;
