import { buffer } from 'node:stream/consumers';

import { retry } from 'es-toolkit';

import type { Context } from '../../context';
import type { MediaRow } from '../../db/schema/media';
import { measureImage } from '../../integrations/tagging/image-measurements';
import { getMediaKey } from '../media/storage-keys';
import type { Analysis } from './analysis-storage';
import { computeQualityScore } from './quality-score';

/** A crashed engine restarts on its next request, so one retry saves the item's hashtags. */
const ENGINE_RETRY_COUNT = 1;

/** Rejects only while storage is unavailable. Any other failure gives a partial analysis. */
export async function analyzeItem(context: Context, item: MediaRow): Promise<Analysis> {
  const { storage, tagger, logger } = context;
  function logFailure(error: unknown) {
    logger.warn({ err: error, mediaId: item.id }, 'Failed to analyze the preview');
    return null;
  }

  const previewKey = getMediaKey(item.id, 'preview');
  if ((await storage.getObjectSize(previewKey)) === null) {
    logFailure(new Error(`Object ${previewKey} does not exist`));
    return { hashtags: [], quality: null };
  }
  const preview = await buffer(await storage.readObject(previewKey));
  const labels = await retry(() => tagger.labelImage(preview), ENGINE_RETRY_COUNT).catch(
    logFailure,
  );
  const { hashtags, personCount } = labels ?? { hashtags: [], personCount: 0 };
  const measurements = await measureImage(preview).catch(logFailure);
  if (!measurements) return { hashtags, quality: null };

  const pixelCount = item.width * item.height;
  const baseScore = computeQualityScore({ ...measurements, pixelCount, personCount });
  return { hashtags, quality: { baseScore, perceptualHash: measurements.perceptualHash } };
}
