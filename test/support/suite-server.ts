import { afterAll, beforeEach } from 'vitest';

import { getTestTime } from './fixtures';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

/** Starts one server for the calling test file, and resets its clock and engines for each test. */
export async function startSuiteServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  beforeEach(() => {
    server.clock.setTime(getTestTime('15:00'));
    server.moderator.verdict = 'ok';
    server.tagger.labels = { hashtags: [], personCount: 0 };
    server.inbox.state.isAvailable = true;
  });
  afterAll(() => server.stop());
  return server;
}
