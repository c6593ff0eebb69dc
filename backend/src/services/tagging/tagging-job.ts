import { setTimeout as delay } from 'node:timers/promises';

import { addMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { media } from '../../db/schema/media';
import type { JobAttempt } from '../../jobs/job-types';
import { hasPendingPhotos, type MediaJobPayload } from '../media/processing-queues';
import { analyzeItem } from './analysis';
import { needsAnalysis, saveAnalysis } from './analysis-storage';

const BACKLOG_POLL_INTERVAL_MS = 500;
/** Counted from the upload. A server that is never idle still tags and scores its items. */
export const MAX_DEFERRAL_MINUTES = 10;

async function waitForPhotoBacklog(context: Context, deadline: Date, signal: AbortSignal) {
  while (context.clock.getDate() < deadline && (await hasPendingPhotos(context.database))) {
    await delay(BACKLOG_POLL_INTERVAL_MS, undefined, { signal });
  }
}

export async function tagItem(
  context: Context,
  { mediaId }: MediaJobPayload,
  { signal }: JobAttempt,
): Promise<void> {
  const [item] = await context.database.select().from(media).where(eq(media.id, mediaId));
  if (!item || !needsAnalysis(item)) return;
  await waitForPhotoBacklog(context, addMinutes(item.createdAt, MAX_DEFERRAL_MINUTES), signal);
  const analysis = await analyzeItem(context, item);
  // A signal that stops the server can end the engine's process too; that is no engine failure.
  signal.throwIfAborted();
  await saveAnalysis(context.database, item, analysis);
}
