import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { waitForMailedCode } from '../support/accounts/mailed-codes';
import { openChat } from '../support/chat/chat-client';
import { fetchInvitePreview, updateEvent } from '../support/events/requests';
import { createUser, uploadMedia } from '../support/fixtures';
import { createLiveEvent } from '../support/media/live-event';
import { queryDatabase } from '../support/operations/server-state';
import { startProductionServer, type ProductionServer } from '../support/production-server';
import { createServerEnvironment } from '../support/server-environment';
import { startSmtpInbox } from '../support/smtp-inbox';
import { openTestSocket } from '../support/test-socket';

const environment = await createServerEnvironment();
afterAll(() => environment.remove());

function startProcess(variables: Record<string, string>) {
  return startProductionServer({ environment, variables, capturesOutput: true });
}

/** Sends each kind of private value in requests that succeed and fail, and returns the values. */
async function sendPrivateValues(server: ProductionServer) {
  const { host, guest, event, capturedAt } = await createLiveEvent(server);
  const mailedCode = await waitForMailedCode(server, host.email, 'confirm your e-mail address');
  const { publicSlug } = await updateEvent(host, event, { isPublic: true });
  const { originalUrl } = await uploadMedia(guest, event, { capturedAt });
  await fetchInvitePreview(server, event.inviteCode);
  for (const requestPath of [originalUrl, `/p/${publicSlug}`, `/unknown/${event.inviteCode}`]) {
    await fetch(new URL(requestPath, server.url));
  }
  const misdirectedSocket = await openTestSocket(guest, `/j/${event.inviteCode}`);
  await misdirectedSocket.closeCode;

  // PostgreSQL reports a violated constraint with the whole row, and Drizzle adds all parameters.
  for (const table of ['users', 'chat_messages']) {
    await queryDatabase(environment, `alter table ${table} add check (false) not valid`);
  }
  await expect(createUser(server, 'Nadia Newcomer')).rejects.toMatchObject({ status: 500 });
  const chat = await openChat(guest, event);
  chat.sendFrame({ type: 'send', clientId: crypto.randomUUID(), text: 'The cake is a surprise' });
  await chat.closeCode;

  const signature = originalUrl.split('.').at(-1);
  const credentials = [host.token, guest.token, host.password, 'argon2', signature];
  const texts = [event.title, '@example.com', 'Nadia Newcomer', 'The cake is a surprise'];
  return { mailedCode, values: [...credentials, ...texts, event.inviteCode, publicSlug] };
}

test("the log is JSON without credentials or users' text, and SIGTERM exits with 0", async () => {
  const server = await startProcess({ LOG_LEVEL: 'debug' });
  const { mailedCode, values } = await sendPrivateValues(server).finally(() => server.stop());

  const { exitCode, all: output = '' } = await server.subprocess;
  const messages = output.split('\n').map((line) => JSON.parse(line).msg);
  expect(exitCode).toBe(0);
  expect(messages).toEqual(expect.arrayContaining(['Request failed', 'Closing a socket']));
  expect(values.filter((value) => !value || output.includes(value))).toEqual([]);
  expect(output).not.toMatch(new RegExp(`\\b${mailedCode}\\b`));
});

test('a taken port is reported in one sentence', async () => {
  const otherServer = await startSmtpInbox();
  onTestFinished(() => otherServer.stop());
  const { port } = new URL(otherServer.url);
  await expect(startProcess({ PORT: port })).rejects.toThrow(
    /status 1 during start-up\nPort \d+ on 127.0.0.1 is already in use: .* change PORT\.$/,
  );
});

test('an unwritable MEDIA_DIR is reported in one sentence', async () => {
  const filePath = path.join(environment.variables.MEDIA_DIR, 'file');
  await writeFile(filePath, '');
  await expect(startProcess({ MEDIA_DIR: filePath })).rejects.toThrow(
    /status 1 during start-up\nCannot write to .* \(ENOTDIR\): set MEDIA_DIR to .*\.$/,
  );
});
