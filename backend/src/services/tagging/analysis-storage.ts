import { eq } from 'drizzle-orm';

import { runTransaction, type Database } from '../../db/database';
import { media, type MediaRow } from '../../db/schema/media';
import { lockItems } from '../media/media-state';
import { addFingerprint, findOutrankedIds, lockEventScores, type Fingerprint } from './bursts';
import { saveSuggestedHashtags } from './hashtags';

export interface Analysis {
  hashtags: string[];
  /** Null if the preview is missing or cannot be decoded. The item then scores 0. */
  quality: Pick<Fingerprint, 'baseScore' | 'perceptualHash'> | null;
}

export function needsAnalysis(item: MediaRow): boolean {
  return item.state === 'visible' && item.qualityScore === null;
}

/** Does nothing if the item was scored, hidden or deleted during the analysis. */
export async function saveAnalysis(
  database: Database,
  { id: mediaId, eventId, capturedAt }: MediaRow,
  { hashtags, quality }: Analysis,
): Promise<void> {
  const fingerprint = quality && { ...quality, mediaId, eventId, capturedAt };
  await runTransaction(database, async (transaction) => {
    await lockEventScores(transaction, eventId);
    const outrankedIds = fingerprint ? await findOutrankedIds(transaction, fingerprint) : [];
    const lockedItems = await lockItems(transaction, [mediaId, ...outrankedIds]);
    const item = lockedItems.find(({ id }) => id === mediaId);
    if (!item || !needsAnalysis(item)) return;

    if (fingerprint) await addFingerprint(transaction, fingerprint, outrankedIds);
    else await transaction.update(media).set({ qualityScore: 0 }).where(eq(media.id, mediaId));
    await saveSuggestedHashtags(transaction, item, hashtags);
  });
}
