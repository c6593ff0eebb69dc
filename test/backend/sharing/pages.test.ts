import { parseSettings } from '@everyroll/backend/settings/settings';
import { expect, test } from 'vitest';

import { createCover } from '../../support/access/resources';
import { createTestClient } from '../../support/api-client';
import { createEvent, createUser } from '../../support/fixtures';
import { saveWall } from '../../support/sharing/requests';
import { startSuiteServer } from '../../support/suite-server';

const FINGERPRINT = Array(32).fill('AB').join(':');

const server = await startSuiteServer({
  variables: { APPLE_TEAM_ID: 'A1B2C3D4E5', ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT },
});
const { fetchPath } = createTestClient(server.url);
const host = await createUser(server, 'Hana Host');
const event = await createEvent(host, { isPublic: true, timeZone: 'Europe/Paris' });
const invitePath = `/j/${event.inviteCode}`;

async function fetchHtml(path: string, headers = {}) {
  return (await fetchPath(path, { headers })).text();
}

test.each([
  ['invite', invitePath],
  ['table card', `/card/${event.inviteCode}`],
  ['public album', `/p/${event.publicSlug}`],
  ['wall', (await saveWall(host, event)).url],
])('the %s page is not indexed, cached or named in a referrer', async (_name, path) => {
  const { headers } = await fetchPath(path);

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'text/html; charset=utf-8',
    'x-robots-tag': 'noindex, nofollow',
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'content-security-policy': expect.not.stringMatching(/unsafe|upgrade-insecure/),
  });
});

test("an invite's link preview has the title and the cover's absolute URL", async () => {
  const coverUrl = `${server.url}/invites/${event.inviteCode}/covers/${await createCover(host, event)}`;

  const html = await fetchHtml(invitePath);

  expect(html).toContain('<meta property="og:title" content="Beach day"');
  expect(html).toContain(`<meta property="og:image" content="${coverUrl}"`);
});

test('a typed code leads to both apps in its canonical form', async () => {
  const html = await fetchHtml(invitePath.toLowerCase());

  expect(html).toContain(`href="everyroll://j/${event.inviteCode}"`);
  expect(html).toContain(`href="/app/j/${event.inviteCode}"`);
});

test.each([
  ['de-DE,de;q=0.9', /15\. Juni, 16:00/],
  ['en-US', /Jun 15, 4:00/],
  ['*', /Jun 15, 4:00/],
  ['not a locale', /Jun 15, 4:00/],
])("times are in the event's zone for Accept-Language %s", async (language, expectedPattern) => {
  expect(await fetchHtml(invitePath, { 'accept-language': language })).toMatch(expectedPattern);
});

test.each(['/j/AAAA2222', '/card/AAAA2222', '/p/unknown', '/p/%00', '/w/unknown'])(
  'the dead link %s answers 404 with a page',
  async (path) => {
    const response = await fetchPath(path);

    expect(response.status).toBe(404);
    expect(await response.text()).toContain('<h1>This link doesn’t work</h1>');
  },
);

test.each(['/j', '/j/50%off'])('a browser gets a page for the unknown path %s', async (path) => {
  const response = await fetchPath(path, { headers: { accept: 'text/html,*/*;q=0.8' } });

  expect(response.status).toBe(404);
  expect(await response.text()).toContain('<h1>This link doesn’t work</h1>');
});

test('an event that ends at midnight has one date', async () => {
  const { inviteCode } = await createEvent(host, { endAt: '2030-06-16T00:00:00Z' });

  expect(await fetchHtml(`/card/${inviteCode}`)).toContain('>June 15, 2030<');
});

test("a server that runs from sources serves the stylesheet with the app's colours", async () => {
  const html = await fetchHtml(invitePath);
  const stylesheetPath = /rel="stylesheet" href="([^"]+)"/.exec(html)?.[1] ?? '';

  const response = await fetchPath(stylesheetPath);

  expect(response.headers.get('cache-control')).toContain('immutable');
  expect(await response.text()).toContain('--accent:#2563EB');
});

test('the iOS association file claims invite links only', async () => {
  const response = await fetchPath('/.well-known/apple-app-site-association');

  expect((await response.json()).applinks.details).toEqual([
    { appIDs: ['A1B2C3D4E5.app.everyroll'], components: [{ '/': '/j/*' }] },
  ]);
});

test('the Android association file names the package and its certificate', async () => {
  const response = await fetchPath('/.well-known/assetlinks.json');

  expect(await response.json()).toMatchObject([
    { target: { package_name: 'app.everyroll', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});

test('a malformed certificate fingerprint is refused at start-up', () => {
  const variables = { ...server.environment.variables, ANDROID_CERTIFICATE_FINGERPRINTS: 'AB:CD' };

  expect(() => parseSettings(variables)).toThrow('ANDROID_CERTIFICATE_FINGERPRINTS');
});
