import { z } from 'zod';

import { boundedInstantSchema } from './fields';
import { findWindowError } from './rules/event-window';
import type { TimeRange } from './rules/time-range';

export const timeRangeSchema = z.object({
  startAt: boundedInstantSchema,
  endAt: boundedInstantSchema,
});

/** A refinement that reports a reversed or overlong range on `endAt`. */
export function validateWindow(window: TimeRange, context: z.RefinementCtx) {
  const message = findWindowError(window);
  if (message) context.addIssue({ code: 'custom', path: ['endAt'], message });
}

export const windowSchema = timeRangeSchema.superRefine(validateWindow);
