import type { RecapKind } from '@everyroll/contract/recaps';
import { pick, round, sortBy, windowed } from 'es-toolkit';

import type { EventRow } from '../../db/schema/events';
import { getDurationSec, type FilmFormat } from '../../integrations/film/film-format';
import {
  BEATS_PER_BAR,
  CLOSING_BEAT_COUNT,
  OPENING_BEAT_COUNT,
  type PlateScene,
  type Scene,
} from '../../integrations/film/scenes';
import { formatWindowDates } from '../events/time-ranges';
import { getRankingScore, rankItems, type RecapItem } from './item-selection';

const MONTAGE_ITEM_COUNT = 3;
const ITEMS_PER_MONTAGE = 8;
/** Leaves two single items between montages. */
const MIN_MONTAGE_DISTANCE = MONTAGE_ITEM_COUNT + 2;
/** This many of the best items are never put in a montage. */
const FEATURED_ITEM_COUNT = 3;
const PLATE_LOCALE = 'en';

const END_PLATE: PlateScene = {
  type: 'plate',
  variant: 'end',
  beatCount: CLOSING_BEAT_COUNT,
  kicker: '',
  heading: 'Thanks for being there.',
  caption: 'Made with Everyroll',
};

export interface StoryboardSources {
  event: Pick<EventRow, 'title' | 'startAt' | 'endAt' | 'timeZone'>;
  /** In order of time. */
  subEvents: { id: string; name: string; startAt: Date }[];
  format: FilmFormat;
}

function createTitlePlate({ event }: StoryboardSources, kind: RecapKind): PlateScene {
  return {
    type: 'plate',
    variant: 'title',
    beatCount: OPENING_BEAT_COUNT,
    kicker: kind === 'group' ? 'The highlights' : 'You at',
    heading: event.title,
    caption: formatWindowDates(event, PLATE_LOCALE, event.timeZone),
  };
}

function createChapterPlates({
  event,
  subEvents,
}: StoryboardSources): Map<string | null, PlateScene> {
  const timeFormat = new Intl.DateTimeFormat(PLATE_LOCALE, {
    weekday: 'long',
    hour: 'numeric',
    minute: '2-digit',
    timeZone: event.timeZone,
  });
  return new Map(
    subEvents.map(({ id, name, startAt }, index) => [
      id,
      {
        type: 'plate',
        variant: 'chapter',
        beatCount: BEATS_PER_BAR,
        kicker: `Chapter ${index + 1}`,
        heading: name,
        caption: timeFormat.format(startAt),
      },
    ]),
  );
}

function canShareMontage(items: RecapItem[]): boolean {
  const groupKeys = items.map((item) => `${item.subEventId}:${item.width >= item.height}`);
  return items.every((item) => item.kind === 'photo') && new Set(groupKeys).size === 1;
}

/** The weakest neighbours share the screen, so that the best items have it to themselves. */
function selectMontageIndexes(items: RecapItem[]): number[] {
  const maxScore = Math.max(...rankItems(items).slice(FEATURED_ITEM_COUNT).map(getRankingScore));
  const candidates = windowed(items, MONTAGE_ITEM_COUNT)
    .map((group, index) => ({ group, index, score: Math.max(...group.map(getRankingScore)) }))
    .filter(({ group, index, score }) => index > 0 && score <= maxScore && canShareMontage(group));
  const indexes: number[] = [];
  for (const { index } of sortBy(candidates, ['score', 'index'])) {
    if (indexes.every((other) => Math.abs(other - index) >= MIN_MONTAGE_DISTANCE))
      indexes.push(index);
  }
  return indexes.slice(0, Math.floor(items.length / ITEMS_PER_MONTAGE));
}

function toSceneItem(item: RecapItem) {
  return pick(item, ['id', 'width', 'height']);
}

function createSingleScene(item: RecapItem, format: FilmFormat): Scene {
  if (item.kind === 'photo')
    return { type: 'photos', beatCount: BEATS_PER_BAR, items: [toSceneItem(item)] };
  const durationSec = item.durationSec ?? 0;
  const beatCount =
    (durationSec >= getDurationSec(format, 2 * BEATS_PER_BAR) ? 2 : 1) * BEATS_PER_BAR;
  // The middle of a clip avoids the moments in which the phone is raised and lowered.
  const startSec = round(Math.max(0, durationSec - getDurationSec(format, beatCount)) / 2, 2);
  return { type: 'video', beatCount, items: [toSceneItem(item)], startSec };
}

/**
 * Arranges `items`, which are in order of capture, as scenes. A personal recap has no montages,
 * because nobody else's recap could reuse them.
 */
export function createStoryboard(
  sources: StoryboardSources,
  items: RecapItem[],
  kind: RecapKind,
): Scene[] {
  const chapterPlates = createChapterPlates(sources);
  const montageIndexes = kind === 'group' ? selectMontageIndexes(items) : [];
  const scenes: Scene[] = [createTitlePlate(sources, kind)];
  for (const [index, item] of items.entries()) {
    const chapterPlate = chapterPlates.get(item.subEventId);
    if (chapterPlate && !scenes.includes(chapterPlate)) scenes.push(chapterPlate);

    const montageIndex = montageIndexes.find(
      (start) => start <= index && index < start + MONTAGE_ITEM_COUNT,
    );
    if (montageIndex === undefined) {
      scenes.push(createSingleScene(item, sources.format));
    } else if (montageIndex === index) {
      const montageItems = items.slice(index, index + MONTAGE_ITEM_COUNT).map(toSceneItem);
      scenes.push({ type: 'photos', beatCount: 2 * BEATS_PER_BAR, items: montageItems });
    }
  }
  return [...scenes, END_PLATE];
}
