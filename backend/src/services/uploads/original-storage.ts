import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import type { MediaFormat } from '@everyroll/contract/rules/media-formats';
import pLimit from 'p-limit';

import {
  detectMediaFormat,
  FORMAT_SAMPLE_BYTES,
} from '../../integrations/formats/format-detection';
import type { Storage } from '../../integrations/storage/storage';
import { UndecodableMediaError } from '../../integrations/undecodable-media-error';
import { assertWithinSizeLimit } from './upload-checks';
import { EmptyFileError } from './upload-errors';

interface StoredOriginal {
  format: MediaFormat;
  contentHash: string;
  bytes: number;
}

export async function getSupportedFormat(sample: Uint8Array): Promise<MediaFormat> {
  const format = await detectMediaFormat(sample);
  if (!format) throw new UndecodableMediaError('unsupported');
  return format;
}

async function readSample(chunks: AsyncIterator<Uint8Array>): Promise<Buffer> {
  let sample = Buffer.alloc(0);
  while (sample.length < FORMAT_SAMPLE_BYTES) {
    const result = await chunks.next();
    if (result.done) break;
    sample = Buffer.concat([sample, result.value]);
  }
  return sample;
}

const runInOrder = pLimit(1);

/**
 * All uploads together handle one chunk per event loop iteration. A request needs an iteration for
 * each query and read, so it stays fast however many uploads are running.
 */
function yieldToEventLoop(): Promise<void> {
  return runInOrder(() => setImmediate());
}

/** Streams `body` to `key` while hashing it. Stops at the first byte that breaks a rule. */
export async function storeOriginal(
  storage: Storage,
  key: string,
  body: AsyncIterable<Uint8Array>,
): Promise<StoredOriginal> {
  const chunks = body[Symbol.asyncIterator]();
  const hash = createHash('sha256');
  let bytes = 0;

  async function* readContent(sample: Uint8Array, { kind }: MediaFormat) {
    let result: IteratorResult<Uint8Array> = { value: sample };
    while (!result.done) {
      bytes += result.value.length;
      assertWithinSizeLimit(kind, bytes);
      hash.update(result.value);
      yield result.value;
      await yieldToEventLoop();
      result = await chunks.next();
    }
  }

  try {
    const sample = await readSample(chunks);
    if (sample.length === 0) throw new EmptyFileError();
    const format = await getSupportedFormat(sample);
    await storage.writeObject(key, readContent(sample, format));
    return { format, contentHash: hash.digest('hex'), bytes };
  } finally {
    await chunks.return?.();
  }
}
