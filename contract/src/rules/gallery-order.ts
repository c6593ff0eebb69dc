import { idSchema } from '../fields';
import type { GalleryFilters } from '../gallery';
import { toTimestamp, type Instant } from './time-range';

/** The fields that determine an item's position in the gallery. */
interface SortKey<T extends Instant = Instant> {
  id: string;
  capturedAt: T;
  heartCount: number;
}

const CURSOR_PATTERN = /^(\d{1,9})_(-?\d{1,13}|1\d{13})_(.+)$/;

export function encodeCursor({ heartCount, capturedAt, id }: SortKey): string {
  return `${heartCount}_${toTimestamp(capturedAt)}_${id}`;
}

/** Returns null if `cursor` is malformed. */
export function decodeCursor(cursor: string): SortKey<Date> | null {
  const [, heartCount, timestamp, idText] = CURSOR_PATTERN.exec(cursor) ?? [];
  const { data: id } = idSchema.safeParse(idText);
  if (!id) return null;
  return { heartCount: Number(heartCount), capturedAt: new Date(Number(timestamp)), id };
}

/** Negative when `first` is listed before `second`. Matches the order of the server's pages. */
export function compareItems(first: SortKey, second: SortKey, sort: GalleryFilters['sort']) {
  const heartDifference = sort === 'loved' ? second.heartCount - first.heartCount : 0;
  const timeDifference = toTimestamp(second.capturedAt) - toTimestamp(first.capturedAt);
  const idDifference = Number(second.id > first.id) - Number(second.id < first.id);
  return heartDifference || timeDifference || idDifference;
}
