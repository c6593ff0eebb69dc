import { DAY_MS } from '@everyroll/contract/limits';
import { findIneligibilityReason, MEDIA_SOURCES } from '@everyroll/contract/rules/eligibility';
import { findWindowError, getEventStatus } from '@everyroll/contract/rules/event-window';
import { canDeleteMedia, canManageMember, ROLES } from '@everyroll/contract/rules/roles';
import { findSubEventAt, findSubEventError } from '@everyroll/contract/rules/sub-events';
import {
  containsInstant,
  intersectRanges,
  type TimeRange,
} from '@everyroll/contract/rules/time-range';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { instantArbitrary, PROPERTY_OPTIONS, rangeArbitrary } from '../support/events/arbitraries';

function assertProperty<T>(arbitrary: fc.Arbitrary<T>, predicate: (value: T) => void) {
  fc.assert(fc.property(arbitrary, predicate), PROPERTY_OPTIONS);
}

describe('event window', () => {
  test('an event is live from its first millisecond to the one before its end', () => {
    assertProperty(rangeArbitrary, (window) => {
      const instants = [window.startAt - 1, window.startAt, window.endAt - 1, window.endAt];
      expect(instants.map((now) => getEventStatus(window, now))).toEqual([
        'upcoming',
        'live',
        'live',
        'ended',
      ]);
    });
  });

  test.each([
    [-1, 'The end must be after the start.'],
    [0, 'The end must be after the start.'],
    [1, null],
    [14 * DAY_MS, null],
    [14 * DAY_MS + 1, 'An event can last 14 days at most.'],
  ])('a window of %i ms has the error %s', (durationMs, expectedError) => {
    expect(findWindowError({ startAt: 0, endAt: durationMs })).toBe(expectedError);
  });

  test('an intersection contains exactly the instants of both ranges', () => {
    assertProperty(
      fc.tuple(rangeArbitrary, rangeArbitrary, instantArbitrary),
      ([first, second, instant]) => {
        const intersection = intersectRanges(first, second);
        expect(intersection !== null && containsInstant(intersection, instant)).toBe(
          containsInstant(first, instant) && containsInstant(second, instant),
        );
      },
    );
  });
});

describe('eligibility', () => {
  const candidateArbitrary = fc.record({
    window: rangeArbitrary,
    consentedRange: rangeArbitrary,
    capturedAt: instantArbitrary,
    source: fc.constantFrom(...MEDIA_SOURCES),
    now: instantArbitrary,
  });

  test('auto-send covers exactly the overlap of the window and the consented range', () => {
    assertProperty(candidateArbitrary, (candidate) => {
      const overlap = intersectRanges(candidate.window, candidate.consentedRange);
      expect(findIneligibilityReason({ ...candidate, source: 'auto' }) === null).toBe(
        overlap !== null && containsInstant(overlap, candidate.capturedAt),
      );
    });
  });

  test('a deliberate upload depends on the window alone', () => {
    assertProperty(
      candidateArbitrary.filter(({ source }) => source !== 'auto'),
      (candidate) => {
        expect(findIneligibilityReason(candidate) === null).toBe(
          containsInstant(candidate.window, candidate.capturedAt),
        );
      },
    );
  });

  test('uploads close exactly seven days after the end', () => {
    assertProperty(candidateArbitrary, ({ window, source }) => {
      const candidate = { window, source, consentedRange: window, capturedAt: window.startAt };
      const deadline = window.endAt + 7 * DAY_MS;
      expect(findIneligibilityReason({ ...candidate, now: deadline - 1 })).toBeNull();
      expect(findIneligibilityReason({ ...candidate, now: deadline })).toBe('uploads_closed');
    });
  });
});

describe('roles', () => {
  const roleArbitrary = fc.constantFrom(...ROLES);

  test('hosts and co-hosts manage everyone except the host', () => {
    const listManagedRoles = (role: (typeof ROLES)[number]) =>
      ROLES.filter((other) => canManageMember(role, other));
    expect(ROLES.map(listManagedRoles)).toEqual([[], ['guest', 'cohost'], ['guest', 'cohost']]);
  });

  test('everyone, former members included, can delete their own item', () => {
    assertProperty(fc.record({ userId: fc.uuid(), role: fc.option(roleArbitrary) }), (caller) => {
      expect(canDeleteMedia(caller, { uploaderId: caller.userId })).toBe(true);
    });
  });

  test("only hosts and co-hosts can delete another member's item", () => {
    const allowedRoles = [null, ...ROLES].filter((role) =>
      canDeleteMedia({ userId: 'caller', role }, { uploaderId: 'other' }),
    );
    expect(allowedRoles).toEqual(['cohost', 'host']);
  });
});

describe('sub-events', () => {
  const window = { startAt: 0, endAt: DAY_MS };

  test('among accepted sub-events, an instant is placed in the only one that contains it', () => {
    assertProperty(fc.tuple(fc.array(rangeArbitrary), instantArbitrary), ([ranges, instant]) => {
      const subEvents: (TimeRange<number> & { name: string })[] = [];
      for (const range of ranges) {
        if (!findSubEventError(range, subEvents, window)) subEvents.push({ ...range, name: '' });
      }
      const matches = subEvents.filter(
        ({ startAt, endAt }) => startAt <= instant && instant < endAt,
      );
      expect(matches.length).toBeLessThanOrEqual(1);
      expect(findSubEventAt(subEvents, instant)).toBe(matches[0]);
    });
  });

  test('a sub-event may start at the instant another ends', () => {
    assertProperty(rangeArbitrary, (range) => {
      const nextRange = { startAt: range.endAt, endAt: range.endAt + 1 };
      expect(findSubEventError(nextRange, [{ ...range, name: 'Ceremony' }], window)).toBeNull();
    });
  });
});
