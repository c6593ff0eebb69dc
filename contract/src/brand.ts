/**
 * The Everyroll mark: a lowercase "e" whose tail unrolls like film from its spool. It is one
 * round-capped stroke in a 100 × 100 view box, shared by the app, the pages and the icon files.
 */
export const BRAND_MARK = {
  path: 'M41 48H68A21 21 0 0 0 26 48V51A22 22 0 0 0 48 73H76',
  strokeWidth: 11,
  tileRadius: 26,
  tileColor: '#2563EB',
  strokeColor: '#FFFFFF',
};
