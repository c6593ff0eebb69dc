import { formatInviteCode } from '@everyroll/contract/rules/invite-code';
import { expect, test } from 'vitest';

import { getConsentSheet } from '../../support/auto-send/consent-sheet';
import { findAccessibilityViolations } from '../../support/browser/accessibility';
import { VIEWPORTS } from '../../support/browser/page';
import { openPhone, type TestPhone } from '../../support/browser/phone';
import { decodeScreenshot } from '../../support/browser/qr-codes';
import { getButton } from '../../support/events/forms';
import { openEvent } from '../../support/events/navigation';
import { fetchEvent, getTestRange, updateEvent } from '../../support/events/requests';
import { createEvent, createUser, joinEvent } from '../../support/fixtures';
import { startSuiteServer } from '../../support/suite-server';
import { waitUntil } from '../../support/wait-until';

const server = await startSuiteServer();

async function createInvitation() {
  const [host, guest] = await Promise.all([createUser(server, 'Hana Host'), createUser(server)]);
  return { host, guest, event: await createEvent(host) };
}

async function confirmJoin({ page }: TestPhone) {
  await getButton(page, 'Join').click();
  await getConsentSheet(page).waitFor();
}

test('the QR in a screenshot of Invite, small and dark, decodes to a link that joins', async () => {
  const { host, guest, event } = await createInvitation();
  const hostPhone = await openPhone(server, {
    user: host,
    colorScheme: 'dark',
    viewport: VIEWPORTS.smallPhone,
  });
  await openEvent(hostPhone.page);
  await getButton(hostPhone.page, 'Invite').click();
  const link = await waitUntil('the QR code decodes', () => decodeScreenshot(hostPhone.page));
  expect(link).toBe(event.inviteUrl);

  const guestPhone = await openPhone(server, {
    user: guest,
    permissions: { camera: 'undetermined' },
  });
  await getButton(guestPhone.page, 'Scan QR').click();
  await guestPhone.showQrCode(link);
  await confirmJoin(guestPhone);
  expect((await fetchEvent(guest, event)).membership.autoSend).toBe(false);
});

test('without camera permission, a pasted code joins', async () => {
  const { guest, event } = await createInvitation();
  const phone = await openPhone(server, { user: guest, permissions: { camera: 'denied' } });
  const { page } = phone;
  await getButton(page, 'Scan QR').click();
  await page.getByText('needs the camera').waitFor();
  expect(await findAccessibilityViolations(page)).toEqual([]);
  const codeField = page.getByRole('textbox', { name: 'Invite code or link' });
  await codeField.fill('AAAA-2222');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Try another code').click();
  expect(await codeField.inputValue()).toBe('AAAA-2222');

  await codeField.fill(`the code is ${formatInviteCode(event.inviteCode).toLowerCase()}!`);
  await getButton(page, 'Continue').click();
  await confirmJoin(phone);
  expect((await fetchEvent(guest, event)).memberCount).toBe(2);
});

test('a link joins with consent for the previewed window only', async () => {
  const { host, guest, event } = await createInvitation();
  const phone = await openPhone(server, {
    user: guest,
    launchUrl: `everyroll://j/${event.inviteCode}`,
  });
  await phone.page.getByText('Hosted by Hana Host').waitFor();
  await updateEvent(host, event, getTestRange('00:00', '23:00'));
  await confirmJoin(phone);
  expect((await fetchEvent(guest, event)).membership).toMatchObject({
    consentStartAt: event.startAt,
    consentEndAt: event.endAt,
  });
});

test('a link opened while signed out resumes after a restart and sign-in', async () => {
  const { guest, event } = await createInvitation();
  const phone = await openPhone(server, { launchUrl: event.inviteUrl });
  const { page } = phone;
  await page.getByText('Hosted by Hana Host').waitFor();
  await phone.restartApp();
  await getButton(page, 'Sign in').click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(guest.email);
  await page.getByLabel('Password', { exact: true }).fill(guest.password);
  await getButton(page, 'Sign in').click();
  await confirmJoin(phone);
  expect((await fetchEvent(guest, event)).membership.role).toBe('guest');
});

test('a link opens the event directly for a member', async () => {
  const { guest, event } = await createInvitation();
  const membership = await joinEvent(guest, event);
  const phone = await openPhone(server, { user: guest });
  await phone.openLink(event.inviteUrl);
  await phone.page.getByRole('tab', { name: 'Gallery' }).waitFor();
  expect((await fetchEvent(guest, event)).membership.joinedAt).toBe(membership.joinedAt);
});
