export const TILE_GAP = 2;
export const LONG_PRESS_DURATION_MS = 350;

const MIN_COLUMN_COUNT = 3;
const MAX_COLUMN_COUNT = 10;
const TARGET_TILE_SIZE = 170;

export function getGridMetrics(width: number) {
  const fittingCount = Math.round(width / TARGET_TILE_SIZE);
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(MIN_COLUMN_COUNT, fittingCount));
  return { columnCount, tileSize: (width - TILE_GAP * (columnCount - 1)) / columnCount };
}
