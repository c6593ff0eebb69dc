/**
 * The Everyroll mark: a lowercase "e" that starts at a spool's axle and unrolls like film. It is
 * one round-capped stroke, as wide as its gaps, in a 100 × 100 view box. The app, the pages and the
 * icon files share it.
 */
export const BRAND_MARK = {
  path: 'M48 50H72A24 24 0 1 0 48 74H76',
  strokeWidth: 12,
  tileRadius: 26,
  tileColor: '#2563EB',
  strokeColor: '#FFFFFF',
};
