import { expect, test, vi } from 'vitest';

import { describeContract } from '../support/phone/contract/describe-contract';

const INVITE_URL = 'https://photos.example.com/j/ABCD2345';

describeContract('links', (startPhone) => {
  test('reports the URL that launched the app', async () => {
    expect(await startPhone({ launchUrl: INVITE_URL }).links.getInitialUrl()).toBe(INVITE_URL);
  });

  test('reports null after a launch from the home screen', async () => {
    expect(await startPhone().links.getInitialUrl()).toBeNull();
  });

  test('delivers the URL of each link until the subscription ends', () => {
    const { links, openLink } = startPhone();
    const listener = vi.fn();
    const unsubscribe = links.subscribe(listener);
    openLink(INVITE_URL);
    unsubscribe();
    openLink(INVITE_URL);
    expect(listener).toHaveBeenCalledExactlyOnceWith(INVITE_URL);
  });

  test('hands a web page to the system', async () => {
    const { links, listSystemRequests } = startPhone();
    await links.openUrl(INVITE_URL);
    expect(listSystemRequests()).toEqual([{ type: 'open-url', value: INVITE_URL }]);
  });
});
