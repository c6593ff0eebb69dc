import { describe, expect, test } from 'vitest';

import { findHeroEvent } from '@/services/events/event-order';
import { suggestSubEventRange } from '@/services/events/sub-event-defaults';
import { searchTimeZones, transposeInstant } from '@/services/events/time-zones';

import { getTestRange } from '../support/events/requests';
import { getTestTime } from '../support/fixtures';

describe('time zones', () => {
  test.each([
    [' SÃO  paulo', 'America/Sao_Paulo'],
    ['new-york', 'America/New_York'],
    ['mumbai', 'Asia/Kolkata'],
    ['germany', 'Europe/Berlin'],
    ['utc', 'UTC'],
  ])('a search for %j finds %s first', (query, expectedZone) => {
    expect(searchTimeZones(query)[0]?.name).toBe(expectedZone);
  });

  test('changing the zone keeps the time of day', () => {
    expect(transposeInstant('2030-06-15T12:00:00Z', 'Europe/Paris', 'Asia/Kolkata')).toBe(
      '2030-06-15T08:30:00.000Z',
    );
  });
});

test.each([
  ['the live event', '11:00', 1],
  ['the next event', '09:30', 1],
  ['the last event', '23:00', 2],
])('the Events list leads with %s at %s', (_description, time, expectedIndex) => {
  const events = [
    getTestRange('08:00', '09:00'),
    getTestRange('10:00', '12:00'),
    getTestRange('14:00', '18:00'),
  ];
  expect(findHeroEvent(events, getTestTime(time))).toBe(events[expectedIndex]);
});

test('a new sub-event is suggested in the first gap', () => {
  const subEvents = [getTestRange('14:00', '15:00'), getTestRange('15:30', '17:00')];
  expect(suggestSubEventRange(getTestRange('14:00', '18:00'), subEvents)).toEqual(
    getTestRange('15:00', '15:30'),
  );
});
