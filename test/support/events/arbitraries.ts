import { HOUR_MS } from '@everyroll/contract/limits';
import fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 20_300_615, numRuns: 500 };

/** Whole hours and their neighbouring milliseconds, so that instants often meet range bounds. */
export const instantArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 12 }), fc.integer({ min: -1, max: 1 }))
  .map(([hour, offsetMs]) => hour * HOUR_MS + offsetMs);

export const rangeArbitrary = fc
  .uniqueArray(instantArbitrary, { minLength: 2, maxLength: 2 })
  .map((bounds) => ({ startAt: Math.min(...bounds), endAt: Math.max(...bounds) }));
