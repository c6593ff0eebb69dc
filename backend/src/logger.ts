import { pino, type Logger } from 'pino';

import type { Settings } from './settings/settings';

export function createLogger(settings: Settings): Logger {
  return pino({ level: settings.LOG_LEVEL });
}
