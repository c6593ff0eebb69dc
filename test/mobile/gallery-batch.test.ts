import { noop } from 'es-toolkit';
import { expect, test } from 'vitest';

import { NetworkError } from '@/services/api/api-error';
import { runBatch } from '@/services/gallery/batch';

async function processNumbers(handleItem: (item: number, controller: AbortController) => void) {
  const controller = new AbortController();
  const processItems = async (items: number[]) =>
    items.forEach((item) => handleItem(item, controller));
  return runBatch(
    [1, 2, 3],
    { chunkSize: 1, processItems },
    { signal: controller.signal, onProgress: noop },
  );
}

function failSecondItem(error: Error) {
  return processNumbers((item) => {
    if (item === 2) throw error;
  });
}

test('one failed item does not stop the others', async () => {
  const error = new Error('The file is damaged');

  expect(await failSecondItem(error)).toEqual({ remainingItems: [2], error });
});

test('a lost connection stops the batch and keeps the rest', async () => {
  const error = new NetworkError('No response');

  expect(await failSecondItem(error)).toEqual({ remainingItems: [2, 3], error });
});

test('cancelling keeps the items that were not reached, without an error', async () => {
  expect(await processNumbers((_item, controller) => controller.abort())).toEqual({
    remainingItems: [2, 3],
    error: null,
  });
});
