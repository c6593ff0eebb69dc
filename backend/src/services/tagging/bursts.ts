// An item is marked down exactly when it has a better near-duplicate. The rule compares pairs, so
// its result does not depend on the order in which items arrive or leave.

import { addSeconds, subSeconds } from 'date-fns';
import { and, between, eq, not, sql } from 'drizzle-orm';

import { getSingleRow, type Transaction } from '../../db/database';
import { mediaFingerprints as fingerprints } from '../../db/schema/fingerprints';
import { media } from '../../db/schema/media';

const BURST_WINDOW_SECONDS = 60;
/** Of the perceptual hash's 64 bits. */
const MAX_HAMMING_DISTANCE = 14;
const MARKDOWN_FACTOR = 0.2;

export type Fingerprint = Omit<typeof fingerprints.$inferSelect, 'isMarkedDown' | 'betterId'>;

/** Serializes the changes to an event's scores until the transaction ends. Take it before any row. */
export async function lockEventScores(transaction: Transaction, eventId: string): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${`scores:${eventId}`}, 0))`,
  );
}

/** Equal scores are ranked by id, so that exactly one of identical pictures is the best. */
function isNearDuplicate(subject: Fingerprint, rank: 'better' | 'worse') {
  const { eventId, capturedAt, perceptualHash, baseScore, mediaId } = subject;
  const comparison = rank === 'better' ? sql`>` : sql`<`;
  return and(
    eq(fingerprints.eventId, eventId),
    between(
      fingerprints.capturedAt,
      subSeconds(capturedAt, BURST_WINDOW_SECONDS),
      addSeconds(capturedAt, BURST_WINDOW_SECONDS),
    ),
    sql`bit_count(${fingerprints.perceptualHash} # ${perceptualHash}::bit(64)) <= ${MAX_HAMMING_DISTANCE}`,
    sql`(${fingerprints.baseScore}, ${fingerprints.mediaId}) ${comparison} (${baseScore}, ${mediaId})`,
  );
}

/** The items that `subject` outranks and that are not yet marked down. */
export async function findOutrankedIds(
  transaction: Transaction,
  subject: Fingerprint,
): Promise<string[]> {
  const rows = await transaction
    .select({ mediaId: fingerprints.mediaId })
    .from(fingerprints)
    .where(and(isNearDuplicate(subject, 'worse'), not(fingerprints.isMarkedDown)));
  return rows.map(({ mediaId }) => mediaId);
}

async function saveRank(transaction: Transaction, mediaId: string, betterId: string | null) {
  const isMarkedDown = betterId !== null;
  const { baseScore } = await transaction
    .update(fingerprints)
    .set({ betterId, isMarkedDown })
    .where(eq(fingerprints.mediaId, mediaId))
    .returning()
    .then(getSingleRow);
  await transaction
    .update(media)
    .set({ qualityScore: isMarkedDown ? baseScore * MARKDOWN_FACTOR : baseScore })
    .where(eq(media.id, mediaId));
}

/** Sets the quality score of a locked item from its stored fingerprint and its near-duplicates. */
export async function rankItem(transaction: Transaction, subject: Fingerprint): Promise<void> {
  // The next better item, not the best one: then few items depend on any one that is deleted.
  const [betterItem] = await transaction
    .select({ mediaId: fingerprints.mediaId })
    .from(fingerprints)
    .where(isNearDuplicate(subject, 'better'))
    .orderBy(fingerprints.baseScore, fingerprints.mediaId)
    .limit(1);
  await saveRank(transaction, subject.mediaId, betterItem?.mediaId ?? null);
}

/** Scores a new item and marks down `outrankedIds`. All of these items must be locked. */
export async function addFingerprint(
  transaction: Transaction,
  subject: Fingerprint,
  outrankedIds: string[],
): Promise<void> {
  await transaction.insert(fingerprints).values(subject);
  await rankItem(transaction, subject);
  for (const mediaId of outrankedIds) await saveRank(transaction, mediaId, subject.mediaId);
}
