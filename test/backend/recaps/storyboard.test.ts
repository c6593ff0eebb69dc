import { arrangeCards } from '@everyroll/backend/integrations/film/card-layout';
import { createFilmFormat, DESIGN_SIZE } from '@everyroll/backend/integrations/film/film-format';
import type { Rectangle, Scene } from '@everyroll/backend/integrations/film/scenes';
import { selectItems, type RecapItem } from '@everyroll/backend/services/recaps/item-selection';
import {
  createStoryboard,
  type StoryboardSources,
} from '@everyroll/backend/services/recaps/storyboard';
import { MINUTE_MS } from '@everyroll/contract/limits';
import { difference, windowed, zip } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getTestTime } from '../../support/fixtures';

const START_TIME = Date.parse(getTestTime('14:00'));
const sources: StoryboardSources = {
  event: {
    title: 'Beach day',
    startAt: new Date(START_TIME),
    endAt: new Date(getTestTime('22:00')),
    timeZone: 'Europe/Paris',
  },
  subEvents: [
    { id: 'Ceremony', name: 'Ceremony', startAt: new Date(getTestTime('14:00')) },
    { id: 'Dinner', name: 'Dinner', startAt: new Date(getTestTime('16:00')) },
  ],
  format: createFilmFormat({ RECAP_FILM_WIDTH: 1080, RECAP_SOUNDTRACK_BPM: 100 }),
};

const sizeFields = {
  width: fc.integer({ min: 1, max: 20_000 }),
  height: fc.integer({ min: 1, max: 20_000 }),
};
const itemArbitrary = fc
  .record({
    ...sizeFields,
    id: fc.uuid(),
    minute: fc.nat(179),
    durationSec: fc.oneof(
      { arbitrary: fc.constant(null), weight: 5 },
      fc.integer({ min: 1, max: 60 }),
    ),
    qualityScore: fc.option(fc.nat(10).map((tenths) => tenths / 10)),
  })
  .map(({ minute, ...item }): RecapItem => ({
    ...item,
    kind: item.durationSec === null ? 'photo' : 'video',
    capturedAt: new Date(START_TIME + minute * MINUTE_MS),
    subEventId: ['Ceremony', null, 'Dinner'][Math.floor(minute / 60)] ?? null,
  }));
const albumArbitrary = fc.uniqueArray(itemArbitrary, {
  selector: (item) => item.id,
  maxLength: 60,
  size: 'max',
});
const selectionArbitrary = albumArbitrary.map(selectItems);

function assertProperty<T>(arbitrary: fc.Arbitrary<T>, assertValue: (value: T) => void) {
  fc.assert(fc.property(arbitrary, assertValue), { seed: 6, numRuns: 100 });
}

function listMediaIds(scenes: Scene[]): string[] {
  return scenes.flatMap((scene) =>
    scene.type === 'plate' ? [] : scene.items.map((item) => item.id),
  );
}

describe('the selection', () => {
  test('holds 30 items, or all of a smaller album', () => {
    assertProperty(albumArbitrary, (items) => {
      expect(new Set(selectItems(items)).size).toBe(Math.min(items.length, 30));
    });
  });

  test('leaves out no item that is better than a selected one', () => {
    assertProperty(albumArbitrary, (items) => {
      const selectedItems = selectItems(items);
      const getScores = (group: RecapItem[]) => group.map((item) => item.qualityScore ?? -Infinity);
      const bestOmittedScore = Math.max(...getScores(difference(items, selectedItems)));
      expect(bestOmittedScore).toBeLessThanOrEqual(Math.min(...getScores(selectedItems)));
    });
  });

  test('is in order of capture', () => {
    assertProperty(selectionArbitrary, (items) => {
      const times = items.map((item) => item.capturedAt.getTime());
      expect(times).toEqual(times.toSorted((first, second) => first - second));
    });
  });

  test('does not depend on the order of the rows', () => {
    assertProperty(albumArbitrary, (items) => {
      expect(selectItems(items.toReversed())).toEqual(selectItems(items));
    });
  });
});

describe('a storyboard', () => {
  test('shows each item once, in order', () => {
    assertProperty(selectionArbitrary, (items) => {
      expect(listMediaIds(createStoryboard(sources, items, 'group'))).toEqual(
        items.map((item) => item.id),
      );
    });
  });

  test("shows a sub-event's items after its own plate", () => {
    assertProperty(selectionArbitrary, (items) => {
      const scenes = createStoryboard(sources, items, 'group');
      for (const { id, subEventId } of items.filter((item) => item.subEventId)) {
        const sceneIndex = scenes.findIndex((scene) => listMediaIds([scene]).includes(id));
        const plate = scenes.slice(0, sceneIndex).findLast((scene) => scene.type === 'plate');
        expect(plate?.heading).toBe(subEventId);
      }
    });
  });

  test("encodes a person's item the same way, whichever items surround it", () => {
    assertProperty(selectionArbitrary, (items) => {
      const scenes = createStoryboard(sources, items, 'personal');
      const otherItems = items.filter((_item, index) => index % 3 !== 0);
      expect(scenes).toEqual(
        expect.arrayContaining(createStoryboard(sources, otherItems, 'personal')),
      );
    });
  });

  test('puts the three weakest neighbouring photos in a montage', () => {
    const items = [9, 8, 7, 1, 3, 2, 6, 5].map((score): RecapItem => ({
      id: `score ${score}`,
      kind: 'photo',
      width: 4,
      height: 3,
      durationSec: null,
      qualityScore: score,
      capturedAt: sources.event.startAt,
      subEventId: null,
    }));

    const montages = createStoryboard(sources, items, 'group').filter(
      (scene) => listMediaIds([scene]).length > 1,
    );

    expect(listMediaIds(montages)).toEqual(['score 1', 'score 3', 'score 2']);
  });

  test('gives one date to an event that ends at midnight in its time zone', () => {
    expect(createStoryboard(sources, [], 'group')[0]).toMatchObject({ caption: 'June 15, 2030' });
  });
});

describe('cards', () => {
  const sizeArbitrary = fc.record(sizeFields);
  const picturesArbitrary = fc.oneof(
    fc.tuple(sizeArbitrary),
    fc.tuple(sizeArbitrary, sizeArbitrary, sizeArbitrary),
  );

  function isBefore(first: Rectangle, second: Rectangle): boolean {
    return first.left + first.width <= second.left || first.top + first.height <= second.top;
  }

  test('show whole pictures inside the frame', () => {
    assertProperty(picturesArbitrary, (pictures) => {
      for (const [picture, card] of zip(pictures, arrangeCards(pictures))) {
        expect(card.width / card.height).toBeCloseTo(picture.width / picture.height);
        expect(Math.min(card.left, DESIGN_SIZE.width - card.left - card.width)).toBeGreaterThan(0);
        expect(Math.min(card.top, DESIGN_SIZE.height - card.top - card.height)).toBeGreaterThan(0);
      }
    });
  });

  test('of a montage do not overlap', () => {
    assertProperty(fc.tuple(sizeArbitrary, sizeArbitrary, sizeArbitrary), (pictures) => {
      const cards = arrangeCards(pictures);
      for (const [first, second] of windowed([...cards, ...cards], 2) as [Rectangle, Rectangle][]) {
        expect(isBefore(first, second) || isBefore(second, first)).toBe(true);
      }
    });
  });
});
