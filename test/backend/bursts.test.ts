import { randomUUID } from 'node:crypto';

import { getSingleRow, runTransaction } from '@everyroll/backend/db/database';
import { media } from '@everyroll/backend/db/schema/media';
import { measureImage } from '@everyroll/backend/integrations/tagging/image-measurements';
import { deleteMatchingMedia } from '@everyroll/backend/services/media/media-deletion';
import { saveAnalysis } from '@everyroll/backend/services/tagging/analysis-storage';
import { reconcileScores } from '@everyroll/backend/services/tagging/score-reconciliation';
import { addSeconds } from 'date-fns';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fetchMedia } from '../support/events/requests';
import { createEvent, createUser, getTestTime } from '../support/fixtures';
import { startSuiteServer } from '../support/suite-server';
import { createMosaic } from '../support/tagging/fixtures';

// No worker runs, so each test decides when and in which order items are analyzed.
const server = await startSuiteServer({ variables: { PROCESS_ROLE: 'api' } });
const { database } = server.context;
const host = await createUser(server);

/** Two of these hashes differ in as many bits as their `bitCount`s do. */
function createHash(bitCount: number): string {
  return '1'.repeat(bitCount).padEnd(64, '0');
}

interface Frame {
  baseScore: number;
  offsetSeconds?: number;
  perceptualHash?: string;
}

async function addItem(
  event: { id: string },
  { baseScore, offsetSeconds = 0, perceptualHash = createHash(0) }: Frame,
) {
  const item = await database
    .insert(media)
    .values({
      eventId: event.id,
      uploaderId: host.id,
      deviceAssetId: randomUUID(),
      contentHash: randomUUID(),
      kind: 'photo',
      source: 'manual',
      mimeType: 'image/jpeg',
      bytes: 1,
      width: 1,
      height: 1,
      moderation: 'ok',
      capturedAt: addSeconds(getTestTime('14:30'), offsetSeconds),
      createdAt: server.clock.getDate(),
    })
    .returning()
    .then(getSingleRow);
  await saveAnalysis(database, item, { hashtags: [], quality: { baseScore, perceptualHash } });
  return { ...item, baseScore };
}

function deleteItem(item: { id: string }) {
  return runTransaction(database, (transaction) =>
    deleteMatchingMedia(server.context, transaction, eq(media.id, item.id)),
  );
}

async function isMarkedDown(item: { id: string; baseScore: number }): Promise<boolean> {
  const { qualityScore } = await fetchMedia(host, item);
  expect(qualityScore).toBeGreaterThan(0);
  return Number(qualityScore) < item.baseScore / 2;
}

test.each([
  ['a blurred frame of the same picture', true, { seed: 1, blurSigma: 3 }],
  ['a darker frame of the same picture', true, { seed: 1, brightness: 0.6 }],
  ['another picture', false, { seed: 2 }],
])('%s counts as a near-duplicate: %s', async (_description, isExpectedMarkedDown, options) => {
  const event = await createEvent(host);
  await addItem(event, { ...(await measureImage(await createMosaic())), baseScore: 0.9 });
  const { perceptualHash } = await measureImage(await createMosaic(options));

  const item = await addItem(event, { perceptualHash, baseScore: 0.8 });

  expect(await isMarkedDown(item)).toBe(isExpectedMarkedDown);
});

test('the same picture in another event is not marked down', async () => {
  await addItem(await createEvent(host), { baseScore: 0.9 });

  const item = await addItem(await createEvent(host), { baseScore: 0.8 });

  expect(await isMarkedDown(item)).toBe(false);
});

test('exactly one of identical pictures that are analyzed concurrently keeps its score', async () => {
  const event = await createEvent(host);

  const items = await Promise.all(
    Array.from({ length: 8 }, () => addItem(event, { baseScore: 0.7 })),
  );

  const markdowns = await Promise.all(items.map(isMarkedDown));
  expect(markdowns.filter((markdown) => !markdown)).toHaveLength(1);
});

test.each([
  ['is deleted', deleteItem],
  [
    'is hidden',
    (item) => database.update(media).set({ isOutsideWindow: true }).where(eq(media.id, item.id)),
  ],
  ['is removed with its account', (item) => database.delete(media).where(eq(media.id, item.id))],
])('the second best of a burst regains its score when the best %s', async (_change, removeItem) => {
  const event = await createEvent(host);
  const bestItem = await addItem(event, { baseScore: 0.9 });
  const otherItems = await Promise.all(
    [0.8, 0.7].map((baseScore) => addItem(event, { baseScore })),
  );

  await removeItem(bestItem);
  await reconcileScores(server.context);

  expect(await Promise.all(otherItems.map(isMarkedDown))).toEqual([false, true]);
});

test('after any concurrent changes, the items with a better near-duplicate are marked down', async () => {
  const event = await createEvent(host);
  const frameArbitrary = fc.record({
    baseScore: fc.integer({ min: 1, max: 100 }).map((percentage) => percentage / 100),
    offsetSeconds: fc.constantFrom(0, 1, 60, 61, 121),
    bitCount: fc.constantFrom(0, 1, 14, 15, 29),
    isDeleted: fc.constantFrom(false, false, true),
  });
  const framesArbitrary = fc.uniqueArray(frameArbitrary, {
    selector: (frame) => frame.baseScore,
    minLength: 4,
    maxLength: 8,
  });

  const property = fc.asyncProperty(framesArbitrary, async (frames) => {
    await database.delete(media).where(eq(media.eventId, event.id));
    const items = await Promise.all(
      frames.map(async (frame) => {
        const item = await addItem(event, { ...frame, perceptualHash: createHash(frame.bitCount) });
        if (frame.isDeleted) await deleteItem(item).then(() => reconcileScores(server.context));
        return { ...item, ...frame };
      }),
    );

    const remainingItems = items.filter((item) => !item.isDeleted);
    for (const item of remainingItems) {
      const hasBetterNearDuplicate = remainingItems.some(
        (other) =>
          other.baseScore > item.baseScore &&
          Math.abs(other.offsetSeconds - item.offsetSeconds) <= 60 &&
          Math.abs(other.bitCount - item.bitCount) <= 14,
      );
      expect(await isMarkedDown(item)).toBe(hasBetterNearDuplicate);
    }
  });
  await fc.assert(property, { seed: 34, numRuns: 15 });
});
