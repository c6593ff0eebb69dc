import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
}

/** Starts an SMTP server on the loopback interface that collects what it receives. */
export async function startSmtpInbox() {
  const state = { isAvailable: true, refusalCount: 0 };
  const messages: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, callback) {
      if (state.isAvailable) return callback();
      state.refusalCount += 1;
      callback(Object.assign(new Error('Unavailable'), { responseCode: 421 }));
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        messages.push({
          recipients: session.envelope.rcptTo.map(({ address }) => address),
          subject,
          text,
        });
        callback();
      }, callback);
    },
  });
  // A killed server process resets its SMTP connection.
  server.on('error', () => {});
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.server.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    state,
    getMessages: (recipient: string) =>
      messages.filter((message) => message.recipients.includes(recipient)),
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
