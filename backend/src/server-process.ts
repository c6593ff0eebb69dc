import type { Logger } from 'pino';

import type { Integrations } from './integrations/integrations';
import { createLogger } from './logger';
import { startServer } from './server';
import { parseSettings, type Settings } from './settings/settings';
import { runEntryPoint } from './startup-error';

/** The time after the grace period for releasing jobs and closing database connections. */
const CLEANUP_TIMEOUT_SECONDS = 5;

function waitForStopSignal(): Promise<NodeJS.Signals> {
  // The listeners stay, because npm and the terminal both deliver the same Ctrl-C.
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

function exitWithError(logger: Logger, error: unknown): never {
  logger.fatal({ err: error }, 'Exiting after an unrecoverable error');
  process.exit(1);
}

/** Runs the server with the environment's settings until SIGINT or SIGTERM, then exits. */
export function runServerProcess(
  createIntegrations: (settings: Settings) => Integrations,
): Promise<void> {
  return runEntryPoint(async () => {
    const settings = parseSettings(process.env);
    const logger = createLogger(settings);
    // Node's own report would print every property of the error, such as query parameters.
    process.on('uncaughtException', (error) => exitWithError(logger, error));
    const server = await startServer(settings, createIntegrations(settings), logger);
    logger.info({ role: settings.PROCESS_ROLE }, 'Server started');

    logger.info({ signal: await waitForStopSignal() }, 'Shutting down');
    const timeoutSeconds = settings.SHUTDOWN_GRACE_SECONDS + CLEANUP_TIMEOUT_SECONDS;
    setTimeout(
      () => exitWithError(logger, new Error(`Shutdown took more than ${timeoutSeconds} s`)),
      timeoutSeconds * 1000,
    );
    await server.stop();
    process.exit(0);
  });
}
