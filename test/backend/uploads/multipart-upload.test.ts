import { expect, test } from 'vitest';

import { createEventWithGuest, uploadProcessedMedia } from '../../support/fixtures';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer();
const { guest, event } = await createEventWithGuest(server);

test('an uploaded photo becomes visible', async () => {
  expect(await uploadProcessedMedia(guest, event)).toMatchObject({ state: 'visible' });
});
