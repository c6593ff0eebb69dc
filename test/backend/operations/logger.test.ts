import type { AddressInfo } from 'node:net';

import { createSmtpMailer } from '@everyroll/backend/integrations/mailer';
import { createLogger } from '@everyroll/backend/logger';
import { DrizzleQueryError } from 'drizzle-orm';
import { attempt, attemptAsync } from 'es-toolkit';
import pg from 'pg';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

function captureLine(writeEntry: (logger: ReturnType<typeof createLogger>) => void): string {
  let output = '';
  writeEntry(createLogger({ LOG_LEVEL: 'info' }, { write: (line) => (output += line) }));
  return output;
}

function createQueryError(value: string): DrizzleQueryError {
  const cause = new pg.DatabaseError(`invalid input syntax for type uuid: "${value}"`, 0, 'error');
  Object.assign(cause, { code: '22P02', detail: `Failing row contains (${value}).` });
  return new DrizzleQueryError('select "id" from "users" where "id" = $1', [value], cause);
}

test('a failed query is logged with its statement, SQLSTATE and stack', () => {
  const line = captureLine((logger) => logger.error({ err: createQueryError('a') }, 'Failed'));
  expect(JSON.parse(line).err).toMatchObject({
    message: 'Failed query: select "id" from "users" where "id" = $1',
    stack: expect.arrayContaining([expect.stringContaining('createQueryError')]),
    cause: { code: '22P02' },
  });
});

test.each(['hunter2', 'a "hunter2" in quotes', 'a line\n    at hunter2'])(
  'the query parameter %j is not logged',
  (value) => {
    const line = captureLine((logger) => logger.error({ err: createQueryError(value) }, 'Failed'));
    expect(line).not.toContain('hunter2');
  },
);

test('an error that a library logs without a message is redacted too', () => {
  const line = captureLine((logger) => logger.error(createQueryError('hunter2')));
  expect(line).toContain('22P02');
  expect(line).not.toContain('hunter2');
});

test('text that failed to parse is not logged', () => {
  const [error] = attempt(() => JSON.parse('hunter2'));
  expect(captureLine((logger) => logger.warn({ err: error }, 'Failed'))).not.toContain('hunter2');
});

test("a mail server's refusal is logged with its code and without the address", async () => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`No mailbox ${address}`)),
  });
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => smtpServer.close());
  const { port } = smtpServer.server.address() as AddressInfo;
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${port}`, 'everyroll@localhost');
  const [error] = await attemptAsync(() =>
    mailer.sendMail({ to: 'nadia@example.com', subject: 'Code', text: 'Code' }),
  );

  const line = captureLine((logger) => logger.warn({ err: error }, 'Job failed'));
  expect(JSON.parse(line).err).toMatchObject({ code: 'EENVELOPE', responseCode: 550 });
  expect(line).not.toContain('nadia');
});
