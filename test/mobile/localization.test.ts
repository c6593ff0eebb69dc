import { flattenObject } from 'es-toolkit';
import { expect, test } from 'vitest';

import { englishResources } from '@/i18n/english-resources';
import { createFormatters } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';

const INSTANT = '2030-06-15T14:05:00Z';
const textsByKey: Record<string, string> = flattenObject(englishResources);

function getFormatters(languageTag: string, uses24HourClock: boolean | null = null) {
  return createFormatters({ languageTag, uses24HourClock, timeZone: 'UTC' }, 'UTC');
}

test.each([
  ['en-US', 'June 15, 2030'],
  ['en-GB', '15 June 2030'],
  ['de-DE', '15. Juni 2030'],
])('a date in %s reads %s', (languageTag, expected) => {
  expect(getFormatters(languageTag).formatDate(INSTANT)).toBe(expected);
});

test.each([
  ['en-US', null, /^2:05\sPM$/],
  ['de-DE', null, /^14:05$/],
  ['en-US', true, /^14:05$/],
  ['en-GB', false, /^2:05\spm$/],
])('a time in %s with the 24-hour setting %s matches %s', (languageTag, setting, expected) => {
  expect(getFormatters(languageTag, setting).formatTime(INSTANT)).toMatch(expected);
});

test.each([
  ['en-US', 0, '0 members'],
  ['en-US', 1, '1 member'],
  ['en-US', 1200, '1,200 members'],
  ['de-DE', 1200, '1.200 members'],
])('in %s, a count of %d reads %s', (lng, count, expected) => {
  expect(i18n.t('events:memberCount', { lng, count })).toBe(expected);
});

test.each([
  [1, '1 osoba'],
  [22, '22 osoby'],
  [25, '25 osób'],
])("a translation picks its own language's plural form for %d", (count, expected) => {
  const polishI18n = i18n.cloneInstance({ lng: 'pl', forkResourceStore: true });
  polishI18n.addResources('pl', 'events', {
    memberCount_one: '{{count}} osoba',
    memberCount_few: '{{count}} osoby',
    memberCount_many: '{{count}} osób',
  });
  expect(polishI18n.t('events:memberCount', { count })).toBe(expected);
});

test('every counted text has a singular and a plural', () => {
  const listStems = (suffix: string) =>
    Object.keys(textsByKey)
      .filter((key) => key.endsWith(suffix))
      .map((key) => key.slice(0, -suffix.length));
  expect(listStems('_one')).toEqual(listStems('_other'));
});

test('texts use typographic apostrophes and quotation marks', () => {
  expect(Object.values(textsByKey).filter((text) => /['"]/.test(text))).toEqual([]);
});
