import { HOUR_MS } from '@everyroll/contract/limits';
import type { Locator } from 'playwright-core';
import { afterAll, expect, inject, test } from 'vitest';

import { startControlServer } from '../../dev/server/control-server';
import type { SampleEvent } from '../../dev/server/seed/sample-events';
import { seedServer } from '../../dev/server/seed/seed';
import { getConsentSheet } from '../support/auto-send/consent-sheet';
import { openDevApp } from '../support/browser/dev-app';
import { VIEWPORTS } from '../support/browser/page';
import { openEvent } from '../support/events/navigation';
import { startTestServer } from '../support/test-server';

const PICNIC: SampleEvent = {
  title: 'Picnic',
  host: 'Maya',
  guests: ['Priya'],
  start: [-1, 10],
  end: [2, 10],
  cover: ['regatta', 'day'],
  subEvents: [
    {
      name: 'Lunch',
      start: [-1, 12],
      end: [-1, 14],
      shots: [['regatta', 'day']],
      hashtags: '#lunch',
      messages: [['Maya', 'Welcome!']],
    },
  ],
};

const server = await startTestServer();
await seedServer(server, { events: [PICNIC] });
const controlServer = await startControlServer({
  serverUrl: server.url,
  appUrl: inject('devAppUrl'),
  inboxUrl: server.url,
  datasetId: 'test',
  clock: server.clock,
  clockOffsetMs: server.clock.getDate().getTime() - Date.now(),
});

afterAll(async () => {
  await controlServer.stop();
  await server.stop();
});

async function openSimulator() {
  const setupScript = `window.controlUrl = ${JSON.stringify(controlServer.url)}`;
  const page = await openDevApp(setupScript, { viewport: VIEWPORTS.desktop });
  return {
    panel: page.getByRole('complementary', { name: 'Panel' }),
    firstPhone: page.getByTitle('Phone 1').contentFrame(),
    secondPhone: page.getByTitle('Phone 2').contentFrame(),
  };
}

async function openSimulatorWithAutoSend() {
  const simulator = await openSimulator();
  const { firstPhone } = simulator;
  // An alert's banner can carry the event's title too.
  await firstPhone.getByRole('button', { name: /Live.*Picnic/ }).click();
  await getConsentSheet(firstPhone).getByRole('button', { name: 'Continue' }).click();
  await firstPhone
    .getByRole('alertdialog', { name: 'photo library' })
    .getByRole('button', { name: 'Allow', exact: true })
    .click();
  await getConsentSheet(firstPhone).waitFor({ state: 'hidden' });
  return simulator;
}

function expectCaptureStatus(panel: Locator, text: string) {
  return expect.poll(() => panel.getByRole('status').textContent()).toContain(text);
}

test("a photo taken from the panel arrives on another guest's phone", async () => {
  const { panel, secondPhone } = await openSimulatorWithAutoSend();

  await panel.getByRole('button', { name: 'Take a photo' }).click();
  await panel.getByRole('button', { name: 'Open a second phone' }).click();
  await openEvent(secondPhone, 'Picnic');

  await expect
    .poll(() => secondPhone.getByRole('button', { name: 'Photo by Maya' }).count())
    .toBe(1);
});

test('the panel says why the app holds a capture', async () => {
  const { panel } = await openSimulatorWithAutoSend();

  await panel.getByRole('button', { name: 'Screenshot' }).click();
  await expectCaptureStatus(panel, 'Screenshot.');

  await panel.getByRole('radio', { name: 'At a chosen time' }).click();
  const timeInput = panel.getByLabel('Capture time');
  await timeInput.fill((await timeInput.inputValue()).replace(/T.+/, 'T00:00'));
  await panel.getByRole('button', { name: 'Take a photo' }).click();
  await expectCaptureStatus(panel, 'Held for review');
});

test('a photo taken in airplane mode outlasts a kill, and goes on Wi-Fi', async () => {
  const { panel, firstPhone } = await openSimulatorWithAutoSend();
  await panel.getByRole('radio', { name: 'Airplane' }).click();
  await panel.getByRole('button', { name: 'Take a photo' }).click();
  await expectCaptureStatus(panel, 'Waiting for a connection');

  await panel.getByRole('button', { name: 'Kill and restart' }).click();
  await firstPhone.getByRole('tab', { name: 'Uploads' }).click();
  await panel.getByRole('radio', { name: 'Wi-Fi' }).click();

  await expect.poll(() => firstPhone.getByText('1 sent').count()).toBe(1);
});

test('the app notices a permission that the panel denies', async () => {
  const { panel, firstPhone } = await openSimulatorWithAutoSend();

  const libraryPermission = panel.getByRole('radiogroup', { name: 'Photo library' });
  await libraryPermission.getByRole('radio', { name: 'Deny' }).click();

  await expect.poll(() => firstPhone.getByText('No access to your photos').count()).toBe(1);
});

test("the panel moves the server's clock", async () => {
  const startTime = server.clock.getDate().getTime();
  const { panel } = await openSimulator();

  await panel.getByRole('button', { name: '+1 hour' }).click();

  await expect.poll(() => server.clock.getDate().getTime()).toBeGreaterThan(startTime + HOUR_MS);
});

test('the panel signs a sample account in and opens an invite link', async () => {
  const { panel, firstPhone } = await openSimulator();

  await panel.getByRole('radio', { name: 'Noah' }).click();
  await panel.getByRole('radio', { name: 'Noah', checked: true }).waitFor();
  await panel.getByRole('button', { name: 'Open the link to Picnic' }).click();

  await expect
    .poll(() => firstPhone.getByRole('button', { name: 'Join', exact: true }).count())
    .toBe(1);
});
