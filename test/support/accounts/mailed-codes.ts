import type { TestServer } from '../test-server';
import { waitUntil } from '../wait-until';

type MailedAction = 'sign in' | 'choose a new password' | 'confirm your e-mail address';

/** Resolves to the code of the `messageIndex`th e-mail to `email` for `action`. */
export function waitForMailedCode(
  server: Pick<TestServer, 'inbox'>,
  email: string,
  action: MailedAction,
  messageIndex = 0,
): Promise<string> {
  return waitUntil(`a code to ${action} reaches ${email}`, () => {
    const messages = server.inbox.getMessages(email).filter(({ text }) => text.includes(action));
    return messages[messageIndex]?.text.match(/^\d{6}$/m)?.[0];
  });
}
