import { DrizzleQueryError } from 'drizzle-orm';
import { pickBy } from 'es-toolkit';
import { pino, type DestinationStream, type Logger, type LoggerOptions } from 'pino';

import type { Settings } from './settings/settings';

/** Other properties hold query parameters, row values, recipients or a program's output. */
const LOGGED_ERROR_PROPERTIES = new Set([
  'code',
  'table',
  'column',
  'constraint',
  'responseCode',
  'exitCode',
  'signal',
]);
const MAX_CAUSE_DEPTH = 5;

/** PostgreSQL, Fastify and JSON.parse put values and URLs in quotes. A value may hold quotes too. */
function redactQuotedText(text: string): string {
  return text.replace(/".*"/s, '"[redacted]"');
}

function getLoggableMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query}`;
  // Nodemailer appends the mail server's response, which may repeat any part of the mail.
  if ('response' in error) return 'The remote server refused the request';
  const message = error.constructor === Error ? error.message : redactQuotedText(error.message);
  return message.replace(/[^\s/]+@\S+/g, '[redacted]');
}

function serializeError(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return {
    type: error.constructor.name,
    message: getLoggableMessage(error),
    ...pickBy(error, (_value, name) => LOGGED_ERROR_PROPERTIES.has(name)),
    stack: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm),
    ...(hasCause && { cause: serializeError(error.cause, depth + 1) }),
  };
}

/** Writes JSON lines without credentials or users' text. Pass an error as `err`. */
export function createLogger(
  settings: Pick<Settings, 'LOG_LEVEL'>,
  destination?: DestinationStream,
): Logger {
  const options: LoggerOptions = {
    level: settings.LOG_LEVEL,
    serializers: { err: (error) => serializeError(error) },
    // Fastify and its plugins log request URLs under these names.
    redact: { paths: ['req', 'path'], remove: true },
    hooks: {
      logMethod(logArguments, writeLog) {
        const fields = logArguments.find((argument) => typeof argument === 'object') ?? {};
        // Without a message, pino would use the error's own, which no serializer sees.
        const message = logArguments.find((argument) => typeof argument === 'string') ?? 'Error';
        writeLog.call(this, fields, redactQuotedText(message));
      },
    },
  };
  return pino(options, destination);
}
