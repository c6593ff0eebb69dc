import { z } from 'zod';

import { instantSchema } from './fields';
import { findWindowError } from './rules/event-window';
import { toTimestamp, type TimeRange } from './rules/time-range';

const MAX_TIMESTAMP = Date.UTC(3000, 0);

const boundSchema = instantSchema.refine(
  (instant) => toTimestamp(instant) >= 0 && toTimestamp(instant) < MAX_TIMESTAMP,
  'Choose a year between 1970 and 2999.',
);

export const timeRangeSchema = z.object({ startAt: boundSchema, endAt: boundSchema });

/** A refinement that reports a reversed or overlong range on `endAt`. */
export function validateWindow(window: TimeRange, context: z.RefinementCtx) {
  const message = findWindowError(window);
  if (message) context.addIssue({ code: 'custom', path: ['endAt'], message });
}

export const windowSchema = timeRangeSchema.superRefine(validateWindow);
