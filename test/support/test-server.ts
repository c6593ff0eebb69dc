import { createImagingProcess } from '@everyroll/backend/integrations/imaging/imaging-process';
import {
  createIntegrations,
  type Integrations,
} from '@everyroll/backend/integrations/integrations';
import { startServer } from '@everyroll/backend/server';
import { parseSettings } from '@everyroll/backend/settings/settings';
import { sweeps } from '@everyroll/backend/tasks/tasks';
import { asyncNoop } from 'es-toolkit';

import { createAdjustableClock } from '../../dev/server/adjustable-clock';
import { createFakeModerator, createFakeTagger } from './fake-engines';
import { getTestTime } from './fixtures';
import { findFreePort } from './free-port';
import { createServerEnvironment, type ServerEnvironment } from './server-environment';
import { startSmtpInbox } from './smtp-inbox';

/** Stateless, and slow to start from sources, so the servers of all test files share one process. */
const sharedImaging = createImagingProcess();

export interface TestServerOptions {
  /** Another server's environment, to run a second server on the same database and storage. */
  environment?: ServerEnvironment;
  variables?: Record<string, string>;
  integrations?: Partial<Integrations>;
}

/** Starts the real API and worker in this process, with the clock at 15:00 on the test day. */
export async function startTestServer(options: TestServerOptions = {}) {
  const environment =
    options.environment ?? (await createServerEnvironment(process.env.TEST_TEMPLATE_DATABASE));
  const inbox = await startSmtpInbox();
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const settings = parseSettings({
    ...environment.variables,
    PORT: String(port),
    PUBLIC_URL: url,
    SMTP_URL: inbox.url,
    RECAP_FILM_WIDTH: '90',
    ...options.variables,
  });
  const fakes = {
    clock: createAdjustableClock(),
    moderator: createFakeModerator(),
    tagger: createFakeTagger(),
  };
  fakes.clock.setTime(getTestTime('15:00'));
  const { context, stop } = await startServer(settings, {
    ...createIntegrations(settings),
    imaging: { ...sharedImaging, close: asyncNoop },
    ...fakes,
    ...options.integrations,
  });

  return {
    ...fakes,
    url,
    context,
    environment,
    inbox,
    /** Processes every deadline that is due, without waiting for the worker's next interval. */
    async runSweeps() {
      for (const sweep of sweeps) await sweep.runSweep(context);
    },
    async stop() {
      await stop();
      await inbox.stop();
      if (!options.environment) await environment.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
