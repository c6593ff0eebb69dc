import path from 'node:path';

import { createSubprocessClient } from '@everyroll/backend/integrations/subprocess/subprocess-client';
import { expect, onTestFinished, test } from 'vitest';

import type { EngineRequest } from '../support/tagging/scripted-engine';

const ENGINE_PATH = path.join(import.meta.dirname, '../support/tagging/scripted-engine.ts');

function createEngine(options = {}) {
  const engine = createSubprocessClient<EngineRequest, { processId: number; value?: number }>({
    modulePath: ENGINE_PATH,
    ...options,
  });
  onTestFinished(() => engine.close());
  return engine;
}

function isRunning(processId: number): boolean {
  try {
    return process.kill(processId, 0);
  } catch {
    return false;
  }
}

test('each of several concurrent requests gets its own reply', async () => {
  const { sendRequest } = createEngine();

  const replies = await Promise.all(
    [1, 2, 3].map((value) => sendRequest({ behavior: 'reply', value })),
  );

  expect(replies.map(({ value }) => value)).toEqual([1, 2, 3]);
});

test.each(['throw', 'crash'] as const)(
  'only the request that makes the engine %s fails',
  async (behavior) => {
    const { sendRequest } = createEngine();

    const results = await Promise.allSettled([
      sendRequest({ behavior }),
      sendRequest({ behavior: 'reply' }),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  },
);

test('a process that is killed between requests is replaced', async () => {
  const { sendRequest } = createEngine();
  const { processId } = await sendRequest({ behavior: 'reply' });

  process.kill(processId, 'SIGKILL');
  await expect.poll(() => isRunning(processId)).toBe(false);

  expect((await sendRequest({ behavior: 'reply' })).processId).not.toBe(processId);
});

test('a request without a reply times out', async () => {
  const { sendRequest } = createEngine({ requestTimeoutMs: 500 });

  await expect(sendRequest({ behavior: 'hang' })).rejects.toThrow('timed out');
});

test('an idle process exits', async () => {
  const { sendRequest } = createEngine({ idleTimeoutMs: 10 });

  const { processId } = await sendRequest({ behavior: 'reply' });

  await expect.poll(() => isRunning(processId)).toBe(false);
});
